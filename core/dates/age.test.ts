import { expect, it } from 'vitest';
import { createLocale } from '../i18n/locale';
import { formatAge, getAge } from './age';
import { parseDate } from './parse-date';

const { t } = createLocale();

it.each([
  ['3 MAR 1850', '3 MAR 1930', '80'],
  ['3 MAR 1850', '2 MAR 1930', '79'],
  ['29 FEB 1896', '28 FEB 1901', '4'],
  ['29 FEB 1896', '1 MAR 1901', '5'],
  ['23 SEP 63 BC', '23 SEP 14', '76'],
  ['MAR 1850', 'NOV 1930', '80'],
  ['1850', '1930', 'about 80'],
  ['1852', '1931', 'about 79'],
  ['1851', '1932', 'about 81'],
  ['ABT 1850', '1930', 'about 80'],
  ['BEF 1850', '1930', 'at least 79'],
  ['AFT 1850', '1930', 'at most 80'],
  ['BET 1850 AND 1880', '1900', '19 to 50'],
  ['3 MAR 1850', '4 MAR 1850', '1 day'],
  ['1 FEB 1850', '1 MAY 1850', '3 months'],
  ['1 JUL 1850', '30 SEP 1850', '2 months'],
  ['1850', '1850', 'under 1 year'],
  ['1850', '1840', ''],
  ['BEF 1850', 'BEF 1930', ''],
  ['unknown', '1930', ''],
])('words the age from %s to %s as "%s"', (birth, at, expected) => {
  expect(formatAge(getAge(parseDate(birth), parseDate(at)), t)).toBe(expected);
});
