import { WorkingSet } from '@kinbough/core/editing/working-set';
import { createRecord } from '@kinbough/core/store/changes';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { openNodeStore } from '@kinbough/dev/node/node-store';

const label = { textKey: 'test' };

export async function createTreeWith(records) {
  const store = await openNodeStore();
  const tree = await store.createTree({ name: 'Test' });
  await tree.commitEdit({ label, changes: records.map(createRecord) });
  return tree;
}

/** Runs edit builders on one working set, commits it and returns the edit's id. */
export async function commitWorkingSet(tree, runBuilders) {
  const records = new WorkingSet(tree);
  await runBuilders(records);
  return tree.commitEdit({ label, changes: records.getChanges() });
}

/** Returns every record of the kinds that the person and family editors change. */
export function readEditableRecords(tree) {
  const kinds = ['settings', 'person', 'family', 'place', 'todo'] as const;
  return Promise.all(kinds.map((kind) => readAllRecords(tree, kind)));
}
