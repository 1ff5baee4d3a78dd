import omit from 'lodash/omit';
import { mixed, object, string } from 'yup';
import { convertToIsoDate } from '../dates/iso-date';
import { parseDate } from '../dates/parse-date';
import type { GenDate } from '../model/gen-date';
import type { DnaTest } from '../model/person';
import { compactItem } from './form-values';

/** Both copies of the autosomes together; identical twins share about this much. */
const MAX_SHARED_CM = 7500;

const SEPARATED_MARKER = /^([^=:\t]+)[=:\t](.+)$/;
const SPACED_MARKER = /^(.+) (\S+)$/;

export type DnaMarker = NonNullable<DnaTest['markers']>[number];

/** A DNA test as a form holds it. */
export interface DnaTestValues extends Omit<DnaTest, 'testDate' | 'sharedCm' | 'markers'> {
  date?: GenDate;
  sharedCmText?: string;
  markersText?: string;
}

/** Reads one marker a line, such as "DYS393 13" or "DYS385 = 11-14". */
export function parseMarkers(text = ''): { markers: DnaMarker[]; unreadLines: string[] } {
  const markers: DnaMarker[] = [];
  const unreadLines: string[] = [];
  for (const line of text.split(/[\n;]/).map((part) => part.trim())) {
    const match = SEPARATED_MARKER.exec(line) ?? SPACED_MARKER.exec(line);
    if (match && /\w/.test(match[2]))
      markers.push({ name: match[1].trim(), value: match[2].trim() });
    else if (line) unreadLines.push(line);
  }
  return { markers, unreadLines };
}

/** Reads a decimal point or comma. Three digits after one are NaN, since "1,750" has two readings. */
function parseSharedCm(text = ''): number | undefined {
  if (!text.trim()) return undefined;
  return /^\d+([.,]\d{1,2})?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

export const dnaTestSchema = object({
  date: mixed<GenDate>().test(
    'day',
    'editing:errors.testDate',
    (date) => !date || convertToIsoDate(date) !== undefined,
  ),
  sharedCmText: string().test(
    'amount',
    'editing:errors.sharedCm',
    (text) => (parseSharedCm(text) ?? 0) <= MAX_SHARED_CM,
  ),
  markersText: string().test(
    'markers',
    'editing:errors.markers',
    (text) => parseMarkers(text).unreadLines.length === 0,
  ),
});

export function getDnaTestValues({ testDate, sharedCm, markers, ...test }: DnaTest): DnaTestValues {
  return compactItem({
    ...test,
    date: testDate ? parseDate(testDate) : undefined,
    sharedCmText: sharedCm === undefined ? undefined : String(Number(sharedCm.toFixed(2))),
    markersText: markers?.map(({ name, value }) => `${name} = ${value}`).join('\n'),
  });
}

export function buildDnaTest(values: DnaTestValues): DnaTest {
  return compactItem({
    ...omit(values, 'date', 'sharedCmText', 'markersText'),
    testDate: values.date && convertToIsoDate(values.date),
    sharedCm: parseSharedCm(values.sharedCmText),
    markers: parseMarkers(values.markersText).markers,
  });
}
