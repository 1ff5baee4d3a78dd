import type { MatchSubject } from '../matching/match-subject';
import type { Person } from '../model/person';
import type { RemoteMatch, RemoteParent, RemotePerson } from './remote-records';

/** Returns an unstored person for display and matching. Its place ids are the places' names. */
export function convertToPerson({ externalId, sex, names, events }: RemotePerson): Person {
  return {
    kind: 'person',
    id: externalId,
    sex,
    names,
    events: events.map(({ placeName, ...event }) => ({ ...event, placeId: placeName })),
  };
}

export function convertParents(parents: RemoteParent[]): Person[] {
  return parents.map(({ person }) => convertToPerson(person));
}

export function createRemoteSubject(remote: RemotePerson): MatchSubject {
  const placeNames = remote.events.flatMap(({ placeName }) => placeName ?? []);
  return {
    person: convertToPerson(remote),
    placeNames: Object.fromEntries(placeNames.map((name) => [name, name])),
  };
}

export function createMatchSubject({ person, parents, unions }: RemoteMatch): MatchSubject {
  return {
    ...createRemoteSubject(person),
    parents: convertParents(parents),
    partners: unions.map(({ partner }) => convertToPerson(partner)),
  };
}
