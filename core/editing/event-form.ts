import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { getSortDay } from '../dates/day-range';
import { getPreferredEvent, type EventOwner, type EventType, type LifeEvent } from '../model/event';
import type { IdGenerator } from '../model/ids';
import { getPlaceValue, type PlaceResolver, type PlaceValue } from '../places/place-resolver';
import { removeBlankAnnotations } from '../records/annotations';
import type { Tree } from '../store/tree';
import { compactItem, isBlankItem } from './form-values';

/** An event as a form holds it. */
export interface EventValues extends Omit<LifeEvent, 'placeId'> {
  place: PlaceValue;
  /** The form shows this event unfolded, above the others. */
  isPinned?: boolean;
  /** The form offered this event unasked, so it is saved only if the user fills it in. */
  isOptional?: boolean;
}

export interface EventOwnerValues extends EventOwner {
  events: EventValues[];
}

export function createPinnedEventValues(ids: IdGenerator, type: EventType): EventValues {
  return {
    id: ids.createItemId(),
    type,
    place: getPlaceValue(undefined),
    isPinned: true,
    isOptional: true,
  };
}

/** Returns one event for each of `pinnedTypes`, then the owner's other events by date. */
export async function loadEventValues(
  tree: Tree,
  owner: EventOwner,
  pinnedTypes: EventType[],
): Promise<EventValues[]> {
  const places = await tree.getRecords(
    'place',
    owner.events.flatMap(({ placeId }) => placeId ?? []),
  );
  const convertEvent = ({ placeId = '', ...event }: LifeEvent): EventValues => ({
    ...event,
    place: getPlaceValue(places.get(placeId)),
  });
  const pinnedEvents = pinnedTypes.map((type) => {
    const event = getPreferredEvent(owner, type);
    return event
      ? { ...convertEvent(event), isPinned: true }
      : createPinnedEventValues(tree.ids, type);
  });
  const otherEvents = owner.events.filter(
    (event) => !pinnedEvents.some(({ id }) => id === event.id),
  );
  return [
    ...pinnedEvents,
    ...sortBy(otherEvents, ({ date }) => getSortDay(date)).map(convertEvent),
  ];
}

function buildEvent(values: EventValues): LifeEvent {
  return compactItem({
    ...omit(values, 'place', 'isPinned', 'isOptional'),
    placeId: values.place.placeId,
    participants: values.participants
      ?.filter((participant) => !isBlankItem(participant, ['role']))
      .map(compactItem),
  });
}

export function isBlankEvent(values: EventValues): boolean {
  return (
    !values.place.name.trim() && isBlankItem(buildEvent(removeBlankAnnotations(values)), ['type'])
  );
}

/** Returns the events and preferences that saving `values` stores. */
export function buildEventOwner(values: EventOwnerValues): EventOwner {
  const events = values.events
    .filter((event) => !(event.isOptional && isBlankEvent(event)))
    .map(buildEvent);
  const preferredEvents = values.preferredEvents?.filter(({ id, eventId }) =>
    events.some((event) => event.id === eventId && event.type === id),
  );
  return { events, preferredEvents };
}

/** Gives every typed place name the id of an existing or new place. */
export async function resolveEventPlaces<Values extends EventOwnerValues>(
  resolver: PlaceResolver,
  values: Values,
): Promise<Values> {
  const events: EventValues[] = [];
  for (const event of values.events) {
    events.push({
      ...event,
      place: { ...event.place, placeId: await resolver.resolvePlace(event.place) },
    });
  }
  return { ...values, events };
}
