import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { createTreeWith } from '@kinbough/test/support/merging';
import { expect, it } from 'vitest';
import { createLocale } from '../i18n/locale';
import { findMatches } from './find-matches';
import { describeReason } from './match';

const tree = await createTreeWith([
  buildPerson('john', 'John/Smith', 'm', { birth: '3 MAR 1850' }),
  buildPerson('undatedJohn', 'John/Smith', 'm'),
  buildPerson('elderJohn', 'John/Smith', 'm', { birth: '1820' }),
  buildPerson('mary', 'Mary/Hart', 'f', { birth: '1852' }),
  buildFamily(['john', 'mary']),
]);
const head = buildPerson('head', 'Jon/Smyth', 'm', { birth: 'ABT 1851' });

it('ranks a misspelt namesake of the right age first, and omits one of another generation', async () => {
  const matches = await findMatches(tree, { person: head, placeNames: {} });
  expect(matches.map(({ subject }) => subject.person.id)).toEqual(['john', 'undatedJohn']);
});

it('gives the reasons for a match', async () => {
  const [{ reasons }] = await findMatches(tree, { person: head, placeNames: {} });
  const { t } = createLocale();
  expect(reasons.map((reason) => describeReason(reason, t))).toEqual([
    'Similar given name',
    'Similar surname',
    'Dates of birth fit',
  ]);
});

it('finds a wife under her married name', async () => {
  const person = buildPerson('wife', 'Mary/Smyth', 'f', { birth: 'ABT 1852' });
  const matches = await findMatches(tree, { person, placeNames: {}, partners: [head] });
  expect(matches.map(({ subject }) => subject.person.id)).toEqual(['mary']);
});
