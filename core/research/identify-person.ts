import maxBy from 'lodash/maxBy';
import { findMatches } from '../matching/find-matches';
import { LIKELY_MATCH_SCORE, POSSIBLE_MATCH_SCORE, type Match } from '../matching/match';
import type { MatchSubject } from '../matching/match-subject';
import type { NameLookup } from '../matching/name-snapshot';
import { scoreMatch } from '../matching/score-match';
import type { Person } from '../model/person';
import { getExternalLink } from './external-links';
import type { RecordsImporter } from './records-importer';
import type { RecordsProvider, RemotePerson } from './remote-records';
import { createRemoteSubject } from './remote-subject';

export type Relatives = Pick<MatchSubject, 'parents' | 'partners' | 'children'>;

/** Holding the same position in a family is evidence in itself, so only a contradiction rules a candidate out. */
function isCompatible({ score, reasons }: Match): boolean {
  return score >= POSSIBLE_MATCH_SCORE || reasons.every(({ weight }) => weight >= 0);
}

/** Returns the one of `candidates` who is `remote`, whose id is an external id. All have `sharedRelatives`. */
export function identifyRelative(
  provider: RecordsProvider,
  remote: MatchSubject,
  candidates: MatchSubject[],
  sharedRelatives: Relatives,
): Person | undefined {
  const linkedCandidate = candidates.find(
    ({ person }) => getExternalLink(person, provider)?.externalId === remote.person.id,
  );
  if (linkedCandidate) return linkedCandidate.person;
  const remoteSubject = { ...remote, ...sharedRelatives };
  const matches = candidates.map((candidate) => ({
    ...scoreMatch({ ...candidate, ...sharedRelatives }, remoteSubject),
    person: candidate.person,
  }));
  return maxBy(matches.filter(isCompatible), 'weight')?.person;
}

/** Searches the whole tree for `remote`: first by link, then for a likely match that has no other link. */
export async function findStoredPerson(
  importer: RecordsImporter,
  remote: RemotePerson,
  relatives: Relatives,
  nameLookup?: NameLookup,
): Promise<Person | undefined> {
  const linkedPerson = await importer.findLinkedPerson(remote.externalId);
  if (linkedPerson) return linkedPerson;
  const candidate = { ...createRemoteSubject(remote), ...relatives };
  const matches = await findMatches(importer.tree, candidate, {
    minScore: LIKELY_MATCH_SCORE,
    nameLookup,
  });
  for (const { subject } of matches) {
    const person = await importer.records.requireRecord('person', subject.person.id);
    if (!getExternalLink(person, importer.provider)) return person;
  }
  return undefined;
}
