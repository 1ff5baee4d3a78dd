import { describe, expect, it } from 'vitest';
import { createTreeWith } from '../../test/support/edited-trees';
import { parseDate } from '../dates/parse-date';
import { createJob } from '../jobs/job';
import { getRecord } from '../store/tree-reader';
import { deleteWithPointers, describeReferrer, listPlaceEvents } from './record-uses';

const place = { kind: 'place', id: 'whitby', name: 'Whitby' };
const source = { kind: 'source', id: 'register', title: 'Register' };
const media = { kind: 'media', id: 'scan', mediaKind: 'photo' };
const citation = {
  id: '1',
  sourceId: 'register',
  page: 'p. 4',
  media: [{ id: '1', mediaId: 'scan' }],
};
const ana = {
  kind: 'person',
  id: 'ana',
  sex: 'f',
  portraitMediaId: 'scan',
  names: [{ id: '1', given: 'Ana', citations: [citation, { id: '2', sourceId: 'other' }] }],
  events: [
    { id: '1', type: 'residence', placeId: 'whitby' },
    { id: '2', type: 'death', date: parseDate('1980'), placeId: 'whitby', citations: [citation] },
  ],
};
const family = {
  kind: 'family',
  id: 'couple',
  type: 'married',
  partner1Id: 'ana',
  children: [],
  events: [{ id: '1', type: 'marriage', date: parseDate('1925'), placeId: 'whitby' }],
};

async function createTreeWithout(target) {
  const tree = await createTreeWith([place, source, media, ana, family]);
  const { changes } = await deleteWithPointers(tree, target, createJob());
  return { tree, editId: await tree.commitEdit({ label: { textKey: 'test' }, changes }) };
}

describe.each([place, source, media])('deleting a $kind', (target) => {
  it('leaves no pointer to it', async () => {
    const { tree } = await createTreeWithout(target);
    expect(await tree.queries.findReferrers(target.id)).toEqual([]);
  });

  it('is undone in one step', async () => {
    const { tree, editId } = await createTreeWithout(target);
    await tree.undoEdit(editId);
    for (const record of [target, ana, family])
      expect(await getRecord(tree, record.kind, record.id)).toEqual(record);
  });
});

it('keeps the citations of other sources', async () => {
  const { tree } = await createTreeWithout(source);
  expect((await getRecord(tree, 'person', 'ana')).names[0].citations).toEqual([
    { id: '2', sourceId: 'other' },
  ]);
});

it('says where a record cites a source', () => {
  expect(describeReferrer(ana, 'register').uses).toEqual([
    { itemKind: 'name', citation },
    { event: ana.events[1], citation },
  ]);
});

it('lists the events at a place by date, undated ones last', async () => {
  const items = await listPlaceEvents(
    await createTreeWith([place, ana, family]),
    'whitby',
    createJob(),
  );
  expect(items.map(({ uses }) => uses[0].event.type)).toEqual(['marriage', 'death', 'residence']);
});
