import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import type { CalendarEvent } from '../document';

// RFC 5545.
const MAX_LINE_BYTES = 75;

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/[\x00-\x1f\x7f]+/g, ' ');
}

function countUtf8Bytes(character: string): number {
  if (character.length > 1) return 4;
  if (character < '\x80') return 1;
  return character < '\u0800' ? 2 : 3;
}

function foldLine(line: string): string {
  if (line.length <= MAX_LINE_BYTES && /^[ -~]*$/.test(line)) return line;
  let folded = '';
  let byteCount = 0;
  for (const character of line) {
    const size = countUtf8Bytes(character);
    if (byteCount + size > MAX_LINE_BYTES) {
      folded += '\r\n ';
      byteCount = 1;
    }
    folded += character;
    byteCount += size;
  }
  return folded;
}

function formatLines(...lines: string[]): string {
  return `${lines.map(foldLine).join('\r\n')}\r\n`;
}

/** Writes yearly all-day events. They start in the year of `now`, because calendar apps mishandle old dates. */
export function* formatIcs(
  title: string,
  events: Iterable<CalendarEvent>,
  now: Date,
): Generator<string> {
  const year = now.getFullYear();
  const timestamp = now.toISOString().replace(/[-:]|\.\d+/g, '');
  yield formatLines(
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Kinbough//Anniversaries//EN',
    `X-WR-CALNAME:${escapeText(title)}`,
  );
  for (const { uid, summary, month, day } of events) {
    const isLeapDay = month === 2 && day === 29;
    const firstDay = isExists(year, month - 1, day) ? day : day - 1;
    yield formatLines(
      'BEGIN:VEVENT',
      `UID:${escapeText(uid)}@kinbough`,
      `DTSTAMP:${timestamp}`,
      `DTSTART;VALUE=DATE:${lightFormat(new Date(year, month - 1, firstDay), 'yyyyMMdd')}`,
      isLeapDay ? 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'RRULE:FREQ=YEARLY',
      `SUMMARY:${escapeText(summary)}`,
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
    );
  }
  yield formatLines('END:VCALENDAR');
}
