import type { RecordKind, RecordOfKind } from '../model/record';
import type { Tree } from '../store/tree';
import type { FilterContext } from './filter-context';
import { filterRecord } from './filter-record';

/** Filters `records`, fresh copies from `tree`, and keeps their order. */
export function filterRecords<Kind extends RecordKind>(
  tree: Tree,
  kind: Kind,
  records: RecordOfKind<Kind>[],
  context: FilterContext,
): Promise<RecordOfKind<Kind>[]> {
  let isFirstRun = true;
  // Filtering modifies the records, so a repeated run needs new copies.
  async function loadRecords(): Promise<RecordOfKind<Kind>[]> {
    if (isFirstRun) return records;
    const copies = await tree.getRecords(
      kind,
      records.map(({ id }) => id),
    );
    return records.map(({ id }) => copies.get(id)).filter((copy) => copy !== undefined);
  }
  return context.blanker.runWithNamesakes(loadRecords, (copies) => {
    isFirstRun = false;
    return copies
      .map((record) => filterRecord(record, context))
      .filter((record): record is RecordOfKind<Kind> => record !== undefined);
  });
}
