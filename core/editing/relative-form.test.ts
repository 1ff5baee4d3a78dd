import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { commitWorkingSet, createTreeWith } from '@kinbough/test/support/edited-trees';
import { describe, expect, it } from 'vitest';
import { readAllRecords } from '../store/tree-reader';
import { applyRelative, createRelativeValues, getDefaultRelativeKind } from './relative-form';

describe('a family that points to a deleted partner', () => {
  const family = {
    ...buildFamily(['deleted', 'mother']),
    children: [{ id: 'ana', childId: 'ana', relToP1: 'adopted' }],
  };

  async function getFamiliesAfterLinking(personId, kind) {
    const tree = await createTreeWith([
      buildPerson('father', 'Frank/Root', 'm'),
      buildPerson('mother', 'Mary/Miller', 'f'),
      buildPerson('ana', 'Ana/Root', 'f'),
      family,
    ]);
    const values = {
      ...createRelativeValues(tree.ids, kind),
      isExisting: true,
      existingId: 'father',
      familyId: family.id,
    };
    await commitWorkingSet(tree, (records) => applyRelative(records, personId, values));
    return readAllRecords(tree, 'family');
  }

  it.each([
    ['parent', 'ana'],
    ['partner', 'mother'],
  ])('gives that slot to a new %s', async (kind, personId) => {
    expect(await getFamiliesAfterLinking(personId, kind)).toMatchObject([
      { id: family.id, partner1Id: 'father', partner2Id: 'mother' },
    ]);
  });

  it('drops the child’s relation to the deleted partner', async () => {
    const [{ children }] = await getFamiliesAfterLinking('ana', 'parent');
    expect(children[0].relToP1).toBeUndefined();
  });
});

it.each([
  ['parent', ['father']],
  ['child', ['father', 'mother']],
])('suggests adding a %s to a child of %j', async (expectedKind, parentIds) => {
  const persons = ['ana', ...parentIds].map((id) => buildPerson(id, `${id}/Root`, 'u'));
  const tree = await createTreeWith([...persons, buildFamily(parentIds, ['ana'])]);
  expect(await getDefaultRelativeKind(tree, 'ana')).toBe(expectedKind);
});
