import { buildGedcom, exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import { expect, test } from 'vitest';

async function exportWithName(nameLines, tomLines = '1 RESN confidential', options = {}) {
  const { tree } = await importContent(
    buildGedcom(`0 @I1@ INDI | 1 NAME ${nameLines} | 1 DEAT Y
      0 @I2@ INDI | 1 NAME Tom /Berg/ | ${tomLines}`),
  );
  return exportText(tree, options);
}

test.each([
  ['Wife of Tom Berg', 'Wife of [private]'],
  ['Wife of Tom /Berg/ | 2 GIVN Wife of Tom | 2 SURN Berg', 'Wife of [private]'],
  ['Épouse de Tom /Berg/', 'Épouse de [private]'],
  ['Mary, widow of Tom Berg /Hart/', 'Mary, widow of [private] /Hart/'],
])('the visible name %j loses the hidden name', async (nameLines, expected) => {
  const text = await exportWithName(nameLines);
  expect(text).toContain(`1 NAME ${expected}`);
  expect(text).not.toMatch(/Tom|Berg/);
});

test('a visible name loses the name of a masked person', async () => {
  const text = await exportWithName('Son of Tom Berg', '1 BIRT | 2 DATE 2000', {
    maskLiving: true,
  });
  expect(text).toContain('1 NAME Son of [private]');
});

test('an ordinary name that contains a hidden name stays', async () => {
  expect(await exportWithName('John Tom /Berg/')).toContain('1 NAME John Tom /Berg/');
});
