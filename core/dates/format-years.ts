import {
  getBirthOrBaptism,
  getDeathOrBurial,
  hasDeathEvidence,
  type EventOwner,
  type LifeEvent,
} from '../model/event';
import type { Locale } from '../i18n/locale';
import { getEndPart, type DatePart, type GenDate } from '../model/gen-date';
import { getDayNumber } from './calendars';
import { convertDayToGregorian } from './day-range';
import { formatDate, type DateLocale } from './format-date';

function getCommonEraYear({ y, m = 6, d = 1, calendar }: DatePart): number {
  if (calendar !== 'hebrew' && calendar !== 'french') return y;
  return convertDayToGregorian(getDayNumber(calendar, y, m, d)).y;
}

/** Returns the year in which `date` starts, converting Hebrew and French Republican years. */
export function getYear(date: GenDate | undefined): number | undefined {
  if (date?.y === undefined) return undefined;
  const { y, m, d, calendar } = date;
  return getCommonEraYear({ y, m, d, calendar });
}

/** Formats only the year, with its qualifier: "abt 1850", "1850…1855". Empty when there is none. */
export function formatYear(date: GenDate | undefined, locale: DateLocale): string {
  if (date?.y === undefined) return '';
  const start: GenDate = {
    qualifier: date.qualifier,
    y: getYear(date),
    dualYear: date.dualYear,
    raw: '',
  };
  const endPart = getEndPart(date);
  if (!endPart) return formatDate(start, locale);
  const years = new Set([start.y, getCommonEraYear(endPart)]);
  return Array.from(years, (y) => formatDate({ qualifier: 'exact', y, raw: '' }, locale)).join('…');
}

/** Formats the date of a birth or death with `format`, labelling a baptism or burial that substitutes. */
export function formatVitalDate(
  event: LifeEvent | undefined,
  locale: Locale,
  format = formatYear,
): string {
  const date = format(event?.date, locale);
  if (!event || !date || ['birth', 'death', 'stillbirth'].includes(event.type)) return date;
  return locale.t(`dates:substitute.${event.type}`, { date });
}

/** Formats "1901–1975", "b. 1901" or "d. 1975". A baptism or burial that substitutes is labelled. */
export function formatLifeYears(person: EventOwner, locale: Locale): string {
  const birth = getBirthOrBaptism(person);
  const death = getDeathOrBurial(person);
  const birthYear = formatVitalDate(birth, locale);
  const deathYear = formatVitalDate(death, locale);
  if (birthYear && hasDeathEvidence(person)) {
    const separator = `${birthYear}${deathYear}`.includes(' ') ? ' – ' : '–';
    return birthYear + separator + (deathYear || '?');
  }
  if (birthYear && birth?.type === 'birth') return locale.t('dates:bornYear', { year: birthYear });
  if (deathYear && death?.type === 'death') return locale.t('dates:diedYear', { year: deathYear });
  return birthYear || deathYear;
}
