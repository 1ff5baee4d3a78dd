import partition from 'lodash/partition';
import {
  createMatch,
  LIKELY_MATCH_SCORE,
  type Match,
  type MatchReason,
} from '../../matching/match';
import { RELATIVE_KINDS } from '../../matching/match-profile';
import { getKnownFactShare, type IndexedPerson } from './person-index';

export interface ScoredPair {
  existing: IndexedPerson;
  incoming: IndexedPerson;
  match: Match;
}

function isAboutRelatives({ topic }: MatchReason): boolean {
  return topic === 'parents' || topic === 'partner' || topic === 'children';
}

/** The profiles of paired relatives carry the id of the tree's person. */
function listRelativeIds({ incoming }: ScoredPair): string[] {
  return RELATIVE_KINDS.flatMap((kind) => incoming.profile[kind].map(({ id }) => id));
}

/** Tells whether the file says nothing new about the person, and nothing against the match. */
function isConsistent({ existing, incoming, match }: ScoredPair): boolean {
  const haveOtherRelatives = match.reasons.some(
    (reason) => isAboutRelatives(reason) && reason.outcome === 'different',
  );
  return match.weight >= 0 && !haveOtherRelatives && getKnownFactShare(existing, incoming) === 1;
}

function isLikelyAlone({ match }: ScoredPair): boolean {
  return (
    createMatch(match.reasons.filter((reason) => !isAboutRelatives(reason))).score >=
    LIKELY_MATCH_SCORE
  );
}

/** Returns `startPairs` and those of `pairs` that a chain of relatives within `pairs` connects to them. */
function collectConnectedPairs(startPairs: ScoredPair[], pairs: ScoredPair[]): Set<ScoredPair> {
  const pairsById = new Map(pairs.map((pair) => [pair.existing.id, pair]));
  const connectedPairs = new Set(startPairs);
  for (const pair of connectedPairs) {
    for (const relative of listRelativeIds(pair).flatMap((id) => pairsById.get(id) ?? []))
      connectedPairs.add(relative);
  }
  return connectedPairs;
}

/**
 * Returns the pairs that need no review. A pair that rests on its relatives alone, such as a wife known
 * only as Mary, needs one when they do. `copyIds` are the tree's persons whom the file repeats unchanged.
 */
export function findExactPairs(pairs: ScoredPair[], copyIds: ReadonlySet<string>): Set<ScoredPair> {
  const [consistentPairs, doubtfulPairs] = partition(pairs, isConsistent);
  const sharesRelative = ({ match }: ScoredPair): boolean =>
    match.reasons.some((reason) => isAboutRelatives(reason) && reason.outcome === 'same');
  const certainPairs = collectConnectedPairs(
    consistentPairs.filter(
      (pair) =>
        isLikelyAlone(pair) ||
        (sharesRelative(pair) && listRelativeIds(pair).some((id) => copyIds.has(id))),
    ),
    consistentPairs.filter(sharesRelative),
  );
  const weakPairs = consistentPairs.filter((pair) => !certainPairs.has(pair));
  const dependentPairs = collectConnectedPairs(doubtfulPairs, weakPairs);
  const unambiguousPairs = weakPairs.filter(
    (pair) =>
      !dependentPairs.has(pair) && (sharesRelative(pair) || listRelativeIds(pair).length === 0),
  );
  return new Set([...certainPairs, ...unambiguousPairs]);
}
