import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { commitWorkingSet, createTreeWith } from '@kinbough/test/support/edited-trees';
import { describe, expect, it } from 'vitest';
import { readAllRecords } from '../store/tree-reader';
import { unlinkPerson } from './family-members';
import { linkParentAndChild, linkPartners, linkSiblings } from './link-relatives';

const persons = [
  buildPerson('father', 'Frank/Root', 'm'),
  buildPerson('mother', 'Mary/Miller', 'f'),
  buildPerson('ana', 'Ana/Root', 'f'),
  buildPerson('ben', 'Ben/Root', 'm'),
  buildPerson('elder', 'Eli/Root', 'm', { birth: '1900' }),
  buildPerson('younger', 'Yann/Root', 'm', { birth: '1905' }),
];

async function getFamiliesAfter(families, runBuilders) {
  const tree = await createTreeWith([...persons, ...families]);
  await commitWorkingSet(tree, runBuilders);
  return readAllRecords(tree, 'family');
}

async function getBirthOrderAfterAdding(childIds) {
  const tree = await createTreeWith(persons);
  for (const childId of childIds) {
    await commitWorkingSet(tree, (records) =>
      linkParentAndChild(records, { parentId: 'father', childId }),
    );
  }
  const graph = await tree.getGraph();
  return graph.getChildren(graph.getPartnerFamilies('father')[0]).map(({ childId }) => childId);
}

describe('linkParentAndChild', () => {
  it('puts two parents of one edit into one family, each in the slot of their sex', async () => {
    const families = await getFamiliesAfter([], async (records) => {
      await linkParentAndChild(records, { parentId: 'mother', childId: 'ana' });
      await linkParentAndChild(records, { parentId: 'father', childId: 'ana' });
    });
    expect(families).toMatchObject([
      { partner1Id: 'father', partner2Id: 'mother', children: [{ childId: 'ana' }] },
    ]);
  });

  it('does not assume that the parent’s partner is the other parent', async () => {
    const union = buildFamily(['father', 'mother']);
    const families = await getFamiliesAfter([union], (records) =>
      linkParentAndChild(records, { parentId: 'father', childId: 'ana' }),
    );
    expect(families).toHaveLength(2);
    expect(families).toContainEqual(union);
  });

  it('makes a stepfather the stepfather of the siblings too', async () => {
    const [family] = await getFamiliesAfter(
      [buildFamily([undefined, 'mother'], ['ana', 'ben'])],
      (records) =>
        linkParentAndChild(records, { parentId: 'father', childId: 'ana', relation: 'step' }),
    );
    expect(family.children.map(({ relToP1, relToP2 }) => [relToP1, relToP2])).toEqual([
      ['step', undefined],
      ['step', undefined],
    ]);
  });

  it('moves a child with its link details into the parents’ existing union', async () => {
    const link = {
      id: 'ana',
      childId: 'ana',
      relToP2: 'adopted',
      notes: [{ id: '1', text: 'Court file' }],
    };
    const singleParentFamily = { ...buildFamily([undefined, 'mother']), children: [link] };
    const families = await getFamiliesAfter(
      [singleParentFamily, buildFamily(['father', 'mother'])],
      (records) => linkParentAndChild(records, { parentId: 'father', childId: 'ana' }),
    );
    expect(families).toMatchObject([{ id: 'family-father-mother', children: [link] }]);
  });

  it('keeps undated children in the order of entry', async () => {
    expect(await getBirthOrderAfterAdding(['ben', 'younger', 'ana'])).toEqual([
      'ben',
      'younger',
      'ana',
    ]);
  });

  it('positions a dated child by its birth date', async () => {
    expect(await getBirthOrderAfterAdding(['younger', 'elder'])).toEqual(['elder', 'younger']);
  });

  it('refuses to make someone their own parent', async () => {
    await expect(
      getFamiliesAfter([], (records) =>
        linkParentAndChild(records, { parentId: 'ana', childId: 'ana' }),
      ),
    ).rejects.toMatchObject({ textKey: 'editing:errors.ownParent' });
  });

  it('refuses to make someone their own ancestor, and names the line of descent', async () => {
    const lineage = [buildFamily(['father'], ['ben']), buildFamily(['ben'], ['ana'])];
    await expect(
      getFamiliesAfter(lineage, (records) =>
        linkParentAndChild(records, { parentId: 'ana', childId: 'father' }),
      ),
    ).rejects.toMatchObject({
      textKey: 'editing:errors.ownAncestor',
      params: { line: 'Frank Root → Ben Root → Ana Root' },
    });
  });

  it('links below a cycle that the tree already has', async () => {
    const cycle = [buildFamily(['father'], ['ben']), buildFamily(['ben'], ['father'])];
    const families = await getFamiliesAfter(
      [...cycle, buildFamily(['elder'], ['ana'])],
      (records) => linkParentAndChild(records, { parentId: 'ben', childId: 'elder' }),
    );
    expect(families[0]).toMatchObject({
      partner1Id: 'ben',
      children: [{ childId: 'father' }, { childId: 'elder' }],
    });
  });
});

describe('linkPartners', () => {
  it('links two persons of the same sex', async () => {
    const families = await getFamiliesAfter([], (records) =>
      linkPartners(records, { personId: 'mother', partnerId: 'ana', type: 'married' }),
    );
    expect(families).toMatchObject([{ partner1Id: 'ana', partner2Id: 'mother', type: 'married' }]);
  });

  it('reuses the union that the two already have', async () => {
    const union = buildFamily(['father', 'mother']);
    const families = await getFamiliesAfter([union], (records) =>
      linkPartners(records, { personId: 'mother', partnerId: 'father' }),
    );
    expect(families).toEqual([union]);
  });

  it('refuses a third partner', async () => {
    const union = buildFamily(['father', 'mother']);
    await expect(
      getFamiliesAfter([union], (records) =>
        linkPartners(records, { personId: 'father', partnerId: 'ana', familyId: union.id }),
      ),
    ).rejects.toMatchObject({ textKey: 'editing:errors.familyFull' });
  });
});

describe('linkSiblings', () => {
  it('links siblings whose parents are unknown', async () => {
    const families = await getFamiliesAfter([], (records) =>
      linkSiblings(records, { personId: 'ben', siblingId: 'ana' }),
    );
    expect(families).toMatchObject([{ children: [{ childId: 'ben' }, { childId: 'ana' }] }]);
  });

  it('refuses a parent as a sibling', async () => {
    await expect(
      getFamiliesAfter([buildFamily(['father'], ['ben'])], (records) =>
        linkSiblings(records, { personId: 'ben', siblingId: 'father' }),
      ),
    ).rejects.toMatchObject({ textKey: 'editing:errors.ownParent' });
  });
});

describe('unlinkPerson', () => {
  it('clears the children’s relation to a removed partner', async () => {
    const union = buildFamily(['father', 'mother'], [['ana', 'adopted']]);
    const [family] = await getFamiliesAfter([union], (records) =>
      unlinkPerson(records, union.id, 'father'),
    );
    expect(family.partner1Id).toBeUndefined();
    expect(family.children).toEqual([{ id: 'ana', childId: 'ana', order: 0, relToP2: 'adopted' }]);
  });

  it('deletes a family that no longer links anyone', async () => {
    const union = buildFamily(['father', 'mother']);
    expect(
      await getFamiliesAfter([union], (records) => unlinkPerson(records, union.id, 'father')),
    ).toEqual([]);
  });
});
