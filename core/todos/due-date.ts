import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { formatDate, type DateLocale } from '../dates/format-date';
import { getNumericOrder, parseDate } from '../dates/parse-date';
import type { DateFormat } from '../i18n/locale';

/** Reads one existing Gregorian day as an ISO 8601 date. Returns undefined for any other text. */
export function parseDueDate(text: string, dateFormat: DateFormat): string | undefined {
  const {
    qualifier,
    calendar = 'gregorian',
    y,
    m,
    d,
  } = parseDate(text, getNumericOrder(dateFormat));
  if (qualifier !== 'exact' || calendar !== 'gregorian' || !y || !m || !d) return undefined;
  if (!isExists(y, m - 1, d)) return undefined;
  return formatISO(new Date(y, m - 1, d), { representation: 'date' });
}

export function formatDueDate(isoDate: string, locale: DateLocale): string {
  return formatDate(parseDate(isoDate), locale);
}
