import { expect, it } from 'vitest';
import { DATE_FORMATS } from '../i18n/locale';
import { formatDueDate, parseDueDate } from './due-date';

it.each(DATE_FORMATS)('reads back a date formatted as %s', (dateFormat) => {
  const text = formatDueDate('2027-03-04', { language: 'en', dateFormat });
  expect(parseDueDate(text, dateFormat)).toBe('2027-03-04');
});

it.each(['', 'March 2027', 'about 4 March 2027', '30 Feb 2027'])('refuses %j', (text) => {
  expect(parseDueDate(text, 'dayMonthName')).toBeUndefined();
});
