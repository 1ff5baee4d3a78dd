import { formatDate } from '../dates/format-date';
import { getNumericOrder, parseDate, readDate } from '../dates/parse-date';
import type { Locale } from '../i18n/locale';
import type { GenDate } from '../model/gen-date';

export function parseTypedDate(text: string, { dateFormat, language }: Locale): GenDate {
  return parseDate(text, getNumericOrder(dateFormat), language);
}

/** Returns the date's own text, unless this user's `locale` would read that text as another date. */
export function getEditableDateText(date: GenDate, locale: Locale): string {
  const formattedDate = formatDate(date, locale);
  const rereadDate = parseTypedDate(date.raw, locale);
  return formatDate(rereadDate, locale) === formattedDate ? date.raw : formattedDate;
}

/** Says how `date` was understood. The month is always named, so that a swapped day and month shows. */
export function describeDateReading(date: GenDate, locale: Locale): string {
  if (date.y === undefined)
    return locale.t(`editing:date.${readDate(date.raw).problem ?? 'unreadable'}`);
  const dateFormat = getNumericOrder(locale.dateFormat) === 'mdy' ? 'monthNameDay' : 'dayMonthName';
  return locale.t('editing:date.reading', { date: formatDate(date, { ...locale, dateFormat }) });
}
