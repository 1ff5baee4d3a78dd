import { createMemoryFile } from '@kinbough/core/files/byte-streams';
import { importGedcom } from '@kinbough/core/gedcom/import-gedcom';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { stageGedcom } from '@kinbough/core/merging/import/staged-import';
import { createMergeEdit } from '@kinbough/core/merging/merge-edit';
import { createRecord } from '@kinbough/core/store/changes';
import { getVisibleRecord } from '@kinbough/core/store/record-state';
import { openNodeStore } from '@kinbough/dev/node/node-store';

const { t } = createLocale();

export async function createTreeWith(records, settings = {}) {
  const tree = await (await openNodeStore()).createTree({ name: 'Test', ...settings });
  await tree.commitEdit({ label: { textKey: 'test' }, changes: records.map(createRecord) });
  return tree;
}

/** Commits a merge and returns the id of its edit. */
export async function commitMerge(tree, ids, { kind = 'person', rightKeys = [] } = {}) {
  return tree.commitEdit(
    await createMergeEdit(tree, { kind, ids, rightKeys: new Set(rightKeys) }, t, createJob()),
  );
}

export async function readVisibleRecords(tree) {
  const records = [];
  for await (const states of tree.readStatePages())
    records.push(...states.flatMap((state) => getVisibleRecord(state) ?? []));
  return records;
}

function createImportOptions(store, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { store, file: createMemoryFile('family.ged', bytes), job: createJob() };
}

/** `content` is the text or the bytes of a file. */
export async function importAsTree(store, content) {
  return (await importGedcom(createImportOptions(store, content))).tree;
}

export function stageContent(store, tree, content) {
  return stageGedcom(tree, createImportOptions(store, content));
}
