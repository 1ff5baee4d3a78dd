import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import {
  commitWorkingSet,
  createTreeWith,
  readEditableRecords,
} from '@kinbough/test/support/edited-trees';
import { describe, expect, it } from 'vitest';
import { getRecord, getTreeSettings } from '../store/tree-reader';
import { deletePerson, getDeletionImpact } from './delete-person';
import { WorkingSet } from './working-set';

const baptism = {
  id: '1',
  type: 'baptism',
  participants: [{ id: '1', role: 'witness', personId: 'father' }],
};
const union = buildFamily(['father', 'mother'], ['ana'], { marriage: '1900' });

async function createFamilyTree() {
  const tree = await createTreeWith([
    buildPerson('father', 'Frank/Root', 'm', { birth: '1870' }),
    buildPerson('mother', 'Mary/Miller', 'f'),
    { ...buildPerson('ana', 'Ana/Root', 'f'), events: [baptism] },
    union,
    {
      kind: 'todo',
      id: 'todo',
      title: 'Find the will',
      priority: 'low',
      status: 'open',
      personId: 'father',
    },
  ]);
  const settings = await getTreeSettings(tree);
  await commitWorkingSet(tree, (records) =>
    records.updateRecord(settings, { ...settings, homePersonId: 'father' }),
  );
  return tree;
}

async function createTreeWithout(personId, options?) {
  const tree = await createFamilyTree();
  await commitWorkingSet(tree, (records) => deletePerson(records, personId, options));
  return tree;
}

describe('deletePerson', () => {
  it('reports the events of the person’s unions as orphaned', async () => {
    expect(
      await getDeletionImpact(new WorkingSet(await createFamilyTree()), 'father'),
    ).toMatchObject({
      ownEvents: [{ type: 'birth' }],
      orphanedEvents: [{ type: 'marriage' }],
    });
  });

  it('removes a child’s link and leaves the parents’ events', async () => {
    const tree = await createTreeWithout('ana', { deleteOrphanedEvents: true });
    expect(await getRecord(tree, 'family', union.id)).toEqual({ ...union, children: [] });
  });

  it('keeps orphaned events by default', async () => {
    const tree = await createTreeWithout('father');
    expect(await getRecord(tree, 'family', union.id)).toEqual({ ...union, partner1Id: undefined });
  });

  it('deletes orphaned events on request', async () => {
    const tree = await createTreeWithout('father', { deleteOrphanedEvents: true });
    expect((await getRecord(tree, 'family', union.id)).events).toEqual([]);
  });

  it('leaves no pointer in events, to-dos or settings', async () => {
    const records = await readEditableRecords(await createTreeWithout('father'));
    expect(JSON.stringify(records)).not.toContain('"father"');
    expect(JSON.stringify(records)).toContain('Find the will');
  });

  it('is reverted by one undo', async () => {
    const tree = await createFamilyTree();
    const initialRecords = await readEditableRecords(tree);
    const editId = await commitWorkingSet(tree, (records) =>
      deletePerson(records, 'father', { deleteOrphanedEvents: true }),
    );
    await tree.undoEdit(editId);
    expect(await readEditableRecords(tree)).toEqual(initialRecords);
  });
});
