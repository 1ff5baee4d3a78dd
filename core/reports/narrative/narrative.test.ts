import {
  buildFamily,
  buildPerson,
  createAwkwardTree,
  createTreeOf,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import { readReportLines } from '@kinbough/test/support/reports';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseDate } from '../../dates/parse-date';
import { LANGUAGES } from '../../i18n/languages';
import { createLocale } from '../../i18n/locale';
import { FACT_TYPES, FAMILY_EVENT_TYPES, PERSON_EVENT_TYPES } from '../../model/event';
import { CHILD_RELATIONS } from '../../model/family';
import { SEXES } from '../../model/person';
import { writeDatePhrase } from './date-phrase';
import { SentenceWriter } from './sentence-writer';

const LOCALES = Object.fromEntries(LANGUAGES.map((language) => [language, createLocale(language)]));

async function narrateRoot(tree, language = 'en') {
  return (
    await readReportLines(tree, 'narrative', { narrativeScope: 'person' }, LOCALES[language])
  ).join(' ');
}

it.each([
  ['en', '3 MAR 1901', 'on 3 March 1901'],
  ['en', 'MAR 1901', 'in March 1901'],
  ['en', 'EST 1850', 'about 1850'],
  ['en', 'BEF 3 MAR 1901', 'before 3 March 1901'],
  ['en', 'BET 1850 AND 1855', 'between 1850 and 1855'],
  ['en', 'one winter', 'on a date given as “one winter”'],
  ['en', 'spring 1850', 'in the spring of 1850'],
  ['fr', 'spring 1850', 'au printemps 1850'],
  ['fr', '1 MAR 1901', 'le 1er mars 1901'],
  ['fr', 'FROM APR 1901 TO 3 MAY 1902', 'd’avril 1901 au 3 mai 1902'],
  ['es', 'BEF 3 MAR 1901', 'antes del 3 de marzo de 1901'],
  ['pt', 'ABT MAR 1901', 'por volta de março de 1901'],
  ['de', '1901', '1901'],
  ['de', 'AFT 3 MAR 1901', 'nach dem 3. März 1901'],
  ['it', 'OCT 1901', 'nell’ottobre 1901'],
  ['it', 'Q2 1850', 'tra l’aprile e il giugno 1850'],
  ['it', '8 MAR 1901', 'l’8 marzo 1901'],
  ['it', 'BEF 11 MAR 1901', 'prima dell’11 marzo 1901'],
])('words a date in %s: %s', (language, text, expectedPhrase) => {
  expect(writeDatePhrase(new SentenceWriter(LOCALES[language]), parseDate(text))).toBe(
    expectedPhrase,
  );
});

it.each([
  [
    'en',
    'Ana Test was born about 1850 in York, Yorkshire, England, the daughter of Ivo Test. She died before 1900 in Boston, Massachusetts, USA.',
  ],
  [
    'fr',
    'Ana Test, fille d’Ivo Test, est née vers 1850 à York (Yorkshire, England). Elle est décédée avant 1900 à Boston (Massachusetts, USA).',
  ],
  [
    'es',
    'Ana Test nació hacia 1850 en York (Yorkshire, England), hija de Ivo Test. Falleció antes de 1900 en Boston (Massachusetts, USA).',
  ],
  [
    'pt',
    'Ana Test nasceu por volta de 1850 em York (Yorkshire, England), filha de Ivo Test. Faleceu antes de 1900 em Boston (Massachusetts, USA).',
  ],
  [
    'de',
    'Ana Test wurde um 1850 in York (Yorkshire, England) als Tochter von Ivo Test geboren. Sie starb vor 1900 in Boston (Massachusetts, USA).',
  ],
  [
    'it',
    'Ana Test è nata verso il 1850 a York (Yorkshire, England) da Ivo Test. È morta prima del 1900 a Boston (Massachusetts, USA).',
  ],
])('tells the life of a woman in %s', async (language, expectedText) => {
  const tree = await createTreeOf([
    buildPerson(ROOT_ID, 'Ana/Test', 'f', { birth: 'ABT 1850', death: 'BEF 1900' }),
    buildPerson('father', 'Ivo/Test', 'm'),
    buildFamily(['father'], [ROOT_ID]),
  ]);
  expect(await narrateRoot(tree, language)).toBe(expectedText);
});

it('repeats the French "de" before the second parent', async () => {
  expect(await narrateRoot(await createAwkwardTree('adoption'), 'fr')).toMatch(
    /fils de Frank Root et de Mary Miller.* adopté par Adam Adopter et Ada Keeper/,
  );
});

it('uses the present tense for the living', async () => {
  const tree = await createTreeOf([
    {
      ...buildPerson(ROOT_ID, 'Ana/Test', 'f'),
      events: [{ id: '1', type: 'occupation', description: 'Engineer' }],
    },
    buildPerson('son', 'Ben/Test', 'm', { birth: '2015' }),
    buildFamily([ROOT_ID], ['son']),
  ]);
  expect(await narrateRoot(tree)).toBe('Ana Test works as an engineer. She has a son: Ben Test.');
});

it('leaves census fields out of the prose', async () => {
  const description = 'Age: 41; Marital Status: Married';
  const events = [
    { id: '1', type: 'residence', date: parseDate('1880'), placeId: 'york', description },
  ];
  const tree = await createTreeOf([{ ...buildPerson(ROOT_ID, 'Ana/Test', 'f'), events }]);
  expect(await narrateRoot(tree)).toBe('Ana Test lived in York, Yorkshire, England in 1880.');
});

it('tells birth parents from adoptive ones', async () => {
  expect(await narrateRoot(await createAwkwardTree('adoption'))).toContain(
    'the son of Frank Root and Mary Miller. He was adopted by Adam Adopter and Ada Keeper.',
  );
});

it('claims no marriage that is not recorded', async () => {
  expect(await narrateRoot(await createAwkwardTree('adoption'))).not.toContain('married');
});

it('writes whole sentences in every language whichever facts are missing', async () => {
  const pickOptional = (...values) => fc.constantFrom(undefined, ...values);
  const createEvents = (types) =>
    fc
      .array(
        fc.record({
          type: fc.constantFrom(...types),
          date: pickOptional(
            ...['3 MAR 1850', 'ABT 1880', 'FROM 1990 TO 2000'].map((text) => parseDate(text)),
          ),
          placeId: pickOptional('york', 'boston'),
          description: pickOptional('Weaver', 'Mayor of York'),
        }),
        { maxLength: 6 },
      )
      .map((events) => events.map((event, index) => ({ ...event, id: String(index) })));
  const person = fc.record({
    sex: fc.constantFrom(...SEXES),
    names: fc.constantFrom(
      [],
      [{ id: '1', given: 'Ana', surname: 'Test' }],
      [{ id: '1', surname: 'Test' }],
    ),
    events: fc.oneof(
      createEvents([...PERSON_EVENT_TYPES, ...FACT_TYPES]),
      createEvents(['birth', 'baptism', 'death', 'burial']),
    ),
  });
  const relation = fc.constantFrom(...CHILD_RELATIONS);
  const brokenSentence =
    /^[\p{Ll},.]|(?<!N)\. \p{Ll}|[{}[\]]| [,.]|[,:][,.]|\(\)|undefined|[a-z]\.[a-z]| (in|on|of|and|de|et|à|en|em|von|und|di|da|a)[,.]|[^.]$/u;

  await fc.assert(
    fc.asyncProperty(
      fc.array(person, { minLength: 1, maxLength: 4 }),
      createEvents(FAMILY_EVENT_TYPES),
      relation,
      relation,
      async (persons, events, ownRelation, childRelation) => {
        const ids = [ROOT_ID, 'child', 'partner', 'parent'];
        const tree = await createTreeOf([
          ...persons.map((fields, index) => ({ kind: 'person', id: ids[index], ...fields })),
          buildFamily(['parent'], [[ROOT_ID, ownRelation]]),
          { ...buildFamily([ROOT_ID, 'partner'], [['child', childRelation]]), events },
        ]);
        for (const language of LANGUAGES)
          expect(await narrateRoot(tree, language)).not.toMatch(brokenSentence);
      },
    ),
    { numRuns: 60 },
  );
});
