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
