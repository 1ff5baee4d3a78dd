import { FACT_TYPES, type EventType, type LifeEvent } from '../../model/event';
import type { GedcomNode } from '../syntax/gedcom-node';
import { createSpellingLookup } from './field';

export type OwnerKind = 'person' | 'family';
export type EventKind = Pick<LifeEvent, 'type' | 'customLabel'>;

const STANDARD_TAGS: Record<OwnerKind, Partial<Record<EventType, string>>> = {
  person: {
    birth: 'BIRT',
    baptism: 'BAPM',
    christening: 'CHR',
    death: 'DEAT',
    burial: 'BURI',
    cremation: 'CREM',
    adoption: 'ADOP',
    residence: 'RESI',
    census: 'CENS',
    emigration: 'EMIG',
    immigration: 'IMMI',
    naturalization: 'NATU',
    graduation: 'GRAD',
    retirement: 'RETI',
    will: 'WILL',
    probate: 'PROB',
    confirmation: 'CONF',
    firstCommunion: 'FCOM',
    adultChristening: 'CHRA',
    barMitzvah: 'BARM',
    basMitzvah: 'BASM',
    blessing: 'BLES',
    ordination: 'ORDN',
    occupation: 'OCCU',
    education: 'EDUC',
    religion: 'RELI',
    title: 'TITL',
    nationality: 'NATI',
    physicalDescription: 'DSCR',
    property: 'PROP',
    caste: 'CAST',
    nationalId: 'IDNO',
    socialSecurityNumber: 'SSN',
    childCount: 'NCHI',
    marriageCount: 'NMR',
    customFact: 'FACT',
    custom: 'EVEN',
  },
  family: {
    marriage: 'MARR',
    engagement: 'ENGA',
    marriageBanns: 'MARB',
    marriageContract: 'MARC',
    marriageLicense: 'MARL',
    marriageSettlement: 'MARS',
    divorceFiling: 'DIVF',
    divorce: 'DIV',
    annulment: 'ANUL',
    residence: 'RESI',
    census: 'CENS',
    childCount: 'NCHI',
    custom: 'EVEN',
  },
};

/** Gramps discards the date, place, age and media under these facts' standard tags, but not under EVEN. */
const UNDATED_FACT_LABELS = {
  caste: ['Caste'],
  childCount: ['Number of Children'],
  customFact: ['Fact'],
  nationalId: ['National ID'],
  nationality: ['Nationality'],
  physicalDescription: ['Physical Description'],
  socialSecurityNumber: ['Social Security Number'],
};

/** The TYPE of an EVEN structure for the event types that have no fitting standard tag. */
const TYPE_LABELS = {
  ...UNDATED_FACT_LABELS,
  stillbirth: ['Stillbirth'],
  militaryService: ['Military Service'],
  separation: ['Separation'],
};
const findLabelledType = createSpellingLookup(TYPE_LABELS);
const LABEL_SEPARATOR = ': ';

const KINDS_BY_TAG = new Map<string, EventKind>([
  ...Object.entries({ ...STANDARD_TAGS.person, ...STANDARD_TAGS.family }).map(
    ([type, tag]): [string, EventKind] => [tag, { type: type as EventType }],
  ),
  ['_MILT', { type: 'militaryService' }],
  ['_MILI', { type: 'militaryService' }],
  ['_SEPR', { type: 'separation' }],
  ['_EMPLOY', { type: 'occupation' }],
  ['_DEG', { type: 'graduation' }],
  ['_ATTR', { type: 'customFact' }],
  ['_FUN', { type: 'custom', customLabel: 'Funeral' }],
  ['_CIRC', { type: 'custom', customLabel: 'Circumcision' }],
  ['_ELEC', { type: 'custom', customLabel: 'Election' }],
  ['_EXCM', { type: 'custom', customLabel: 'Excommunication' }],
  ['_MISN', { type: 'custom', customLabel: 'Mission' }],
  ['_DCAUSE', { type: 'customFact', customLabel: 'Cause of death' }],
  ['_MDCL', { type: 'customFact', customLabel: 'Medical condition' }],
  ['_HEIG', { type: 'customFact', customLabel: 'Height' }],
  ['_WEIG', { type: 'customFact', customLabel: 'Weight' }],
  ['_NAMS', { type: 'customFact', customLabel: 'Namesake' }],
  ['_ORIG', { type: 'customFact', customLabel: 'Origin' }],
  ['_DEST', { type: 'customFact', customLabel: 'Destination' }],
  ['_MILTID', { type: 'customFact', customLabel: 'Military ID' }],
]);

const VALUE_TAGS = new Set(['EVEN', ...FACT_TYPES.map((type) => STANDARD_TAGS.person[type])]);
const FLAG_TAGS = new Set(['BIRT', 'CHR', 'DEAT', 'MARR']);
const MAX_LINE_DESCRIPTION_LENGTH = 90;

/** `DEAT N` says that the event did not happen, so it is no event. */
export function isEvent({ tag, value, pointer }: GedcomNode): boolean {
  return KINDS_BY_TAG.has(tag) && pointer === undefined && (value !== 'N' || VALUE_TAGS.has(tag));
}

/** Tells whether `node` is an event with the flag Y, where GEDCOM 5.5.1 allows none. */
export function hasInvalidFlag({ tag, value }: GedcomNode): boolean {
  return value === 'Y' && KINDS_BY_TAG.has(tag) && !FLAG_TAGS.has(tag) && !VALUE_TAGS.has(tag);
}

/** Returns what an event with `tag` and the TYPE value `typeText` is. */
export function parseEventKind(tag: string, typeText: string | undefined): EventKind {
  const kind = KINDS_BY_TAG.get(tag) ?? { type: 'custom' };
  if (typeText === undefined) return kind;
  const [label] = typeText.split(LABEL_SEPARATOR, 1);
  const type = tag === 'EVEN' ? findLabelledType(label) : undefined;
  if (!type) return { type: kind.type, customLabel: typeText };
  return { type, customLabel: typeText.slice(label.length + LABEL_SEPARATOR.length) || undefined };
}

/** Returns the imported tag while it still fits the event's type, and otherwise the standard one. */
export function getEventTag(event: LifeEvent, ownerKind: OwnerKind): string {
  const { type, gedcomHints, date, placeId, age, media } = event;
  const importedTag = gedcomHints?.tag;
  if (importedTag && KINDS_BY_TAG.get(importedTag)?.type === type) return importedTag;
  if (
    type in UNDATED_FACT_LABELS &&
    (importedTag === 'EVEN' || date || placeId || age || media?.length)
  )
    return 'EVEN';
  return STANDARD_TAGS[ownerKind][type] ?? 'EVEN';
}

/** Returns the TYPE value that `parseEventKind` reads back as `kind` under `tag`. */
export function formatEventType({ type, customLabel }: EventKind, tag: string): string | undefined {
  const kindOfTag = KINDS_BY_TAG.get(tag);
  if (kindOfTag?.type === type)
    return customLabel === kindOfTag?.customLabel ? undefined : customLabel;
  const label = type in TYPE_LABELS ? TYPE_LABELS[type as keyof typeof TYPE_LABELS][0] : type;
  return customLabel ? label + LABEL_SEPARATOR + customLabel : label;
}

/**
 * Returns the value that GEDCOM 5.5.1 wants on the line of `event`: a fact's description where it
 * fits, or Y, without which readers discard an event that has no date and no place.
 */
export function formatEventValue(
  { description, date, placeId }: LifeEvent,
  tag: string,
  ownerKind: OwnerKind,
): string {
  if (!VALUE_TAGS.has(tag)) return !date && !placeId && FLAG_TAGS.has(tag) ? 'Y' : '';
  if (!description || (tag === 'EVEN' && ownerKind === 'person')) return '';
  const fitsLine = description.length <= MAX_LINE_DESCRIPTION_LENGTH && !description.includes('\n');
  return fitsLine || tag === 'DSCR' ? description : '';
}

/** Tells whether `value`, on the line of an event with `tag`, is a description and not the flag Y. */
export function isDescription(value: string, tag: string): boolean {
  return value !== '' && (VALUE_TAGS.has(tag) || value.toUpperCase() !== 'Y');
}
