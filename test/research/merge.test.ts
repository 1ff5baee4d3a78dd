import { getPreferredEvent } from '@kinbough/core/model/event';
import { GET_RECORD } from '@kinbough/core/protocol/research';
import { buildUnlinkEdit, getExternalLink } from '@kinbough/core/research/external-links';
import { buildMergeEdit } from '@kinbough/core/research/merge-record';
import { RecordsImporter } from '@kinbough/core/research/records-importer';
import { getDefaultSelection, loadRecordReview } from '@kinbough/core/research/review-record';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { exportText } from '@kinbough/dev/node/gedcom-text';
import { ARTHUR_ID } from '@kinbough/dev/records/sample-population';
import { expect, it } from 'vitest';
import { createTree, findPerson, LOCALE, PROVIDER, setUpRecordsFixture } from './fixture';

const FETCHED_AT = 1_800_000_000_000;
const ARTHUR = `0 @A@ INDI | 1 NAME Arthur /Alder/ | 1 SEX M | 1 BIRT | 2 DATE 9 SEP 1912
  1 DEAT | 2 DATE 3 MAR 1988`;
const NORA = '0 @N@ INDI | 1 NAME Nora /Quinlan/ | 1 SEX F | 1 DEAT | 2 DATE 28 OCT 2004';

const fixture = setUpRecordsFixture();

const getArthur = (tree) => findPerson(tree, 'Arthur Alder');

/** Merges the rows with `labels`, or else the default selection. Returns the edit's id. */
async function mergeArthur(tree, labels) {
  const review = await loadRecordReview(tree, {
    personId: (await getArthur(tree)).id,
    record: await fixture.backend.callEndpoint(GET_RECORD, { externalId: ARTHUR_ID }),
    provider: PROVIDER,
    locale: LOCALE,
  });
  const selectedKeys = labels
    ? new Set(review.rows.filter(({ label }) => labels.includes(label)).map(({ key }) => key))
    : getDefaultSelection(review);
  const importer = new RecordsImporter(tree, PROVIDER, FETCHED_AT);
  return tree.commitEdit(await buildMergeEdit(importer, review, selectedKeys));
}

it('takes only the chosen facts, and cites each', async () => {
  const tree = await createTree(ARTHUR);
  await mergeArthur(tree, ['Birth', 'Burial']);
  const { events } = await getArthur(tree);
  const [source] = await readAllRecords(tree, 'source');
  const citations = [{ sourceId: source.id, page: expect.stringContaining(ARTHUR_ID) }];
  expect(events).toMatchObject([
    { type: 'birth', citations },
    { type: 'death' },
    { type: 'burial', citations },
  ]);
});

it('only links the person when no fact is chosen', async () => {
  const tree = await createTree(ARTHUR);
  const before = await getArthur(tree);
  await mergeArthur(tree, []);
  const link = { provider: PROVIDER.id, externalId: ARTHUR_ID, lastFetched: FETCHED_AT };
  expect(await getArthur(tree)).toEqual({
    ...before,
    externalLinks: [expect.objectContaining(link)],
  });
});

it('removes a link', async () => {
  const tree = await createTree(ARTHUR);
  await mergeArthur(tree);
  await tree.commitEdit(buildUnlinkEdit(await getArthur(tree), PROVIDER));
  expect(getExternalLink(await getArthur(tree), PROVIDER)).toBeUndefined();
});

it('by default takes no differing fact and adds no person', async () => {
  const tree = await createTree(ARTHUR);
  await mergeArthur(tree);
  expect((await getArthur(tree)).events.filter(({ type }) => type === 'death')).toHaveLength(1);
  expect(await tree.countRecords('person')).toBe(1);
});

it('keeps the user’s event preferred over a chosen alternative', async () => {
  const tree = await createTree(ARTHUR);
  await mergeArthur(tree, ['Death']);
  const arthur = await getArthur(tree);
  expect(arthur.events.filter(({ type }) => type === 'death')).toHaveLength(2);
  expect(getPreferredEvent(arthur, 'death').date.d).toBe(3);
});

it('saves an attached source without its markup', async () => {
  const tree = await createTree(ARTHUR);
  await mergeArthur(tree, ['Source']);
  const [source] = await readAllRecords(tree, 'source');
  expect(source.publication).toBe('Whitby parish register, baptisms of 1912, entry 214');
  expect((await getArthur(tree)).citations).toMatchObject([{ sourceId: source.id }]);
});

it.each([
  ['is new', ARTHUR],
  ['is in the tree', `${ARTHUR} | ${NORA}`],
  ['is the partner already', `${ARTHUR} | ${NORA} | 0 @F@ FAM | 1 HUSB @A@ | 1 WIFE @N@`],
])('makes one marriage with a partner who %s', async (_situation, records) => {
  const tree = await createTree(records);
  await mergeArthur(tree, ['Partnership']);
  expect(await tree.countRecords('person')).toBe(2);
  expect(await readAllRecords(tree, 'family')).toMatchObject([
    { type: 'married', events: [{ type: 'marriage', date: { y: 1939 } }] },
  ]);
});

it('changes nothing when repeated', async () => {
  const tree = await createTree(`${ARTHUR} | ${NORA} | 0 @F@ FAM | 1 HUSB @A@ | 1 WIFE @N@`);
  await mergeArthur(tree);
  expect(await mergeArthur(tree)).toBeUndefined();
});

it('undoes in one step', async () => {
  const tree = await createTree(ARTHUR);
  const before = await exportText(tree);
  await tree.undoEdit(await mergeArthur(tree, ['Name', 'Birth', 'Death', 'Partnership', 'Source']));
  expect(await exportText(tree)).toBe(before);
});
