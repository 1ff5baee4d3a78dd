import sortBy from 'lodash/sortBy';
import { getSortDay } from '../dates/day-range';
import { getYear } from '../dates/format-years';
import { getBirthRange, sortChildLinks } from '../editing/reorder-children';
import { createFamilyNode } from '../graph/nodes';
import { compareFamilies } from '../graph/tree-graph';
import { getUnionStartDay } from '../graph/union-order';
import type { Translate } from '../i18n/locale';
import type { LifeEvent, Participant } from '../model/event';
import { getMemberIds, getPartnerIds, type Family } from '../model/family';
import { getDisplayName } from '../model/names';
import type { Person } from '../model/person';
import { getPlaceNameInYear, type Place } from '../model/place';
import type { TreeRecord } from '../model/record';
import { formatPlaceName } from '../places/place-names';
import type { Tree } from '../store/tree';
import { getRecord } from '../store/tree-reader';
import { listSiblings, type Sibling } from './siblings';
import { buildTimeline, type TimelineEntry } from './timeline';

/** The person's part in someone else's event. */
interface Participation {
  owner: Person | Family;
  event: LifeEvent;
  participant: Participant;
}

/** A person with their close family: what their page shows. */
export interface PersonProfile {
  person: Person;
  parentFamilies: Family[];
  siblings: Sibling[];
  /** Earliest first, with their children in birth order. */
  unions: Family[];
  timeline: TimelineEntry[];
  participations: Participation[];
  /** Everyone whom the other fields point to. */
  persons: Map<string, Person>;
  places: Map<string, Place>;
}

function listParticipations(records: TreeRecord[], personId: string): Participation[] {
  return records
    .filter((record) => record.kind === 'person' || record.kind === 'family')
    .flatMap((owner) =>
      owner.events.flatMap((event) =>
        (event.participants ?? [])
          .filter((participant) => participant.personId === personId)
          .map((participant) => ({ owner, event, participant })),
      ),
    );
}

/** Loads a person's profile by indexed look-ups, without the graph. Returns null when the person no longer exists. */
export async function loadPersonProfile(
  tree: Tree,
  personId: string,
): Promise<PersonProfile | null> {
  const [person, parentFamilies, unions, eventOwners] = await Promise.all([
    getRecord(tree, 'person', personId),
    tree.queries.getFamilies([personId], ['child']),
    tree.queries.getFamilies([personId], ['partner']),
    tree.queries.getLinkedRecords([personId], ['participant']),
  ]);
  if (!person) return null;
  unions.sort((a, b) => compareFamilies(createFamilyNode(a), createFamilyNode(b)));
  const parentUnions = await tree.queries.getFamilies(parentFamilies.flatMap(getPartnerIds), [
    'partner',
  ]);
  const participations = sortBy(listParticipations(eventOwners, personId), ({ event }) =>
    getSortDay(event.date),
  );
  const timeline = buildTimeline(person, unions);
  const [persons, places] = await Promise.all([
    tree.getRecords('person', [
      ...[...parentFamilies, ...parentUnions, ...unions].flatMap(getMemberIds),
      ...timeline
        .flatMap(({ event }) => event.participants ?? [])
        .flatMap((participant) => participant.personId ?? []),
      ...participations.flatMap(({ owner }) => getPrincipalIds(owner)),
    ]),
    tree.getRecords(
      'place',
      timeline.flatMap(({ event }) => event.placeId ?? []),
    ),
  ]);
  const sortFamily = (family: Family): Family => ({
    ...family,
    children: sortChildLinks(family.children, persons),
  });
  const getStartDay = (union: Family): number =>
    getUnionStartDay(createFamilyNode(union), (childId) => getBirthRange(persons.get(childId)));
  return {
    person,
    parentFamilies,
    siblings: listSiblings(
      personId,
      parentFamilies.map(sortFamily),
      parentUnions.map(sortFamily),
      persons,
    ),
    unions: sortBy(unions, getStartDay).map(sortFamily),
    timeline,
    participations,
    persons,
    places,
  };
}

/** Returns the ids of the persons whom the events of `owner` are about. */
export function getPrincipalIds(owner: Person | Family): string[] {
  return owner.kind === 'person' ? [owner.id] : getPartnerIds(owner);
}

/** Names a person or a couple of the profile: "Ana Test & Ben Test". Empty when none of them exists. */
export function joinNames(profile: PersonProfile, personIds: string[], t: Translate): string {
  return personIds
    .flatMap((id) => profile.persons.get(id) ?? [])
    .map((person) => getDisplayName(person, t))
    .join(' & ');
}

/** Returns the name that the event's place had at the time. */
export function getEventPlaceName(profile: PersonProfile, event: LifeEvent): string | undefined {
  const place = event.placeId === undefined ? undefined : profile.places.get(event.placeId);
  return place && formatPlaceName(getPlaceNameInYear(place, getYear(event.date)));
}
