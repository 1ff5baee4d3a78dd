import uniq from 'lodash/uniq';
import { getPreferredEvent, type EventOwner, type LifeEvent } from '../model/event';
import { getPrimaryName } from '../model/names';
import type { Person } from '../model/person';
import { isSingularEvent } from './equal-facts';
import { foldEntry } from './fold-entries';

export function preferEvent<Owner extends EventOwner>(owner: Owner, event: LifeEvent): Owner {
  const otherPreferences = (owner.preferredEvents ?? []).filter(({ id }) => id !== event.type);
  return {
    ...owner,
    preferredEvents: [...otherPreferences, { id: event.type, eventId: event.id }],
  };
}

/** The store sorts items by id, so a new alternative could displace an event that was preferred by position. */
export function keepPreferredEvents<Owner extends EventOwner>(
  before: EventOwner,
  after: Owner,
): Owner {
  const addedTypes = uniq(after.events.slice(before.events.length).map(({ type }) => type));
  return addedTypes.filter(isSingularEvent).reduce((owner, type) => {
    const preferredEvent = getPreferredEvent(before, type);
    return preferredEvent ? preferEvent(owner, preferredEvent) : owner;
  }, after);
}

/**
 * Returns `person` with the facts of `incoming`, or `person` itself when they add nothing. Equal facts
 * pool their citations; differing ones become alternatives, and those of `person` stay preferred.
 */
export function foldPerson(person: Person, incoming: Person): Person {
  let result = foldEntry(person, incoming, incoming.id);
  if (person.sex === 'u' && incoming.sex !== 'u') result = { ...result, sex: incoming.sex };
  // Of two contradicting overrides, "living" is the one that leaks nothing.
  if (incoming.living && !result.living) result = { ...result, living: true };
  if (result.names.length > person.names.length && person.names.length > 0)
    result = { ...result, primaryNameId: getPrimaryName(person)?.id };
  return keepPreferredEvents(person, result);
}
