import type { Locale } from '../i18n/locale';
import { comparePersons } from '../matching/compare-persons';
import { partitionPairs } from '../matching/dismissed-pairs';
import type { FactRow } from '../matching/fact-row';
import type { IdPair, MergeableKind } from '../matching/find-duplicates';
import type { Match } from '../matching/match';
import { loadMatchSubjects } from '../matching/match-subject';
import { scoreMatch } from '../matching/score-match';
import type { Tree } from '../store/tree';
import { compareChildRelations } from './child-relations';
import { getMergeableName, type MergeableRecord } from './merge-edit';
import { findMergeObstacle } from './merge-persons';
import { compareSharedRecords } from './shared-records';

/** What the user sees of two records before merging them. */
export interface MergePreview {
  kind: MergeableKind;
  ids: IdPair;
  names: string[];
  rows: FactRow[];
  match?: Match;
  /** The text key of the reason why the two cannot be merged. */
  obstacleKey?: string;
  isDismissed: boolean;
  isHidden: boolean;
}

async function compareRecords(
  tree: Tree,
  left: MergeableRecord,
  right: MergeableRecord,
  locale: Locale,
): Promise<Pick<MergePreview, 'rows' | 'match' | 'obstacleKey'>> {
  if (left.kind !== 'person' && right.kind !== 'person')
    return { rows: compareSharedRecords(left, right, locale.t) };
  const [leftSubject, rightSubject] = (await loadMatchSubjects(tree, [left.id, right.id])).values();
  return {
    rows: [
      ...comparePersons(leftSubject, rightSubject, locale),
      ...(await compareChildRelations(tree, [left.id, right.id], locale.t)),
    ],
    match: scoreMatch(leftSubject, rightSubject),
    obstacleKey: await findMergeObstacle(tree, left.id, right.id),
  };
}

/** Returns null unless `ids` name two existing records. */
export async function loadMergePreview(
  tree: Tree,
  kind: MergeableKind,
  ids: IdPair,
  locale: Locale,
): Promise<MergePreview | null> {
  const records = await tree.getRecords(kind, ids);
  const [left, right] = ids.map((id) => records.get(id));
  if (!left || !right || left === right) return null;
  return {
    kind,
    ids,
    names: [left, right].map((record) => getMergeableName(record, locale.t)),
    isDismissed: (await partitionPairs(tree, [{ ids }])).dismissed.length > 0,
    isHidden: Boolean(left.hiddenFromExport || right.hiddenFromExport),
    ...(await compareRecords(tree, left, right, locale)),
  };
}
