import {
  buildFamily,
  buildPerson,
  createTreeOf,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import { expect, it } from 'vitest';

/** The root married in 1922. The root's undated union has a child born in 1882. */
async function listPartnerIds(childRelation) {
  const tree = await createTreeOf([
    buildPerson(ROOT_ID, 'Robert/Root', 'm'),
    buildPerson('child', 'Cora/Root', 'f', { birth: '1882' }),
    buildFamily([ROOT_ID, 'dated'], [], { marriage: '1922' }),
    buildFamily([ROOT_ID, 'undated'], [['child', childRelation]]),
  ]);
  return (await tree.getGraph()).getPartnerFamilies(ROOT_ID).map(({ partner2Id }) => partner2Id);
}

it('orders an undated union by the birth of its first child', async () => {
  expect(await listPartnerIds('birth')).toEqual(['undated', 'dated']);
});

it('does not date a union by a stepchild', async () => {
  expect(await listPartnerIds('step')).toEqual(['dated', 'undated']);
});
