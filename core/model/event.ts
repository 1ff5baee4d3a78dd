import type { CitedEntry, Entry } from './entry';
import type { GenDate } from './gen-date';

export const PERSON_EVENT_TYPES = [
  'birth',
  'baptism',
  'christening',
  'death',
  'burial',
  'cremation',
  'stillbirth',
  'adoption',
  'residence',
  'census',
  'emigration',
  'immigration',
  'naturalization',
  'graduation',
  'retirement',
  'militaryService',
  'will',
  'probate',
  'confirmation',
  'firstCommunion',
  'adultChristening',
  'barMitzvah',
  'basMitzvah',
  'blessing',
  'ordination',
] as const;

/** GEDCOM's attributes. A fact's value is the event's `description`. */
export const FACT_TYPES = [
  'occupation',
  'education',
  'religion',
  'title',
  'nationality',
  'physicalDescription',
  'property',
  'caste',
  'nationalId',
  'socialSecurityNumber',
  'childCount',
  'marriageCount',
  'customFact',
] as const;

export const FAMILY_EVENT_TYPES = [
  'marriage',
  'engagement',
  'marriageBanns',
  'marriageContract',
  'marriageLicense',
  'marriageSettlement',
  'separation',
  'divorceFiling',
  'divorce',
  'annulment',
  'residence',
  'census',
] as const;

export type EventType =
  | (typeof PERSON_EVENT_TYPES)[number]
  | (typeof FACT_TYPES)[number]
  | (typeof FAMILY_EVENT_TYPES)[number]
  | 'custom';

export const PARTICIPANT_ROLES = ['witness', 'godparent', 'officiant', 'other'] as const;

export interface Participant extends Entry {
  role: (typeof PARTICIPANT_ROLES)[number];
  customRole?: string;
  /** A person of the tree; otherwise `name` identifies the participant. */
  personId?: string;
  name?: string;
}

/** An event or fact. It lives inside the person or family that owns it. */
export interface LifeEvent extends CitedEntry {
  type: EventType;
  /** The name of a custom event, or a subtype such as "civil" on a marriage. */
  customLabel?: string;
  date?: GenDate;
  placeId?: string;
  description?: string;
  age?: string;
  cause?: string;
  participants?: Participant[];
}

export function isFact({ type }: Pick<LifeEvent, 'type'>): boolean {
  return FACT_TYPES.some((factType) => factType === type);
}

/** Points to the preferred one among the alternative events of the type named by `id`. */
export interface EventPreference {
  id: EventType;
  eventId: string;
}

export interface EventOwner {
  events: LifeEvent[];
  preferredEvents?: EventPreference[];
}

const BIRTH_TYPES: EventType[] = ['birth', 'stillbirth', 'baptism', 'christening'];
const DEATH_TYPES: EventType[] = ['death', 'stillbirth', 'burial', 'cremation'];
const DEATH_EVIDENCE_TYPES = new Set<EventType>([...DEATH_TYPES, 'probate']);

/** Returns the owner's preferred event of `type`, or the first of that type. */
export function getPreferredEvent(owner: EventOwner, type: EventType): LifeEvent | undefined {
  const preference = owner.preferredEvents?.find(({ id }) => id === type);
  const preferred =
    preference &&
    owner.events.find((event) => event.id === preference.eventId && event.type === type);
  return preferred ?? owner.events.find((event) => event.type === type);
}

function findVitalEvent(owner: EventOwner, types: EventType[]): LifeEvent | undefined {
  let undatedEvent: LifeEvent | undefined;
  for (const type of types) {
    const event = getPreferredEvent(owner, type);
    if (event?.date?.y !== undefined) return event;
    undatedEvent ??= event;
  }
  return undatedEvent;
}

/** Returns the birth, or a dated baptism when the birth has no date. Check `type` to label it. */
export function getBirthOrBaptism(owner: EventOwner): LifeEvent | undefined {
  return findVitalEvent(owner, BIRTH_TYPES);
}

/** Returns the death, or a dated burial when the death has no date. Check `type` to label it. */
export function getDeathOrBurial(owner: EventOwner): LifeEvent | undefined {
  return findVitalEvent(owner, DEATH_TYPES);
}

/** Tells whether any event, dated or not, shows that the person has died. */
export function hasDeathEvidence(owner: EventOwner): boolean {
  return owner.events.some((event) => DEATH_EVIDENCE_TYPES.has(event.type));
}
