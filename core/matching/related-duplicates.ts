import { isAnonymized } from '../model/names';
import type { Tree } from '../store/tree';
import { partitionPairs } from './dismissed-pairs';
import type { DuplicatePair } from './find-duplicates';
import { RELATIVE_KINDS, type RelativeKind } from './match-profile';
import { loadMatchSubjects } from './match-subject';
import { scoreMatch } from './score-match';

export interface RelatedPair extends DuplicatePair {
  relativeKind: RelativeKind;
}

/** The shared relative alone reaches these weights, unless something speaks against the pair. */
const MIN_WEIGHTS: Record<RelativeKind, number> = { parents: 0, partners: 5, children: 6 };

/** Returns the pairs among a person's parents, partners and children that may be one person each. */
export async function findRelatedDuplicates(tree: Tree, personId: string): Promise<RelatedPair[]> {
  const subject = (await loadMatchSubjects(tree, [personId])).get(personId);
  const pairs: RelatedPair[] = [];
  for (const relativeKind of RELATIVE_KINDS) {
    const relativeIds = (subject?.[relativeKind] ?? []).map(({ id }) => id);
    const relatives = [...(await loadMatchSubjects(tree, relativeIds)).values()];
    relatives.forEach((left, index) => {
      for (const right of relatives.slice(index + 1)) {
        if (isAnonymized(left.person) && isAnonymized(right.person)) continue;
        const match = scoreMatch(left, right);
        if (match.weight >= MIN_WEIGHTS[relativeKind])
          pairs.push({ relativeKind, ids: [left.person.id, right.person.id], match });
      }
    });
  }
  return (await partitionPairs(tree, pairs)).open;
}
