import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { commitMerge, createTreeWith, readVisibleRecords } from '@kinbough/test/support/merging';
import { beforeEach, describe, expect, it } from 'vitest';
import { createLocale } from '../i18n/locale';
import { getRecord } from '../store/tree-reader';
import { loadMergePreview } from './merge-preview';

const IDS = ['b', 'a'];
const family = {
  ...buildFamily(['father']),
  children: [
    { id: 'a', childId: 'a', relToP1: 'birth' },
    { id: 'b', childId: 'b', relToP1: 'adopted' },
  ],
};

describe('merging two children with different relations to one parent', () => {
  let tree;
  const getRelationRow = async () =>
    (await loadMergePreview(tree, 'person', IDS, createLocale())).rows.at(-1);
  const getRelations = async () =>
    (await getRecord(tree, 'family', family.id)).children.map(({ relToP1 }) => relToP1);

  beforeEach(async () => {
    const children = IDS.map((id) => buildPerson(id, 'John/Smith', 'm'));
    tree = await createTreeWith([buildPerson('father', 'Tom/Smith', 'm'), ...children, family]);
  });

  it('offers both relations', async () => {
    expect(await getRelationRow()).toMatchObject({
      label: 'Relation to Tom Smith',
      left: { text: 'Adopted' },
      right: { text: 'Birth' },
      status: 'different',
    });
  });

  it('keeps the left-hand relation by default', async () => {
    await commitMerge(tree, IDS);
    expect(await getRelations()).toEqual(['adopted']);
  });

  it('keeps a chosen right-hand relation', async () => {
    await commitMerge(tree, IDS, { rightKeys: [(await getRelationRow()).key] });
    expect(await getRelations()).toEqual(['birth']);
  });

  it('restores both relations with one undo', async () => {
    const before = await readVisibleRecords(tree);
    await tree.undoEdit(await commitMerge(tree, IDS));
    expect(await readVisibleRecords(tree)).toEqual(before);
  });
});
