import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { commitWorkingSet, createTreeWith } from '@kinbough/test/support/edited-trees';
import { describe, expect, it } from 'vitest';
import { getMemberIds } from '../model/family';
import { getRecord } from '../store/tree-reader';
import { buildFamilyEdit, loadFamilyEditorValues } from './family-edit';
import { removeMember } from './family-members';
import { linkParentAndChild } from './link-relatives';
import { moveItem } from './move-item';
import { createPersonValues } from './person-form';
import { stampChildOrder } from './reorder-children';

const persons = ['father', 'mother', 'a', 'b', 'c'].map((id) => buildPerson(id, `${id}/Root`, 'u'));

async function openForm(family) {
  const tree = await createTreeWith([...persons, family]);
  const initialValues = await loadFamilyEditorValues(tree, family.id);
  const buildEdit = (changes) =>
    buildFamilyEdit({ ...initialValues, ...changes }, initialValues, tree);
  return { tree, family: initialValues.family, buildEdit };
}

describe('buildFamilyEdit', () => {
  it('writes nothing for an untouched form', async () => {
    const { buildEdit } = await openForm(buildFamily(['father', 'mother'], ['a']));
    expect((await buildEdit({})).changes).toEqual([]);
  });

  it('keeps an untouched family that has one member', async () => {
    const { buildEdit } = await openForm(buildFamily(['father']));
    expect((await buildEdit({})).changes).toEqual([]);
  });

  it('stamps every sibling in a reorder, even one that kept its position', async () => {
    const { tree, family, buildEdit } = await openForm(buildFamily(['father'], ['a', 'b', 'c']));
    const children = stampChildOrder(moveItem(family.children, 2, 1));
    const editId = await tree.commitEdit(await buildEdit({ family: { ...family, children } }));
    const [{ payload }] = (await tree.history.getEdit(editId)).entries;
    expect(payload).toEqual({
      'children/a/order': 3,
      'children/c/order': 4,
      'children/b/order': 5,
    });
  });

  it('does not create a new person who was removed again', async () => {
    const { tree, buildEdit } = await openForm(buildFamily(['father'], ['a']));
    expect((await buildEdit({ newPersons: [createPersonValues(tree.ids, 'f')] })).changes).toEqual(
      [],
    );
  });

  it('refuses a child as a partner', async () => {
    const { family, buildEdit } = await openForm(buildFamily(['father'], ['a']));
    await expect(buildEdit({ family: { ...family, partner2Id: 'a' } })).rejects.toMatchObject({
      textKey: 'editing:errors.ownParent',
    });
  });

  it('keeps a child that someone else added while the form was open', async () => {
    const { tree, family, buildEdit } = await openForm(buildFamily(['father', 'mother']));
    await commitWorkingSet(tree, (records) =>
      linkParentAndChild(records, { parentId: 'mother', childId: 'a', familyId: family.id }),
    );
    await tree.commitEdit(await buildEdit({ family: removeMember(family, 'father') }));
    expect(getMemberIds(await getRecord(tree, 'family', family.id))).toEqual(['mother', 'a']);
  });
});
