import { buildGedcom, importContent } from '@kinbough/dev/node/gedcom-text';
import { expect, it } from 'vitest';
import { convertTimeToDay } from '../dates/day-range';
import { getHomePerson } from '../store/tree-reader';
import { loadSearchSubject } from './search-terms';

const TODAY = convertTimeToDay(Date.UTC(2027, 0, 1));

async function loadSubject(personLines) {
  const { tree } = await importContent(buildGedcom(`0 @I@ INDI | ${personLines}`));
  return loadSearchSubject(tree, await getHomePerson(tree), TODAY);
}

it('searches for the birth name, with a baptism in place of a birth', async () => {
  const { terms } = await loadSubject(
    '1 NAME Ana /Wed/ | 2 TYPE married | 1 NAME Ana /Born/ | 2 TYPE birth | 1 BAPM | 2 DATE 1901 | 2 PLAC Porto',
  );
  expect(terms).toMatchObject({ surname: 'Born', birthYear: 1901, birthPlace: 'Porto' });
});

it.each([
  ['a hidden event', '1 NAME /Test/ | 1 BIRT | 2 DATE 1901 | 2 PLAC Porto | 2 RESN confidential'],
  ['a placeholder name', '1 NAME N.N. /Test/'],
  ['an open-ended date', '1 NAME /Test/ | 1 DEAT | 2 DATE AFT 1901'],
])('omits %s', async (_subject, personLines) => {
  expect((await loadSubject(personLines)).terms).toEqual({ surname: 'Test', sex: 'u' });
});

it.each([
  ['1 BIRT | 2 DATE 1990', 'living'],
  ['1 SEX F', 'living'],
  ['1 DEAT Y | 1 RESN confidential', 'hidden'],
  ['1 DEAT Y', undefined],
])('gives "%s" the privacy concern %s', async (personLines, expected) => {
  expect((await loadSubject(personLines)).privacyConcern).toBe(expected);
});
