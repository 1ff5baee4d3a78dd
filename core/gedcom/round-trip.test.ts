import { createCompleteTree } from '@kinbough/dev/node/complete-tree';
import { exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { UserError } from '../i18n/user-error';
import { FACT_TYPES, PERSON_EVENT_TYPES } from '../model/event';
import { CHILD_RELATIONS, FAMILY_TYPES } from '../model/family';
import { NAME_TYPES, SEXES } from '../model/person';
import { readAllRecords } from '../store/tree-reader';

const RUN_COUNT = 60;
const KINDS = ['settings', 'person', 'family', 'place', 'source', 'media', 'todo'];
/** Identifiers, and what only records how a file spelled the data. */
const IGNORED_KEYS = new Set(['id', 'importedId', 'gedcomHints']);

/** Returns the tree's records by label, with each pointer replaced by a label of its target. */
async function describeTree(tree) {
  const records = (await Promise.all(KINDS.map((kind) => readAllRecords(tree, kind)))).flat();
  const getLabel = (record) =>
    `${record.kind} ${record.names?.[0].given ?? record.name ?? record.title ?? record.originalPath ?? record.type} ${record.coordinates?.lat ?? ''}`;
  const labels = new Map(records.map((record) => [record.id, getLabel(record)]));
  function replaceValue(key, value) {
    if (IGNORED_KEYS.has(key) || (key === 'raw' && this.y !== undefined)) return undefined;
    if (key === 'unread' && value.every(({ basis }) => basis)) return undefined;
    return key.endsWith('Id') ? (labels.get(value) ?? value) : value;
  }
  return Object.fromEntries(
    records.map((record) => [getLabel(record), JSON.parse(JSON.stringify(record, replaceValue))]),
  );
}

const exportAll = (tree) => exportText(tree, { includeHidden: true });
const reimportTree = async (tree) => (await importContent(await exportAll(tree))).tree;

const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const withIds = (arbitrary) =>
  fc
    .array(arbitrary, { minLength: 1, maxLength: 3 })
    .map((items) => items.map((item, index) => ({ ...item, id: String(index + 1) })));
const textOf = (units, maxLength) =>
  fc
    .string({ unit: fc.constantFrom(...units), maxLength, size: 'max' })
    .map((text) => text.trim())
    .filter(Boolean);

const word = textOf(['a', 'Ł', '李', '😀', '@', '/', '-'], 8);
const prose = textOf(
  ['word', ' ', '  ', '\n', '@', '@I1@', '😀', 'é', '0 TRLR', 'x'.repeat(90)],
  25,
);
const annotations = {
  hiddenFromExport: makeOptional(fc.constant(true)),
  notes: makeOptional(withIds(fc.record({ text: prose }))),
  citations: makeOptional(
    withIds(
      fc.record({
        sourceId: fc.constant('source'),
        page: makeOptional(word),
        quality: makeOptional(fc.nat(3)),
        transcription: makeOptional(prose),
      }),
    ),
  ),
};
const date = fc.record({
  qualifier: fc.constantFrom(
    'exact',
    'about',
    'calculated',
    'estimated',
    'before',
    'after',
    'from',
    'to',
  ),
  y: fc.integer({ min: 1, max: 2100 }),
  m: makeOptional(fc.integer({ min: 1, max: 12 })),
  calendar: fc.constantFrom(undefined, 'julian', 'hebrew', 'french'),
  raw: fc.constant('as typed'),
});
const event = fc.record({
  type: fc.constantFrom(...PERSON_EVENT_TYPES, ...FACT_TYPES, 'custom'),
  customLabel: makeOptional(word),
  date: makeOptional(date),
  description: makeOptional(prose),
  cause: makeOptional(word),
  ...annotations,
});
const name = fc.record({
  type: makeOptional(fc.constantFrom(...NAME_TYPES)),
  prefix: makeOptional(word),
  given: word,
  nickname: makeOptional(word),
  surnamePrefix: makeOptional(word),
  surname: makeOptional(word),
  suffix: makeOptional(word),
  ...annotations,
});
const relation = makeOptional(fc.constantFrom(...CHILD_RELATIONS));
const treeRecords = fc
  .record({
    person: fc.record({
      sex: fc.constantFrom(...SEXES),
      living: makeOptional(fc.boolean()),
      names: withIds(name),
      events: withIds(event),
      ...annotations,
    }),
    link: fc.record({ relToP1: relation, relToP2: relation, ...annotations }),
    type: fc.constantFrom(...FAMILY_TYPES),
  })
  .map(({ person, link, type }) => [
    { kind: 'settings', id: 'settings', name: 'Tree', homePersonId: 'child' },
    { kind: 'source', id: 'source', title: 'Register' },
    { kind: 'person', id: 'child', ...person },
    {
      kind: 'family',
      id: 'family',
      type,
      events: [],
      children: [{ id: 'child', childId: 'child', order: 0, ...link }],
    },
  ]);

async function buildTree(records) {
  return (await openNodeStore()).buildTree({ textKey: 'test' }, (writer) =>
    writer.writeRecords(records),
  );
}

it('brings back every kind of data that the app holds', async () => {
  const tree = await createCompleteTree();
  expect(await describeTree(await reimportTree(tree))).toEqual(await describeTree(tree));
});

it('brings back arbitrary names, events, notes and child links', async () => {
  await fc.assert(
    fc.asyncProperty(treeRecords, async (records) => {
      const tree = await buildTree(records);
      expect(await describeTree(await reimportTree(tree))).toEqual(await describeTree(tree));
    }),
    { numRuns: RUN_COUNT },
  );
});

it('writes only well-formed lines of at most 255 bytes', async () => {
  await fc.assert(
    fc.asyncProperty(treeRecords, async (records) => {
      const lines = (await exportAll(await buildTree(records))).trimEnd().split('\n');
      expect(
        lines.filter(
          (line) => Buffer.byteLength(line) >= 255 || !/^\d+ (@\w+@ )?[A-Z_]+( .+)?$/.test(line),
        ),
      ).toEqual([]);
    }),
    { numRuns: RUN_COUNT },
  );
});

const completeFile = await exportAll(await createCompleteTree());

it('imports or refuses a file with overwritten bytes, and never crashes', async () => {
  const mutations = fc.array(fc.tuple(fc.nat(completeFile.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(
      mutations,
      fc.constantFrom(undefined, 'windows-1252'),
      async (byteChanges, encoding) => {
        const bytes = Buffer.from(completeFile);
        for (const [index, byte] of byteChanges) bytes[index] = byte;
        const outcome = await importContent(bytes, encoding).then(
          ({ tree }) => exportAll(tree),
          (error) => error,
        );
        expect(outcome).toSatisfy(
          (result) => result instanceof UserError || result.endsWith?.('0 TRLR\n'),
        );
      },
    ),
    { numRuns: RUN_COUNT },
  );
});

it('keeps every person of a file with displaced lines, and exports no dangling pointer', async () => {
  const lines = completeFile.split('\n');
  const lineIndex = fc.noBias(fc.integer({ min: 1, max: lines.length - 1 }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(lineIndex, lineIndex), { maxLength: 80, size: 'max' }),
      async (copies) => {
        const mutatedLines = [...lines];
        for (const [sourceIndex, targetIndex] of copies)
          mutatedLines[targetIndex] = lines[sourceIndex];
        const { tree } = await importContent(mutatedLines.join('\n'));
        const { receipt } = await importContent(await exportAll(tree));
        expect(receipt.counts.persons).toBe(
          mutatedLines.filter((line) => line.endsWith('@ INDI')).length,
        );
        expect(receipt.problems.filter(({ kind }) => kind === 'danglingPointer')).toEqual([]);
      },
    ),
    { numRuns: RUN_COUNT },
  );
});
