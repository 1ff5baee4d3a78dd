import sortBy from 'lodash/sortBy';
import startCase from 'lodash/startCase';
import type { PersonName } from '../../model/person';
import type { RemoteEvent, RemotePerson } from '../remote-records';
import type { GedcomxDocument, GedcomxFact, GedcomxNameForm, GedcomxPerson } from './document';
import { readGedcomxDate } from './read-date';
import { getEventType, getNameType, getSex, getTypeName } from './vocabulary';

const PERSISTENT_IDENTIFIER = 'http://gedcomx.org/Persistent';
const CUSTOM_TYPE_PREFIX = 'data:,';

/** Returns `text` if it is an http(s) address. The app opens these, so no other scheme may pass. */
export function readWebUrl(text: string | undefined): string | undefined {
  return text && /^https?:\/\/\S+$/i.test(text) ? text : undefined;
}

function readCustomLabel(typeUri = ''): string {
  if (!typeUri.startsWith(CUSTOM_TYPE_PREFIX)) return startCase(getTypeName(typeUri));
  const encodedLabel = typeUri.slice(CUSTOM_TYPE_PREFIX.length);
  try {
    return decodeURIComponent(encodedLabel);
  } catch {
    return encodedLabel;
  }
}

/** `ownerId` makes the events' ids unique within a reply. */
export function readFacts(ownerId: string, facts: GedcomxFact[] = []): RemoteEvent[] {
  return facts.map(({ type: typeUri, date, place, value }, index) => {
    const type = getEventType(typeUri);
    return {
      id: `${ownerId}/event${index}`,
      type: type ?? (date || place ? 'custom' : 'customFact'),
      customLabel: type ? undefined : readCustomLabel(typeUri) || undefined,
      date: readGedcomxDate(date),
      placeName: place?.original?.trim() || place?.normalized?.[0]?.value || undefined,
      description: value?.trim() || undefined,
    };
  });
}

/** Search hits can lack `parts`. Their last word is then taken as the surname. */
function readNameForm({ fullText = '', parts = [] }: GedcomxNameForm): Omit<PersonName, 'id'> {
  if (parts.length === 0) {
    const words = fullText.trim().split(/\s+/);
    const surname = words.length > 1 ? words.pop() : undefined;
    return { given: words.join(' ') || undefined, surname };
  }
  const joinParts = (typeName: string): string | undefined =>
    parts
      .filter(({ type }) => getTypeName(type) === typeName)
      .map(({ value }) => value)
      .join(' ')
      .trim() || undefined;
  return {
    prefix: joinParts('Prefix'),
    given: joinParts('Given'),
    surname: joinParts('Surname'),
    suffix: joinParts('Suffix'),
  };
}

/** A name has one form for each script that it is written in. Each form becomes a name. */
function readNames({ id, names }: GedcomxPerson): PersonName[] {
  return sortBy(names, ({ preferred }) => !preferred)
    .flatMap(({ type, nameForms = [] }) =>
      nameForms.map((form) => ({ ...readNameForm(form), type: getNameType(type) })),
    )
    .filter(({ given, surname }) => given || surname)
    .map((name, index) => ({ ...name, id: `${id}/name${index}` }));
}

/** Returns the document's persons by id. */
export function readPersons({ persons = [] }: GedcomxDocument): Map<string, RemotePerson> {
  const personsById = new Map<string, RemotePerson>();
  for (const person of persons) {
    if (!person.id || personsById.has(person.id)) continue;
    personsById.set(person.id, {
      externalId: person.id,
      url: readWebUrl(person.identifiers?.[PERSISTENT_IDENTIFIER]?.[0]),
      sex: getSex(person.gender?.type) ?? 'u',
      names: readNames(person),
      events: readFacts(person.id, person.facts),
    });
  }
  return personsById;
}
