import { importContent } from '@kinbough/dev/node/gedcom-text';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { describe, expect, it } from 'vitest';
import { createMemoryFile } from '../files/byte-streams';
import { createJob } from '../jobs/job';
import { readAllRecords } from '../store/tree-reader';
import { EncodingMismatchError } from './encodings';
import { importGedcom } from './import-gedcom';
import { previewEncodings } from './preview-encodings';
import { readRecordTexts } from './syntax/record-texts';

const CYRILLIC_NAME = '\xd0\xee\xe7\xe0';

/** Each character of `name` stands for one byte. */
function buildFile(characterSet, name) {
  return Buffer.from(
    `0 HEAD\n1 CHAR ${characterSet}\n0 @I1@ INDI\n1 NAME ${name}\n0 TRLR\n`,
    'latin1',
  );
}

async function importName(bytes, encoding) {
  const [person] = await readAllRecords((await importContent(bytes, encoding)).tree, 'person');
  return person.names[0].given;
}

it.each([
  ['UTF-8', 'Zo\xc3\xab', 'Zoë'],
  ['UTF-8', 'Zo\xc3\r\n2 CONC \xab', 'Zoë'],
  ['ANSI', '\x8aim\xe9', 'Šimé'],
  ['ANSI\n2 VERS 1250', '\xa3ukasz', 'Łukasz'],
  ['IBMPC', 'M\x81ller', 'Müller'],
  ['MACINTOSH', 'Ren\x8e', 'René'],
  ['ANSEL', '\xa1\xe2od\xe2z Nguy\xe3\xe4en', 'Łódź Nguyễn'],
  ['ANSEL', 'M\xe8\n2 CONC uller', 'Müller'],
])('decodes CHAR %j with the bytes %j', async (characterSet, name, expected) => {
  expect(await importName(buildFile(characterSet, name))).toBe(expected);
});

it.each([
  ['UTF-8 with a mark', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16LE without a mark', (text) => Buffer.from(text, 'utf16le')],
  ['UTF-16BE with a mark', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
])('lets the first bytes of %s override the CHAR line', async (_title, encodeText) => {
  expect(
    await importName(encodeText('0 HEAD\n1 CHAR ANSEL\n0 @I1@ INDI\n1 NAME Zoë\n0 TRLR')),
  ).toBe('Zoë');
});

it.each(['UTF-8', 'ASCII', 'ANSEL', 'KLINGON'])(
  'does not guess when the bytes do not fit CHAR %s',
  async (characterSet) => {
    await expect(importContent(buildFile(characterSet, CYRILLIC_NAME))).rejects.toThrow(
      EncodingMismatchError,
    );
  },
);

it('uses the encoding that the user chose', async () => {
  expect(await importName(buildFile('ANSEL', CYRILLIC_NAME), 'cp1251')).toBe('Роза');
});

it('previews names in the encodings that can read them', async () => {
  const previews = await previewEncodings(
    createMemoryFile('a.ged', buildFile('ANSEL', CYRILLIC_NAME)),
  );
  expect(previews).toContainEqual({ encoding: 'windows-1251', names: ['Роза'] });
  expect(previews.map(({ encoding }) => encoding)).not.toContain('utf-8');
});

describe('a UTF-8 file with one invalid byte', () => {
  const file = createMemoryFile('a.ged', buildFile('UTF-8', 'Zo\xc3\xab Ren\xc3'));
  const importWithReplacement = async () =>
    importGedcom({
      store: await openNodeStore(),
      file,
      job: createJob(),
      replacesInvalidBytes: true,
    });

  it('is still previewed as UTF-8', async () => {
    expect(await previewEncodings(file, createJob(), 'utf-8')).toContainEqual({
      encoding: 'utf-8',
      names: ['Zoë Ren\ufffd'],
    });
  });

  it('keeps its valid characters', async () => {
    const [person] = await readAllRecords((await importWithReplacement()).tree, 'person');
    expect(person.names[0].given).toBe('Zoë Ren\ufffd');
  });

  it('lists the damaged line', async () => {
    const { receipt } = await importWithReplacement();
    expect(receipt.problems).toMatchObject([{ kind: 'invalidCharacter', line: 4 }]);
  });
});

it('joins a split character wherever a chunk ends', async () => {
  const bytes = Buffer.from(
    `0 @N@ NOTE ${'a'.repeat(70)}\xe2\n1 CONC \x82\xac${'b'.repeat(70)}\n`,
    'latin1',
  );
  for (let chunkEnd = 1; chunkEnd < bytes.length; chunkEnd++) {
    const source = {
      size: bytes.length,
      readChunks: () => [bytes.subarray(0, chunkEnd), bytes.subarray(chunkEnd)],
    };
    const texts = [];
    for await (const batch of readRecordTexts(source, 'utf-8')) texts.push(...batch.texts);
    expect(texts.join('')).toContain('a€\n1 CONC b');
  }
});
