import { formatDate, type DateLocale } from '../dates/format-date';
import { convertToIsoDate } from '../dates/iso-date';
import { getNumericOrder, parseDate } from '../dates/parse-date';
import type { DateFormat } from '../i18n/locale';

/** Reads one existing Gregorian day as an ISO 8601 date. Returns undefined for any other text. */
export function parseDueDate(text: string, dateFormat: DateFormat): string | undefined {
  return convertToIsoDate(parseDate(text, getNumericOrder(dateFormat)));
}

export function formatDueDate(isoDate: string, locale: DateLocale): string {
  return formatDate(parseDate(isoDate), locale);
}
