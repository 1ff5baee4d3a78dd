import { createMemoryFile } from '@kinbough/core/files/byte-streams';
import { importGedcom } from '@kinbough/core/gedcom/import-gedcom';
import { createJob } from '@kinbough/core/jobs/job';
import { updateRecord } from '@kinbough/core/store/changes';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';

export function importPersons(store, personCount = 2500) {
  const file = createMemoryFile('family.ged', Buffer.from(generateGedcom(personCount, 1)));
  return importGedcom({ store, file, job: createJob() });
}

async function saveLongNotes(store) {
  const [{ id }] = await store.listTrees();
  const tree = store.getTree(id);
  const notes = [{ id: '1', text: 'A long life. '.repeat(10_000) }];
  const persons = await readAllRecords(tree, 'person');
  await tree.commitEdit({
    label: { textKey: 'store:undone' },
    changes: persons.map((person) => updateRecord(person, { ...person, notes })),
  });
}

/** Writes of several megabytes each. */
export const WRITES = { import: importPersons, save: saveLongNotes };
