import { buildGedcom, exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import { describe, expect, it } from 'vitest';
import { readAllRecords } from '../store/tree-reader';

async function importPerson(lines) {
  const { tree } = await importContent(buildGedcom(`0 @I1@ INDI | ${lines}`));
  const [person] = await readAllRecords(tree, 'person');
  return { tree, person };
}

describe.each([
  ['1 NAME /Li/ Wei', [{ given: 'Wei', surname: 'Li' }]],
  ['1 NAME /李/ 小龍 | 2 GIVN 小龍 | 2 SURN 李', [{ given: '小龍', surname: '李' }]],
  ['1 NAME /Berg/ Jr.', [{ surname: 'Berg', suffix: 'Jr.' }]],
  ['1 NAME /Berg/ the Elder | 2 NSFX the Elder', [{ surname: 'Berg', suffix: 'the Elder' }]],
  ['1 NAME Anna /Berg (Bergh)/', [{ given: 'Anna', surname: 'Berg (Bergh)' }]],
  ['1 NAME Anna / (Berg)/ | 2 SURN Berg', [{ given: 'Anna', surname: 'Berg' }]],
  [
    '1 NAME Anna /Nowak (Berg)/ | 2 SURN Berg',
    [
      { given: 'Anna', surname: 'Berg' },
      { given: 'Anna', surname: 'Nowak', type: 'married' },
    ],
  ],
])('%s', (lines, expected) => {
  it('is read into its parts', async () => {
    const { names } = (await importPerson(lines)).person;
    expect(
      names.map(({ given, surname, suffix, type }) => ({ given, surname, suffix, type })),
    ).toEqual(expected);
  });

  it('is exported as it was', async () => {
    const text = await exportText((await importPerson(lines)).tree);
    expect(text.replaceAll('\n', ' | ')).toContain(`INDI | ${lines} | 0 TRLR`);
  });
});

it('applies PEDI to the parent that has no line of their own', async () => {
  const { tree } = await importPerson(
    '1 FAMC @F@ | 2 PEDI adopted | 0 @F@ FAM | 1 CHIL @I1@ | 2 _MREL Natural',
  );
  const [family] = await readAllRecords(tree, 'family');
  expect(family.children).toMatchObject([{ relToP1: 'adopted', relToP2: 'birth' }]);
});
