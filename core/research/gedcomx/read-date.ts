import { parseDate } from '../../dates/parse-date';
import type { GenDate } from '../../model/gen-date';
import type { GedcomxDate } from './document';

type DateValue = Omit<GenDate, 'raw'>;

/** Its year is astronomical: year 0 is 1 BC. */
interface SimpleDate {
  year: number;
  month?: number;
  day?: number;
}

const SIMPLE_DATE = /^([+-]\d{4})(?:-(0[1-9]|1[0-2])(?:-(0[1-9]|[12]\d|3[01])(?:T.+)?)?)?$/;
const DURATION = /^P(?:(\d{1,4})Y)?(?:(\d{1,4})M)?(?:(\d{1,4})D)?(?:T.+)?$/;

function parseSimpleDate(text: string): SimpleDate | undefined {
  const [, year, month, day] = SIMPLE_DATE.exec(text) ?? [];
  if (!year) return undefined;
  return { year: Number(year), month: Number(month) || undefined, day: Number(day) || undefined };
}

/** Returns the end of a range that lasts `durationText`, as precise as `start`. */
function addDuration(start: SimpleDate, durationText: string): SimpleDate | undefined {
  const duration = DURATION.exec(durationText);
  if (!duration) return undefined;
  const [years, months, days] = duration.slice(1).map((digits) => Number(digits ?? 0));
  const end = new Date(0);
  end.setUTCFullYear(start.year + years, (start.month ?? 1) - 1 + months, (start.day ?? 1) + days);
  return {
    year: end.getUTCFullYear(),
    month: start.month && end.getUTCMonth() + 1,
    day: start.day && end.getUTCDate(),
  };
}

function convertToDatePart({ year, month, day }: SimpleDate): Pick<GenDate, 'y' | 'm' | 'd'> {
  return { y: year > 0 ? year : year - 1, m: month, d: day };
}

/** Returns undefined for a recurring or malformed date. */
function parseFormalDate(formal: string): DateValue | undefined {
  const [startText, endText, ...extraParts] = formal.replace(/^A/, '').split('/');
  if (extraParts.length > 0) return undefined;
  const start = parseSimpleDate(startText);
  if (endText === undefined) {
    const qualifier = formal.startsWith('A') ? 'about' : 'exact';
    return start && { qualifier, ...convertToDatePart(start) };
  }
  const end = parseSimpleDate(endText) ?? (start && addDuration(start, endText));
  if (startText === '') return end && { qualifier: 'before', ...convertToDatePart(end) };
  if (endText === '') return start && { qualifier: 'after', ...convertToDatePart(start) };
  if (!start || !end) return undefined;
  const { y: y2, m: m2, d: d2 } = convertToDatePart(end);
  return { qualifier: 'between', ...convertToDatePart(start), y2, m2, d2 };
}

/** Reads the formal date, else the normalised text, else the original text, which is always kept as `raw`. */
export function readGedcomxDate(date: GedcomxDate = {}): GenDate | undefined {
  const normalizedText = date.normalized?.[0]?.value;
  const raw = date.original || normalizedText || date.formal;
  if (!raw) return undefined;
  const formalDate = date.formal && parseFormalDate(date.formal);
  if (formalDate) return { ...formalDate, raw };
  const normalizedDate = parseDate(normalizedText ?? raw);
  return normalizedDate.y === undefined ? parseDate(raw) : { ...normalizedDate, raw };
}
