import uniq from 'lodash/uniq';
import { getChildIds, getMemberIds, getPartnerIds } from '../model/family';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';

/** A person with the context that matching reads. Neither they nor their relatives need be stored. */
export interface MatchSubject {
  person: Person;
  /** The name for each `placeId` of the person's events. An unstored person may use any ids. */
  placeNames: Record<string, string>;
  parents?: Person[];
  partners?: Person[];
  children?: Person[];
}

/** Returns the subjects of the existing persons among `personIds`, by id. */
export async function loadMatchSubjects(
  tree: Tree,
  personIds: readonly string[],
): Promise<Map<string, MatchSubject>> {
  const families = await tree.queries.getFamilies(personIds);
  const persons = await tree.getRecords('person', [
    ...personIds,
    ...families.flatMap(getMemberIds),
  ]);
  const getPersons = (ids: readonly string[]): Person[] =>
    uniq(ids).flatMap((id) => persons.get(id) ?? []);
  const placeIds = getPersons(personIds).flatMap(({ events }) =>
    events.flatMap(({ placeId }) => placeId ?? []),
  );
  const places = await tree.getRecords('place', placeIds);
  const placeNames = Object.fromEntries(Array.from(places.values(), ({ id, name }) => [id, name]));

  const subjects = new Map<string, MatchSubject>();
  for (const person of getPersons(personIds)) {
    const parentFamilies = families.filter((family) => getChildIds(family).includes(person.id));
    const unions = families.filter((family) => getPartnerIds(family).includes(person.id));
    subjects.set(person.id, {
      person,
      placeNames,
      parents: getPersons(parentFamilies.flatMap(getPartnerIds)),
      partners: getPersons(unions.flatMap(getPartnerIds).filter((id) => id !== person.id)),
      children: getPersons(unions.flatMap(getChildIds)),
    });
  }
  return subjects;
}
