import { parseDate } from '../../dates/parse-date';
import type { Citation, CitationQuality } from '../../model/entry';
import type { LifeEvent } from '../../model/event';
import type { Family, FamilyType } from '../../model/family';
import type { DnaTest, ExternalLink, Person, PersonName } from '../../model/person';
import type { Place, PlaceAltName } from '../../model/place';
import type { Source } from '../../model/source';
import type { ToDo } from '../../model/todo';
import {
  createSpellingLookup,
  defineEnumField,
  defineField,
  defineIsoDateField,
  defineNumberField,
  defineTextField,
  withNoteLabel,
  type Field,
} from './field';
import { formatGedcomDate } from './gedcom-date';

const findFlag = createSpellingLookup({
  yes: ['Y', 'yes', 'true', '1'],
  no: ['N', 'no', 'false', '0'],
});

export function parseFlag(text: string): boolean | undefined {
  const flag = findFlag(text);
  return flag && flag === 'yes';
}

const findSex = createSpellingLookup({
  m: ['M', 'male'],
  f: ['F', 'female'],
  x: ['X'],
  u: ['U', 'unknown', 'N', '?', ''],
});
const SEX_VALUES = { m: 'M', f: 'F', x: 'U', u: undefined };

export const PERSON_FIELDS: Field<Person>[] = [
  // GEDCOM 5.5.1 has no sex X, so an extension tag refines U.
  {
    tags: ['SEX'],
    parseValue(person, text) {
      const sex = findSex(text);
      if (sex && person.sex !== 'x') person.sex = sex;
      return sex !== undefined;
    },
    formatValue: ({ sex }) => SEX_VALUES[sex],
  },
  defineField<'sex', Person['sex']>(
    'sex',
    ['_SEX'],
    (text) => (text === 'X' ? 'x' : undefined),
    (sex) => (sex === 'x' ? 'X' : undefined),
  ),
  defineField('living', ['_LIVING'], parseFlag, (isLiving) => (isLiving ? 'Y' : 'N')),
];

export const NAME_FIELDS: Field<PersonName>[] = [
  defineEnumField('type', ['TYPE'], {
    birth: ['birth', 'maiden', 'birth name', 'BirthName'],
    married: ['married', 'married name', 'MarriedName'],
    alias: ['aka', 'alias', 'also known as', 'AlsoKnownAs'],
    religious: ['religious', 'religious name'],
  }),
];

const CAUSE_FIELD = defineTextField('cause', 'CAUS');

export const EVENT_FIELDS: Record<'person' | 'family', Field<LifeEvent>[]> = {
  person: [defineTextField('age', 'AGE'), CAUSE_FIELD],
  family: [withNoteLabel('Age', defineTextField('age', 'AGE')), CAUSE_FIELD],
};

const FAMILY_TYPE_SPELLINGS: Record<FamilyType, string[]> = {
  married: ['Married'],
  partners: [
    'Not married',
    'Never married',
    'notmarr',
    'Unmarried',
    'Unmarried couple',
    'Partners',
  ],
  unknown: ['Unknown'],
};
const findFamilyType = createSpellingLookup(FAMILY_TYPE_SPELLINGS);

/** Returns the family type that `events` state without a status line. */
export function inferFamilyType(events: LifeEvent[]): FamilyType {
  if (events.some(({ type }) => type === 'marriage' || type === 'divorce')) return 'married';
  const isUnmarried = events.some(
    ({ customLabel }) => customLabel && findFamilyType(customLabel) === 'partners',
  );
  return isUnmarried ? 'partners' : 'unknown';
}

export const FAMILY_FIELDS: Field<Family>[] = [
  {
    ...defineEnumField('type', ['_MSTAT', '_STAT'], FAMILY_TYPE_SPELLINGS),
    formatValue: ({ type, events }) =>
      type === inferFamilyType(events) ? undefined : FAMILY_TYPE_SPELLINGS[type][0],
  },
];

const QUALITY_FIELD = defineNumberField<'quality', CitationQuality>('quality', 'QUAY', /^[0-3]$/);

export const TRANSCRIPTION_FIELDS: Field<Citation>[] = [defineTextField('transcription', 'TEXT')];
export const CITATION_FIELDS: Field<Citation>[] = [defineTextField('page', 'PAGE'), QUALITY_FIELD];
/** In GEDCOM 5.5.1 a citation without a source record has no PAGE, and its TEXT is not inside DATA. */
export const TEXT_CITATION_FIELDS: Field<Citation>[] = [
  withNoteLabel('Page', defineTextField('page', 'PAGE')),
  QUALITY_FIELD,
  ...TRANSCRIPTION_FIELDS,
];

export const SOURCE_FIELDS: Field<Source>[] = [
  defineTextField('title', 'TITL'),
  defineTextField('author', 'AUTH'),
  defineTextField('publication', 'PUBL'),
  defineTextField('text', 'TEXT'),
  withNoteLabel('URL', defineTextField('url', '_URL', 'URL', 'WWW', '_LINK')),
];

export const PLACE_FIELDS: Field<Place>[] = [defineTextField('countryCode', '_ISO')];

export const ALT_NAME_FIELDS: Field<PlaceAltName>[] = [
  {
    tags: ['DATE'],
    parseValue(altName, text) {
      const { qualifier, y, y2 } = parseDate(text);
      if (qualifier === 'to') altName.toYear = y;
      else if (qualifier === 'from') altName.fromYear = y;
      else if (qualifier === 'fromTo') Object.assign(altName, { fromYear: y, toYear: y2 });
      else return false;
      return true;
    },
    formatValue({ fromYear, toYear }) {
      if (fromYear !== undefined)
        return formatGedcomDate({ qualifier: 'fromTo', y: fromYear, y2: toYear, raw: '' });
      return toYear === undefined
        ? undefined
        : formatGedcomDate({ qualifier: 'to', y: toYear, raw: '' });
    },
  },
  defineTextField('lang', 'LANG'),
];

export const TODO_TITLE_TAGS = ['DESC', '_TTIL', '_GOAL', 'TITL'];

export const TODO_FIELDS: Field<ToDo>[] = [
  defineTextField('title', ...TODO_TITLE_TAGS),
  defineEnumField(
    'status',
    ['STAT', '_TSTS', '_STATUS'],
    {
      open: ['Open'],
      inProgress: ['In progress', 'INPROGRESS', 'Started'],
      done: ['Completed', 'Complete', 'Closed', 'Done'],
    },
    'open',
  ),
  defineEnumField(
    'priority',
    ['_PRIORITY', '_TPTY', 'PRTY', '_PRTY'],
    {
      high: ['high', 'highest', '7', '8', '9'],
      normal: ['normal', 'medium', '3', '4', '5', '6'],
      low: ['low', 'lowest', '0', '1', '2'],
    },
    'normal',
  ),
  defineIsoDateField('due', '_RDATE'),
];

export const DNA_TEST_FIELDS: Field<DnaTest>[] = [
  defineIsoDateField('testDate', 'DATE'),
  defineTextField('lab', 'AGNC'),
  withNoteLabel('Haplogroup', defineTextField('haplogroup', '_HAPLOGROUP')),
  withNoteLabel('Match', defineTextField('matchName', '_MATCH')),
  withNoteLabel('Shared cM', defineNumberField('sharedCm', '_SHARED_CM')),
];

function parseTimestamp(text: string): number | undefined {
  const time = Date.parse(text);
  return Number.isNaN(time) ? undefined : time;
}

export const EXTERNAL_LINK_FIELDS: Field<ExternalLink>[] = [
  defineTextField('provider', 'TYPE'),
  withNoteLabel(
    'Last fetched',
    defineField('lastFetched', ['_FETCHED'], parseTimestamp, (time) =>
      new Date(time).toISOString(),
    ),
  ),
];
