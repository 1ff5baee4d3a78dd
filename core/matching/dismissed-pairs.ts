import { createRecord, deleteRecord, type RecordChange } from '../store/changes';
import { readAllRecords, type TreeReader } from '../store/tree-reader';
import type { DuplicatePair, IdPair } from './find-duplicates';

const ID_PREFIX = 'duplicate:';

function getDismissalId(ids: IdPair): string {
  return ID_PREFIX + [...ids].sort().join(':');
}

/** Remembers that two records are not the same. */
export function dismissPair(ids: IdPair): RecordChange {
  return createRecord({ kind: 'dismissal', id: getDismissalId(ids), topic: 'duplicate' });
}

export function reopenPair(ids: IdPair): RecordChange {
  return deleteRecord({ kind: 'dismissal', id: getDismissalId(ids) });
}

/** Splits `pairs` into those that await a verdict and those that the user marked as different. */
export async function partitionPairs<Pair extends DuplicatePair>(
  reader: TreeReader,
  pairs: Pair[],
): Promise<{ open: Pair[]; dismissed: Pair[] }> {
  const dismissals = await reader.getRecords(
    'dismissal',
    pairs.map(({ ids }) => getDismissalId(ids)),
  );
  return {
    open: pairs.filter(({ ids }) => !dismissals.has(getDismissalId(ids))),
    dismissed: pairs.filter(({ ids }) => dismissals.has(getDismissalId(ids))),
  };
}

/** Whoever was judged different from a merged record also differs from its survivor. */
export async function inheritDismissals(
  reader: TreeReader,
  mergedId: string,
  survivorId: string,
): Promise<RecordChange[]> {
  return (await readAllRecords(reader, 'dismissal'))
    .filter(({ topic }) => topic === 'duplicate')
    .map(({ id }) => id.slice(ID_PREFIX.length).split(':'))
    .filter((ids) => ids.includes(mergedId) && !ids.includes(survivorId))
    .map(([firstId, secondId]) =>
      dismissPair([survivorId, firstId === mergedId ? secondId : firstId]),
    );
}
