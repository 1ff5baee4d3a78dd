import { createCompleteTree } from '@kinbough/dev/node/complete-tree';
import { buildGedcom, exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import { expect, it } from 'vitest';
import { readAllRecords } from '../store/tree-reader';

async function importPlaces(personLines) {
  const { tree } = await importContent(buildGedcom(`0 @I1@ INDI | ${personLines}`));
  return readAllRecords(tree, 'place');
}

it('writes no _LOC for entered places with citations, pictures or a namesake', async () => {
  expect(await exportText(await createCompleteTree())).not.toContain('_LOC');
});

it('gives events with the same place name and number one place', async () => {
  const places = await importPlaces(`1 BIRT | 2 PLAC Ur
    1 DEAT | 2 PLAC Ur | 3 NOTE Place number: 2
    1 BURI | 2 PLAC Ur | 3 NOTE Place number: 2`);
  expect(places.map(({ name }) => name)).toEqual(['Ur', 'Ur']);
});

it('keeps the source of a place as text when the file lacks its record', async () => {
  const [place] = await importPlaces(
    '1 BIRT | 2 PLAC Ur | 3 NOTE Source for this place: Atlas (@@S9@@) | 3 NOTE Citation page: 4',
  );
  expect(place.citations).toMatchObject([{ sourceText: 'Atlas (@S9@)', page: '4' }]);
});
