import { commitMerge, createTreeWith, readVisibleRecords } from '@kinbough/test/support/merging';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getRecord } from '../store/tree-reader';

const COLLECTIONS = ['names', 'events', 'citations', 'notes'];

const pickOptional = (...values) => fc.constantFrom(undefined, ...values);
const listItems = (fields, maxLength) =>
  fc
    .array(fc.record(fields, { noNullPrototype: true }), { maxLength })
    .map((items) => items.map((item, index) => ({ ...item, id: `${index + 1}` })));

const hiddenFromExport = pickOptional(undefined, true);
const notes = listItems({ text: fc.constantFrom('Checked', 'Doubtful'), hiddenFromExport }, 2);
const citations = listItems(
  {
    sourceId: fc.constantFrom('register', 'census'),
    page: pickOptional('p. 1'),
    quality: pickOptional(0, 3),
    notes,
    hiddenFromExport,
  },
  2,
);
const annotations = { citations, notes, hiddenFromExport };
const personFields = fc.record({
  ...annotations,
  kind: fc.constant('person'),
  sex: fc.constant('f'),
  names: listItems(
    {
      ...annotations,
      given: fc.constantFrom('Ann', 'Anne'),
      surname: pickOptional('Hart'),
      type: pickOptional('birth', 'married'),
    },
    2,
  ),
  events: listItems(
    {
      ...annotations,
      type: fc.constantFrom('birth', 'occupation'),
      date: pickOptional(...[1850, 1851].map((y) => ({ qualifier: 'exact', y, raw: `${y}` }))),
      placeId: pickOptional('york', 'leeds'),
      description: pickOptional('Weaver'),
    },
    4,
  ),
});

/** Tells whether `whole` has every value of `part`, and an item that covers each of its items. */
function coversEntry(whole, part) {
  return Object.entries(part).every(([name, value]) => {
    if (name === 'id' || value === undefined) return true;
    if (COLLECTIONS.includes(name))
      return value.every((item) => whole[name]?.some((other) => coversEntry(other, item)));
    return JSON.stringify(whole[name]) === JSON.stringify(value);
  });
}

function assertForPairs(check) {
  const property = fc.asyncProperty(personFields, personFields, (a, b) =>
    check({ ...a, id: 'a' }, { ...b, id: 'b' }),
  );
  return fc.assert(property, { numRuns: 40 });
}

it('merging keeps every fact, with its own citations, notes and hidden flags', () =>
  assertForPairs(async (a, b) => {
    const tree = await createTreeWith([a, b]);
    await commitMerge(tree, ['b', 'a']);
    const survivor = await getRecord(tree, 'person', 'a');
    expect([coversEntry(survivor, a), coversEntry(survivor, b)]).toEqual([true, true]);
  }));

it('merging two identical persons doubles nothing', () =>
  assertForPairs(async (a) => {
    const tree = await createTreeWith([a, { ...a, id: 'b' }]);
    const before = await getRecord(tree, 'person', 'a');
    await commitMerge(tree, ['a', 'b']);
    const survivor = await getRecord(tree, 'person', 'a');
    for (const name of COLLECTIONS) expect(survivor[name]).toEqual(before[name]);
  }));

it('merging a second copy of a merged person doubles nothing', () =>
  assertForPairs(async (a, b) => {
    const tree = await createTreeWith([a, b, { ...b, id: 'c' }]);
    await commitMerge(tree, ['a', 'b']);
    const before = await getRecord(tree, 'person', 'a');
    await commitMerge(tree, ['a', 'c']);
    const survivor = await getRecord(tree, 'person', 'a');
    for (const name of COLLECTIONS) expect(survivor[name]).toEqual(before[name]);
  }));

it('one undo restores both persons', () =>
  assertForPairs(async (a, b) => {
    const tree = await createTreeWith([a, b], { homePersonId: 'b' });
    const before = await readVisibleRecords(tree);
    await tree.undoEdit(await commitMerge(tree, ['a', 'b']));
    expect(await readVisibleRecords(tree)).toEqual(before);
  }));
