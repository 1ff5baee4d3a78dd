import { parseDate } from '../../dates/parse-date';
import type { Citation, CitationQuality } from '../../model/entry';
import type { LifeEvent, Participant } from '../../model/event';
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
  family: [defineTextField('age', '_AGE', 'AGE'), CAUSE_FIELD],
};

const ROLE_SPELLINGS: Record<Participant['role'], string[]> = {
  witness: ['Witness', 'WITN', 'Witness_of_Marriage'],
  godparent: ['Godparent', 'GODP', 'Godfather', 'Godmother'],
  officiant: ['Officiant', 'Officiator', 'Clergy'],
  other: ['Other'],
};
const findRole = createSpellingLookup(ROLE_SPELLINGS);

/** The tags that name a participant of an event, with the role that each implies. */
export const PARTICIPANT_TAGS = new Map<string, Participant['role']>([
  ['_WITN', 'witness'],
  ['_GODP', 'godparent'],
  ['_ASSO', 'other'],
  ['ASSO', 'other'],
  ['_SHAR', 'other'],
  ['_SHAN', 'other'],
]);

export function getParticipantTag({ personId, gedcomHints }: Participant): string {
  return gedcomHints?.tag ?? (personId ? '_ASSO' : '_WITN');
}

export const PARTICIPANT_FIELDS: Field<Participant>[] = [
  {
    tags: ['RELA', 'ROLE'],
    parseValue(participant, text) {
      if (!text.trim()) return false;
      participant.role = findRole(text) ?? 'other';
      if (!findRole(text)) participant.customRole = text;
      return true;
    },
    formatValue(participant) {
      const { role, customRole } = participant;
      if (role === 'other' && customRole) return customRole;
      return role === PARTICIPANT_TAGS.get(getParticipantTag(participant))
        ? undefined
        : ROLE_SPELLINGS[role][0];
    },
  },
];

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
  defineTextField('page', '_PAGE', 'PAGE'),
  QUALITY_FIELD,
  ...TRANSCRIPTION_FIELDS,
];

export const SOURCE_FIELDS: Field<Source>[] = [
  defineTextField('title', 'TITL'),
  defineTextField('author', 'AUTH'),
  defineTextField('publication', 'PUBL'),
  defineTextField('text', 'TEXT'),
  defineTextField('url', '_URL', 'URL', 'WWW', '_LINK'),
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
  defineTextField('haplogroup', '_HAPLOGROUP'),
  defineTextField('matchName', '_MATCH'),
  defineNumberField('sharedCm', '_SHARED_CM'),
];

export const EXTERNAL_LINK_FIELDS: Field<ExternalLink>[] = [
  defineTextField('provider', 'TYPE'),
  defineNumberField('lastFetched', '_FETCHED'),
];
