import { buildGedcom, exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { commitMerge, createTreeWith, readVisibleRecords } from '@kinbough/test/support/merging';
import { describe, expect, it } from 'vitest';
import { getPreferredEvent } from '../model/event';
import { getChildIds } from '../model/family';
import { formatPersonName } from '../model/names';
import { getRecord, readAllRecords } from '../store/tree-reader';

const john = buildPerson('john', 'John/Smith', 'm', { birth: '1850' });
const copy = buildPerson('merged', 'Jon/Smyth', 'm', { birth: '1851' });
const relatives = ['wife', 'son', 'daughter'].map((id) => buildPerson(id, id, 'u'));

async function mergeJohns(records = [], options = {}, ids = ['john', 'merged']) {
  const tree = await createTreeWith([john, copy, ...relatives, ...records], {
    homePersonId: 'merged',
  });
  await commitMerge(tree, ids, options);
  return tree;
}

describe('merging persons', () => {
  it('prefers the left-hand facts, even though the smaller id survives', async () => {
    const survivor = await getRecord(
      await mergeJohns([], {}, ['merged', 'john']),
      'person',
      'john',
    );
    expect([formatPersonName(survivor), getPreferredEvent(survivor, 'birth').date.y]).toEqual([
      'Jon Smyth',
      1851,
    ]);
  });

  it('prefers a chosen right-hand fact', async () => {
    const tree = await mergeJohns([], { rightKeys: [`event/${copy.events[0].id}`] });
    const survivor = await getRecord(tree, 'person', 'john');
    expect([formatPersonName(survivor), getPreferredEvent(survivor, 'birth').date.y]).toEqual([
      'John Smith',
      1851,
    ]);
  });

  it('moves every pointer', async () => {
    const tree = await mergeJohns([
      buildFamily(['merged', 'wife']),
      buildFamily(['daughter'], ['merged']),
      { kind: 'todo', id: 'todo', title: 'Check', personId: 'merged' },
      { kind: 'report', id: 'report', params: { personId: 'merged' } },
      { kind: 'chart', id: 'chart', rootPersonId: 'merged', layout: { otherPersonId: 'merged' } },
      { kind: 'chart', id: 'nudgedChart', layout: { nudges: { merged: [1, 2] } } },
      {
        kind: 'unread',
        id: 'group',
        tag: '_GROUP',
        unread: [{ tag: '_LIST', children: [{ tag: '_MEMBER', recordId: 'merged' }] }],
      },
      {
        ...buildPerson('godchild', 'Ann', 'f'),
        events: [
          {
            id: '1',
            type: 'baptism',
            participants: [{ id: '1', role: 'godparent', personId: 'merged' }],
          },
        ],
      },
    ]);
    const pointingIds = async (id) =>
      (await readVisibleRecords(tree))
        .filter((record) => JSON.stringify(record).includes(`"${id}"`))
        .map((record) => record.id);
    expect(await pointingIds('merged')).toEqual([]);
    expect(await pointingIds('john')).toHaveLength(10);
  });

  it('exports the unread structures of both, and one change date', async () => {
    const createRecordText = (number) =>
      `0 @I${number}@ INDI | 1 _SHARED x | 1 _OWN ${number} | 1 CHAN | 2 DATE ${number} JAN 2020`;
    const { tree } = await importContent(buildGedcom([1, 2].map(createRecordText).join(' | ')));
    await commitMerge(
      tree,
      (await readAllRecords(tree, 'person')).map(({ id }) => id),
    );
    expect((await exportText(tree)).match(/^1 (_SHARED|_OWN|CHAN)[^\r\n]*/gm).sort()).toEqual([
      '1 CHAN',
      '1 _OWN 1',
      '1 _OWN 2',
      '1 _SHARED x',
    ]);
  });

  it('leaves one link where both were children of one family', async () => {
    const tree = await mergeJohns([buildFamily(['wife'], ['john', 'son', 'merged'])]);
    expect((await readAllRecords(tree, 'family')).map(getChildIds)).toEqual([['john', 'son']]);
  });

  it('folds two families of one couple', async () => {
    const dates = { marriage: '1875' };
    const tree = await mergeJohns([
      buildFamily(['john', 'wife'], ['son'], dates),
      buildFamily(['wife', 'merged'], ['son', 'daughter'], dates),
    ]);
    expect(await readAllRecords(tree, 'family')).toMatchObject([
      {
        partner1Id: 'john',
        partner2Id: 'wife',
        events: [{ type: 'marriage' }],
        children: [{ id: 'son' }, { id: 'daughter' }],
      },
    ]);
  });

  it('keeps each relation with its parent when the partners have swapped slots', async () => {
    const swapped = {
      ...buildFamily(['wife', 'merged']),
      children: [{ id: 'son', childId: 'son', relToP2: 'step' }],
    };
    const [family] = await readAllRecords(
      await mergeJohns([buildFamily(['john', 'wife']), swapped]),
      'family',
    );
    expect(family.children).toEqual([{ id: 'son', childId: 'son', relToP1: 'step' }]);
  });

  it('gives no mother to a child whose mother is unknown', async () => {
    const tree = await mergeJohns([
      buildFamily(['john', 'wife'], ['son']),
      buildFamily(['merged'], ['son', 'daughter']),
    ]);
    expect((await tree.getGraph()).getParents('daughter').map(({ parent }) => parent.id)).toEqual([
      'john',
    ]);
  });

  it('keeps the two families of a remarriage apart', async () => {
    const union = buildFamily(['merged', 'wife']);
    expect(
      await (await mergeJohns([union, { ...union, id: 'remarriage' }])).countRecords('family'),
    ).toBe(2);
  });

  it('restores folded families with one undo', async () => {
    const tree = await createTreeWith([
      john,
      copy,
      ...relatives,
      buildFamily(['john', 'wife'], ['son']),
      buildFamily(['merged', 'wife'], ['daughter']),
    ]);
    const before = await readVisibleRecords(tree);
    await tree.undoEdit(await commitMerge(tree, ['john', 'merged']));
    expect(await readVisibleRecords(tree)).toEqual(before);
  });

  it.each([
    ['ancestor', [buildFamily(['merged'], ['son']), buildFamily(['son'], ['john'])]],
    ['partners', [buildFamily(['john', 'merged'])]],
  ])('is refused with the error "%s"', async (errorName, families) => {
    await expect(mergeJohns(families)).rejects.toMatchObject({
      textKey: `matching:errors.${errorName}`,
    });
  });
});

describe('merging places', () => {
  const coordinates = { lat: 54, lng: -1 };
  const createBirth = (id, placeId) => ({
    id,
    type: 'birth',
    placeId,
    citations: [{ id: '1', sourceText: placeId }],
  });

  async function mergePlaces() {
    const tree = await createTreeWith([
      { kind: 'place', id: 'a', name: 'York' },
      { kind: 'place', id: 'b', name: 'York, England', coordinates },
      {
        ...john,
        events: [createBirth('1', 'leeds'), createBirth('2', 'a'), createBirth('3', 'b')],
        preferredEvents: [{ id: 'birth', eventId: '3' }],
      },
    ]);
    await commitMerge(tree, ['a', 'b'], { kind: 'place', rightKeys: ['name'] });
    return tree;
  }

  it('keeps the other name as an alternative', async () => {
    expect(await readAllRecords(await mergePlaces(), 'place')).toMatchObject([
      { name: 'York, England', altNames: [{ name: 'York' }], coordinates },
    ]);
  });

  it('folds the alternatives that differed only in those places', async () => {
    expect((await getRecord(await mergePlaces(), 'person', 'john')).events).toMatchObject([
      { placeId: 'leeds' },
      { placeId: 'a', citations: [{ sourceText: 'a' }, { sourceText: 'b' }] },
    ]);
  });

  it('keeps a folded event preferred', async () => {
    const person = await getRecord(await mergePlaces(), 'person', 'john');
    expect(getPreferredEvent(person, 'birth').placeId).toBe('a');
  });
});

describe('merging sources', () => {
  async function mergeSources() {
    const citations = [
      ['a', '1'],
      ['b', '1'],
      ['b', '2'],
    ].map(([sourceId, page], index) => ({ id: `${index}`, sourceId, page }));
    const tree = await createTreeWith([
      { kind: 'source', id: 'a', title: 'Register', author: 'Vicar' },
      { kind: 'source', id: 'b', title: 'Register', author: 'Clerk', hiddenFromExport: true },
      { ...john, citations },
    ]);
    await commitMerge(tree, ['a', 'b'], { kind: 'source' });
    return tree;
  }

  it('keeps a differing detail as a note, and the hidden flag', async () => {
    expect(await readAllRecords(await mergeSources(), 'source')).toMatchObject([
      {
        author: 'Vicar',
        hiddenFromExport: true,
        notes: [{ text: 'From a merged record. Author: Clerk' }],
      },
    ]);
  });

  it('leaves one citation of each page', async () => {
    expect((await getRecord(await mergeSources(), 'person', 'john')).citations).toMatchObject([
      { sourceId: 'a', page: '1' },
      { sourceId: 'a', page: '2' },
    ]);
  });
});
