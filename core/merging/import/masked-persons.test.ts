import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { buildGedcom, exportText } from '@kinbough/dev/node/gedcom-text';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { importAsTree, stageContent } from '@kinbough/test/support/merging';
import { describe, expect, it } from 'vitest';
import { createLocale } from '../../i18n/locale';
import { createJob } from '../../jobs/job';
import { getChildIds, getPartnerIds } from '../../model/family';
import { readAllRecords } from '../../store/tree-reader';
import { commitImport } from './commit-import';

const formatDead = (id, name, year) =>
  `0 @${id}@ INDI | 1 NAME ${name} | 1 BIRT | 2 DATE 3 MAR ${year} | 1 DEAT | 2 DATE 4 MAY 2015`;
const formatLiving = (id, name) => `0 @${id}@ INDI | 1 NAME ${name} | 1 BIRT | 2 DATE 1980`;
const formatMasked = (id) => `0 @${id}@ INDI | 1 NAME Living //`;

const JOHN = formatDead('J', 'John /Smith/', 1950);
const PAUL = formatDead('P', 'Paul /Stone/', 1945);
const NORA = formatDead('N', 'Nora /Smith/', 2010);
const JOHN_AND_TOM = `${JOHN} | ${formatLiving('T', 'Tom /Smith/')} | 0 @F1@ FAM | 1 HUSB @J@ | 1 CHIL @T@`;
const JOHN_AND_TWO_SONS = `${JOHN_AND_TOM} | 1 CHIL @B@ | ${formatLiving('B', 'Ben /Smith/')}`;
const JOHN_AND_MASKED = `${JOHN} | ${formatMasked('L')} | 0 @F1@ FAM | 1 HUSB @J@ | 1 CHIL @L@`;
const WITH_GRANDCHILD = `${JOHN_AND_MASKED} | ${NORA} | 0 @F2@ FAM | 1 HUSB @L@ | 1 CHIL @N@`;

async function openTree(content) {
  const store = await openNodeStore();
  const tree = await importAsTree(store, content);
  const stageFile = (file) => stageContent(store, tree, file);
  const importFile = async (file, decision = 'add') => {
    const staged = await stageFile(file);
    const decisions = staged.matches.map(({ incomingId, isExact }) => [
      incomingId,
      isExact ? 'merge' : decision,
    ]);
    return commitImport(staged, new Map(decisions), createJob());
  };
  return { tree, stageFile, importFile };
}

async function listFamilies(tree) {
  const persons = await readAllRecords(tree, 'person');
  const formatIds = (ids) =>
    ids.map((id) => persons.find((person) => person.id === id).names[0].given).sort();
  return (await readAllRecords(tree, 'family'))
    .map((family) => `${formatIds(getPartnerIds(family))}: ${formatIds(getChildIds(family))}`)
    .sort();
}

describe("a tree's own masked export", () => {
  it.each(['en', 'fr'])('in the language %s adds nothing', async (language) => {
    const { tree, importFile } = await openTree(generateGedcom(500, 5));
    const locale = createLocale(language);
    const text = await exportText(tree, { maskLiving: true, locale });
    expect(text).toContain(`1 NAME ${locale.t('privacy:living')}`);
    expect((await importFile(text)).editId).toBeUndefined();
  });

  it('adds nothing where a living couple links two families', async () => {
    const { tree, importFile } = await openTree(
      buildGedcom(`${JOHN_AND_TWO_SONS} | ${PAUL}
        ${formatLiving('A', 'Ada /Stone/')} | ${formatLiving('E', 'Eva /Stone/')}
        0 @F2@ FAM | 1 HUSB @P@ | 1 CHIL @A@ | 1 CHIL @E@ | 0 @F3@ FAM | 1 HUSB @B@ | 1 WIFE @E@`),
    );
    expect((await importFile(await exportText(tree, { maskLiving: true }))).editId).toBeUndefined();
  });

  it("does not fold another program's link record into that of a masked person", async () => {
    const { tree, importFile } = await openTree(
      buildGedcom(`${JOHN_AND_TOM} | 0 _LINK | 1 _PERSON @T@ | 0 _LINK | 1 _PERSON @J@`),
    );
    expect((await importFile(await exportText(tree, { maskLiving: true }))).editId).toBeUndefined();
  });

  it("does not give a visible person a masked person's record of the same picture", async () => {
    const picture = '1 OBJE | 2 FILE wedding.jpg';
    const { tree, importFile } = await openTree(
      buildGedcom(`${formatLiving('T', 'Tom /Smith/')} | ${picture} | ${JOHN} | ${picture}`),
    );
    expect((await importFile(await exportText(tree, { maskLiving: true }))).editId).toBeUndefined();
  });

  it.each([
    ['note', '1 NOTE Told by Tom Smith in May | 1 NOTE Told by T. Smith in May'],
    ['place', '1 RESI | 2 PLAC House of Tom Smith, York'],
    ['source', '1 SOUR @S@ | 2 PAGE To Tom Smith | 0 @S@ SOUR | 1 TITL Letters of Tom Smith'],
    ['record of another program', '0 @G@ _GROUP | 1 NAME Choir | 1 _LEADER Tom Smith'],
    ['date phrase', '1 RESI | 2 DATE (when Tom Smith left)'],
    ['name', '1 NAME Father of Tom /Smith/'],
    ['picture', '1 OBJE | 2 FILE tom_smith.jpg | 2 TITL With Tom Smith'],
  ])('adds no blanked copy of a %s', async (_title, lines) => {
    const { tree, importFile } = await openTree(
      buildGedcom(`${JOHN_AND_TOM} | ${PAUL} | ${lines}`),
    );
    expect((await importFile(await exportText(tree, { maskLiving: true }))).editId).toBeUndefined();
  });
});

describe("a masked person in a relative's file", () => {
  it('is left out when they link nobody', async () => {
    const { importFile } = await openTree(buildGedcom(PAUL));
    expect((await importFile(buildGedcom(JOHN_AND_MASKED))).addedCounts).toEqual({ person: 1 });
  });

  it('is added when they link a new person to the tree', async () => {
    const { tree, importFile } = await openTree(buildGedcom(JOHN));
    await importFile(buildGedcom(WITH_GRANDCHILD));
    expect(await listFamilies(tree)).toEqual(['John: Living', 'Living: Nora']);
  });

  it('is added only once', async () => {
    const { importFile } = await openTree(buildGedcom(JOHN));
    await importFile(buildGedcom(WITH_GRANDCHILD));
    expect((await importFile(buildGedcom(WITH_GRANDCHILD))).editId).toBeUndefined();
  });

  it('is added when their marriage has details', async () => {
    const { tree, importFile } = await openTree(buildGedcom(JOHN));
    await importFile(
      buildGedcom(
        `${JOHN} | ${formatMasked('L')} | 0 @F@ FAM | 1 HUSB @J@ | 1 WIFE @L@ | 1 MARR | 2 DATE 1975`,
      ),
    );
    expect(await readAllRecords(tree, 'family')).toMatchObject([
      { events: [{ date: { y: 1975 } }] },
    ]);
  });

  it('is offered for review before the one person in their position gains a relative', async () => {
    const { stageFile } = await openTree(buildGedcom(JOHN_AND_TOM));
    const { matches, masked } = await stageFile(buildGedcom(WITH_GRANDCHILD));
    expect(matches.filter(({ isExact }) => !isExact).map(({ incomingId }) => incomingId)).toEqual([
      ...masked.ids,
    ]);
  });

  it('passes their relatives to the person they are merged with', async () => {
    const { tree, importFile } = await openTree(buildGedcom(JOHN_AND_TOM));
    await importFile(buildGedcom(WITH_GRANDCHILD), 'merge');
    expect(await listFamilies(tree)).toEqual(['John: Tom', 'Tom: Nora']);
  });

  it('does not pass on the name "Living"', async () => {
    const { tree, importFile } = await openTree(buildGedcom(JOHN_AND_TOM));
    await importFile(buildGedcom(WITH_GRANDCHILD), 'merge');
    expect(await exportText(tree)).not.toContain('Living');
  });

  it('is not matched with one of several persons in their position', async () => {
    const { tree, importFile } = await openTree(buildGedcom(JOHN_AND_TWO_SONS));
    await importFile(buildGedcom(WITH_GRANDCHILD), 'merge');
    expect(await listFamilies(tree)).toContain('Living: Nora');
  });
});

describe.each(['Living /Smith/', 'Private /Smith/', '<Private> /Smith/'])(
  "another program's %s",
  (name) => {
    const buildMaskedFile = (lines) => buildGedcom(lines.replace('Living //', name));

    it('is not added beside the person in their position', async () => {
      const { importFile } = await openTree(buildGedcom(JOHN_AND_TOM));
      expect((await importFile(buildMaskedFile(JOHN_AND_MASKED))).editId).toBeUndefined();
    });

    it('passes their relatives to the person in their position', async () => {
      const { tree, importFile } = await openTree(buildGedcom(JOHN_AND_TOM));
      await importFile(buildMaskedFile(WITH_GRANDCHILD), 'merge');
      expect(await listFamilies(tree)).toEqual(['John: Tom', 'Tom: Nora']);
    });
  },
);
