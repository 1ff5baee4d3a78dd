import { buildFamily, buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import { expect, test } from 'vitest';
import { createLocale } from '../i18n/locale';
import { createExportableTree } from './exportable-tree';

const wife = buildPerson('wife', 'Mary Ellen/Jones', 'f', { birth: '1980' });
const hiddenWife = { ...wife, hiddenFromExport: true };
const husband = buildPerson('husband', 'John/Smith', 'm', { death: '2015' });

async function blankNames(text, persons, options = {}) {
  const tree = await createTreeOf([...persons, buildFamily(['husband', 'wife'])]);
  const exportable = await createExportableTree(tree, { locale: createLocale(), ...options });
  return exportable.blankNames(text);
}

test.each(['Mary Smith', 'Mary Ellen Smith', 'Mary E. Smith', 'SMITH, Mary'])(
  'blanks a hidden wife as %j',
  async (text) => {
    expect(await blankNames(text, [hiddenWife, husband])).toBe('[private]');
  },
);

test("blanks a masked widow in her husband's obituary", async () => {
  expect(
    await blankNames('John Smith leaves Mary Smith', [wife, husband], { maskLiving: true }),
  ).toBe('John Smith leaves [private]');
});

test('blanks the married name when both partners are hidden', async () => {
  const hiddenHusband = { ...husband, hiddenFromExport: true };
  expect(await blankNames('Mary Smith', [hiddenWife, hiddenHusband])).toBe('[private]');
});

test('keeps the married name when it can mean a visible person', async () => {
  const sister = buildPerson('sister', 'Anna Mary/Smith', 'f');
  expect(await blankNames('Mary Smith', [hiddenWife, husband, sister])).toBe('Mary Smith');
});

test("keeps an initial with the partner's surname", async () => {
  expect(await blankNames('by M. Smith', [hiddenWife, husband])).toBe('by M. Smith');
});

test("keeps a hidden husband's given name with his wife's surname", async () => {
  const hiddenHusband = { ...husband, hiddenFromExport: true };
  expect(await blankNames('John Jones', [wife, hiddenHusband])).toBe('John Jones');
});
