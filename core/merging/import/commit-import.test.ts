import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { buildGedcom, exportText } from '@kinbough/dev/node/gedcom-text';
import { createMemoryMediaFiles } from '@kinbough/dev/node/memory-media-files';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { importAsTree, readVisibleRecords, stageContent } from '@kinbough/test/support/merging';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createJob, JobCancelledError } from '../../jobs/job';
import { formatPersonName } from '../../model/names';
import { readAllRecords } from '../../store/tree-reader';
import { acceptExactMatches, commitImport } from './commit-import';

const JOHN = '1 NAME John /Smith/ | 1 SEX M | 1 BIRT | 2 DATE 3 MAR 1850 | 2 PLAC York';
const JON = '1 NAME Jon /Smyth/ | 1 SEX M | 1 BIRT | 2 DATE 3 MAR 1850 | 2 PLAC York';
const OWN_FILE = buildGedcom(`0 @I1@ INDI | ${JOHN}
  0 @I2@ INDI | 1 NAME Mary // | 1 SEX F
  0 @F1@ FAM | 1 HUSB @I1@ | 1 WIFE @I2@`);
const COUSIN_FILE = buildGedcom(`0 @I1@ INDI | 1 NAME Ada /Smyth/ | 1 SEX F
  0 @I2@ INDI | ${JON} | 1 OBJE | 2 FILE john.jpg
  0 @I3@ INDI | 1 NAME Mary // | 1 SEX F
  0 @F1@ FAM | 1 HUSB @I2@ | 1 WIFE @I3@ | 1 CHIL @I1@`);
const GENERATED_FILE = generateGedcom(500, 5);

const zipWithPhoto = (...bytes) =>
  zipSync({ 'gedcom.ged': strToU8(COUSIN_FILE), 'john.jpg': Uint8Array.from(bytes) });

async function openTree(content = OWN_FILE, storeOptions = {}) {
  const store = await openNodeStore(storeOptions);
  const tree = await importAsTree(store, content);
  const stageFile = (file) => stageContent(store, tree, file);
  /** Accepts the exact matches, and gives `decision` to the others. */
  const importFile = async (file, decision = 'add', job = createJob()) => {
    const staged = await stageFile(file);
    const decisions = staged.matches.map(({ incomingId }) => [incomingId, decision]);
    return commitImport(staged, new Map([...decisions, ...acceptExactMatches(staged)]), job);
  };
  return { store, tree, stageFile, importFile };
}

/** Returns a job that is cancelled once its progress passes `limit`. */
function createJobCancelledAt(limit, start = 0, end = 1) {
  const scaleFraction = (fraction) => start + fraction * (end - start);
  return {
    shouldYield: () => false,
    createSubJob: (subStart, subEnd) =>
      createJobCancelledAt(limit, scaleFraction(subStart), scaleFraction(subEnd)),
    async reportProgress(fraction) {
      if (scaleFraction(fraction) > limit) throw new JobCancelledError();
    },
  };
}

describe('a reviewed match', () => {
  it('that is merged joins the new child to the existing family', async () => {
    const { tree, importFile } = await openTree();
    await importFile(COUSIN_FILE, 'merge');
    expect((await readAllRecords(tree, 'person')).map(formatPersonName).sort()).toEqual([
      'Ada Smyth',
      'John Smith',
      'Mary',
    ]);
    expect(await readAllRecords(tree, 'family')).toMatchObject([{ children: [{}] }]);
  });

  it('that is added as new brings their own wife, though she resembles the other', async () => {
    const { importFile } = await openTree();
    expect((await importFile(COUSIN_FILE, 'add')).addedCounts).toEqual({
      person: 3,
      family: 1,
      media: 1,
    });
  });

  it('that is skipped brings neither links nor pictures', async () => {
    const { importFile } = await openTree();
    expect((await importFile(zipWithPhoto(1), 'skip')).addedCounts).toEqual({ person: 1 });
  });

  it('is refused when it would make someone their own ancestor', async () => {
    const persons = `0 @A@ INDI | ${JOHN} | 0 @B@ INDI | 1 NAME Paul /Stone/ | 1 BIRT | 2 DATE 1 MAY 1851 | 1 DEAT | 2 DATE 2 MAY 1900`;
    const { importFile } = await openTree(
      buildGedcom(`${persons} | 0 @F@ FAM | 1 HUSB @A@ | 1 CHIL @B@`),
    );
    await expect(
      importFile(buildGedcom(`${persons} | 0 @F@ FAM | 1 HUSB @B@ | 1 CHIL @A@`), 'merge'),
    ).rejects.toMatchObject({ textKey: 'matching:errors.importLoop' });
  });
});

describe('importing a file again', () => {
  it('adds nothing to the tree that was made from it', async () => {
    const { importFile } = await openTree(GENERATED_FILE);
    expect(await importFile(GENERATED_FILE)).toMatchObject({
      editId: undefined,
      mergedPersonCount: 500,
    });
  });

  it.each(['merge', 'add'])('adds nothing after the decision "%s"', async (decision) => {
    const { importFile } = await openTree();
    await importFile(zipWithPhoto(1), decision);
    expect((await importFile(zipWithPhoto(1))).editId).toBeUndefined();
  });

  it('offers a person whose date was corrected in the file', async () => {
    const { stageFile } = await openTree();
    const { matches } = await stageFile(OWN_FILE.replace('1850', '1805'));
    expect(matches).toHaveLength(2);
  });
});

describe("importing a tree's own export", () => {
  const hiddenPerson = '0 @H@ INDI | 1 NAME Ann /Lee/ | 1 RESN confidential';

  it.each([
    ['an unreadable date', '1 DEAT | 2 DATE the year of the flood'],
    [
      'relation lines of a program',
      '1 FAMC @F@ | 2 _FREL birth | 2 _MREL Adopted | 0 @F@ FAM | 1 CHIL @I1@',
    ],
    [
      'a group with a hidden member',
      `${hiddenPerson} | 0 @G@ _GROUP | 1 NAME Choir | 1 _MEMBER @H@`,
    ],
    [
      'the unnamed partner of a hidden person',
      `${hiddenPerson} | 0 @U@ INDI | 0 @F@ FAM | 1 HUSB @U@ | 1 WIFE @H@`,
    ],
  ])('adds nothing for %s', async (_title, lines) => {
    const { tree, importFile } = await openTree(buildGedcom(`0 @I1@ INDI | ${JOHN} | ${lines}`));
    expect((await importFile(await exportText(tree))).editId).toBeUndefined();
  });
});

describe('a picture', () => {
  const readFiles = async (tree) =>
    Promise.all(
      (await readAllRecords(tree, 'media')).map(({ fileKey }) => tree.readMediaFile(fileKey)),
    );

  it('comes along with a merged person', async () => {
    const { tree, importFile } = await openTree();
    await importFile(zipWithPhoto(1, 2), 'merge');
    expect(await readFiles(tree)).toEqual([Uint8Array.of(1, 2)]);
  });

  it('fills the record whose file was missing', async () => {
    const { tree, importFile } = await openTree(COUSIN_FILE);
    await importFile(zipWithPhoto(1, 2));
    expect(await readFiles(tree)).toEqual([Uint8Array.of(1, 2)]);
  });

  it('is not mistaken for another of the same name', async () => {
    const { tree, importFile } = await openTree(zipWithPhoto(1));
    await importFile(zipWithPhoto(2, 3));
    expect(await readFiles(tree)).toHaveLength(2);
  });
});

it('one undo takes back an import of many steps', async () => {
  const { tree, importFile } = await openTree();
  const before = await readVisibleRecords(tree);
  await tree.undoEdit((await importFile(GENERATED_FILE)).editId);
  expect(await readVisibleRecords(tree)).toEqual(before);
});

it('an import that is cancelled while it writes leaves the tree unchanged', async () => {
  const { tree, importFile } = await openTree();
  const before = await readVisibleRecords(tree);
  await expect(importFile(GENERATED_FILE, 'add', createJobCancelledAt(0.9))).rejects.toThrow(
    JobCancelledError,
  );
  expect(await readVisibleRecords(tree)).toEqual(before);
});

it('the next start removes the rows and files of an interrupted import', async () => {
  const device = {
    connection: openSqliteConnection(':memory:'),
    mediaFiles: createMemoryMediaFiles(),
  };
  const { tree, importFile } = await openTree(OWN_FILE, device);
  await importFile(zipWithPhoto(1), 'add', createJobCancelledAt(0.9)).catch(() => undefined);
  expect(await device.mediaFiles.listFileKeys(tree.id)).toHaveLength(1);
  await openNodeStore(device);
  expect(await device.mediaFiles.listFileKeys(tree.id)).toEqual([]);
  expect(
    await device.connection.selectRows('SELECT DISTINCT tree_key FROM records', []),
  ).toHaveLength(1);
});
