import { formatDate } from '../dates/format-date';
import { parseDate } from '../dates/parse-date';
import type { Locale } from '../i18n/locale';
import { formatCsvRow } from '../reports/formats/csv';
import { BYTE_ORDER_MARK } from '../reports/formats/text-sink';

const TEMPLATE_FIELDS = [
  'id',
  'given',
  'surname',
  'sex',
  'birthDate',
  'birthPlace',
  'deathDate',
  'deathPlace',
  'occupation',
  'father',
  'mother',
  'spouse',
  'marriageDate',
  'marriagePlace',
  'source',
  'notes',
] as const;

/** Returns a CSV file with the usual headings and an example family, in the language of `locale`. */
export function buildTemplate({ t, language }: Locale): string {
  const formatExampleDate = (text: string): string =>
    formatDate(parseDate(text), { language, dateFormat: 'dayMonthName' });
  const surname = t('intake:template.surname');
  const place = t('intake:template.place');
  const examples: Partial<Record<(typeof TEMPLATE_FIELDS)[number], string>>[] = [
    {
      id: '1',
      given: t('intake:template.father'),
      surname,
      sex: t('model:sex.m'),
      birthDate: formatExampleDate('14 MAR 1850'),
      birthPlace: place,
      deathDate: '1921',
      occupation: t('intake:template.occupation'),
      spouse: '2',
      marriageDate: formatExampleDate('2 JUN 1875'),
      marriagePlace: place,
    },
    {
      id: '2',
      given: t('intake:template.mother'),
      surname: t('intake:template.motherSurname'),
      sex: t('model:sex.f'),
      birthDate: formatExampleDate('ABT 1853'),
    },
    {
      id: '3',
      given: t('intake:template.child'),
      surname,
      sex: t('model:sex.f'),
      birthDate: formatExampleDate('9 JAN 1877'),
      birthPlace: place,
      father: '1',
      mother: '2',
    },
  ];
  const rows = [
    TEMPLATE_FIELDS.map((field) => t(`intake:field.${field}`)),
    ...examples.map((example) => TEMPLATE_FIELDS.map((field) => example[field] ?? '')),
  ];
  return BYTE_ORDER_MARK + rows.map(formatCsvRow).join('');
}
