import { formatDate } from '@kinbough/core/dates/format-date';
import type { Locale } from '@kinbough/core/i18n/locale';
import type { EditSummary } from '@kinbough/core/store/history';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { lightFormat } from 'date-fns/lightFormat';

/** Formats epoch milliseconds in the device's time zone: "Today, 14:05", "3 Mar 2026, 09:30". */
export function formatTime(epochMilliseconds: number, locale: Locale): string {
  const moment = new Date(epochMilliseconds);
  const time = lightFormat(moment, 'HH:mm');
  if (isToday(moment)) return locale.t('history:time.today', { time });
  if (isYesterday(moment)) return locale.t('history:time.yesterday', { time });
  const day = { y: moment.getFullYear(), m: moment.getMonth() + 1, d: moment.getDate() };
  const date = formatDate({ qualifier: 'exact', raw: '', ...day }, locale);
  return locale.t('history:time.earlier', { date, time });
}

export function formatAuthorAndTime({ author, clientTime }: EditSummary, locale: Locale): string {
  return `${author ?? locale.t('history:you')} · ${formatTime(clientTime, locale)}`;
}
