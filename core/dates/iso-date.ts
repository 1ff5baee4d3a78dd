import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import type { GenDate } from '../model/gen-date';

/** Converts one existing Gregorian day to an ISO 8601 date. Returns undefined for any other date. */
export function convertToIsoDate({
  qualifier,
  calendar = 'gregorian',
  y,
  m,
  d,
}: GenDate): string | undefined {
  if (qualifier !== 'exact' || calendar !== 'gregorian' || !y || !m || !d) return undefined;
  if (!isExists(y, m - 1, d)) return undefined;
  return formatISO(new Date(y, m - 1, d), { representation: 'date' });
}
