import { buildGedcom, exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import { describe, expect, test } from 'vitest';

const PERSONS = `0 @I1@ INDI | 1 DEAT | 2 PLAC Opentown
  0 @I2@ INDI | 1 RESN confidential | 1 BIRT | 2 PLAC Hiddenville
  0 @I3@ INDI | 1 BIRT | 2 DATE 2020 | 2 PLAC Youngstown`;

async function exportWithRecords(records, options = {}) {
  const { tree } = await importContent(buildGedcom(`${PERSONS} | ${records}`));
  return exportText(tree, options);
}

describe.each(['0 _PLAC_DEFN | 1 PLAC', '0 @P1@ _PLAC'])('the place definition "%s"', (lines) => {
  test('stays with a place that is exported', async () => {
    expect(await exportWithRecords(`${lines} Opentown | 1 NOTE Mill`)).toContain('Mill');
  });

  test('goes with a place that only a hidden person used', async () => {
    expect(await exportWithRecords(`${lines} Hiddenville`)).not.toContain('Hiddenville');
  });

  test('goes with a place that only a masked person used', async () => {
    const text = await exportWithRecords(`${lines} Youngstown`, { maskLiving: true });
    expect(text).not.toContain('Youngstown');
  });
});

test('a record without an xref goes with the hidden person that it describes', async () => {
  const text = await exportWithRecords(
    '0 PEDIGREELINK | 1 PEDIGREELINK Adopted | 1 INDIVIDUAL @I2@',
  );
  expect(text).not.toContain('Adopted');
});

test('a structure that lists the bare id of a hidden person goes', async () => {
  const text = await exportWithRecords('0 @G1@ _LIST | 1 _IDS I1,I2 | 2 _NOTE About the second');
  expect(text).not.toMatch(/I2|About the second/);
});

describe('a record in a GenoPro pointer list', () => {
  const RECORDS = `0 @I4@ INDI | 1 RESN confidential | 1 OCCUPATIONS @occu1@, @occu2@ | 1 PICTURES @pic1@, @pic2@
    0 @I5@ INDI | 1 PICTURES @pic2@, @pic3@
    0 @occu1@ Occupation | 1 TITL Spy | 0 @occu2@ Occupation | 1 TITL Smuggler
    0 @pic1@ Picture | 1 PATH alone.jpg | 0 @pic2@ Picture | 1 PATH group.jpg | 0 @pic3@ Picture`;

  test('goes when only a hidden person used it', async () => {
    expect(await exportWithRecords(RECORDS)).not.toMatch(/Spy|Smuggler|alone\.jpg/);
  });

  test('stays when a visible person uses it too', async () => {
    expect(await exportWithRecords(RECORDS)).toContain('group.jpg');
  });
});

describe('text in double brackets', () => {
  const NOTE = '1 NOTE A farmer [[and a thief]] in Kent';

  async function importFromProgram(program, personLines) {
    const content = buildGedcom(`1 SOUR ${program} | 0 @I1@ INDI | ${personLines}`);
    return (await importContent(content)).tree;
  }

  test('is blanked within a note from Legacy', async () => {
    const tree = await importFromProgram('Legacy', NOTE);
    expect(await exportText(tree)).toContain('1 NOTE A farmer [private] in Kent');
  });

  test.each([
    '1 NOTE [[A farmer | 2 CONT and a thief]]',
    '1 NOTE A farmer [[and a thief',
    '1 NOTE @N1@ | 0 @N1@ NOTE [[thief]]',
    '1 OCCU Farmer [[thief]]',
    '1 NAME Tom [[thief]] /Berg/',
    '1 _STORY [[thief]]',
  ])('from Legacy stays out of an export: %s', async (lines) => {
    expect(await exportText(await importFromProgram('Legacy', lines))).not.toContain('thief');
  });

  test('is exported with the hidden entries', async () => {
    const tree = await importFromProgram('Legacy', NOTE);
    expect(await exportText(tree, { includeHidden: true })).toContain(NOTE);
  });

  test('is still private after a round trip with the hidden entries', async () => {
    const text = await exportText(await importFromProgram('Legacy', NOTE), { includeHidden: true });
    expect(await exportText((await importContent(text)).tree)).not.toContain('thief');
  });

  test('from another program is ordinary text', async () => {
    expect(await exportText(await importFromProgram('WikiTree', NOTE))).toContain(NOTE);
  });
});
