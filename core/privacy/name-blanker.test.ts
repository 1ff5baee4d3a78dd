import { buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';
import { createLocale } from '../i18n/locale';
import { getRecord } from '../store/tree-reader';
import { createExportableTree } from './exportable-tree';

const locale = createLocale();

function buildHiddenPerson(name, id = 'hidden') {
  return { ...buildPerson(id, '', 'f'), names: [{ id: '1', ...name }], hiddenFromExport: true };
}

async function blankNames(text, records, options = {}) {
  const exportable = await createExportableTree(await createTreeOf(records), {
    locale,
    ...options,
  });
  return exportable.blankNames(text);
}

test.each([
  ['Marriage of Zoë Marie van Berg and Tom', 'Marriage of [private] and Tom'],
  ['ZOE  MARIE\nVAN BERG', '[private]'],
  ['Zoë Marie /van Berg/', '[private]/'],
  ['van Berg, Zoë Marie (1950)', '[private] (1950)'],
  ["Zoë van Berg's house", "[private]'s house"],
  ['Zoë van Bergs Haus', '[private] Haus'],
  ['Zozo van Berg', '[private]'],
  ['Zoë M. van Berg', '[private]'],
  ['Zoë "Zozo" van Berg', '[private]'],
  ['van_Berg_Zoe_1950.jpg', '[private]_1950.jpg'],
  ['<p>Zoë&nbsp;<b>van Berg</b></p>', '<p>[private]</b></p>'],
  ['https://example.org/?given=Zoe&surname=van+Berg', 'https://example.org/?given=[private]'],
  ['C:\\photos\\zoe_van_berg2.jpg', 'C:\\photos\\[private]2.jpg'],
  ['https://example.org/Zoe%20van%20Berg', 'https://example.org/[private]'],
  ['ZoeVanBerg@example.org', '[private]@example.org'],
  ['Zoë and the van Berg farm', 'Zoë and the van Berg farm'],
  ['Zoë van Bergen', 'Zoë van Bergen'],
])('%j becomes %j', async (text, expected) => {
  const name = { given: 'Zoë Marie', nickname: 'Zozo', surnamePrefix: 'van', surname: 'Berg' };
  expect(await blankNames(text, [buildHiddenPerson(name)])).toBe(expected);
});

test.each([
  [{ given: 'Иван', surname: 'Петров' }, 'сын: Иван Петров.', 'сын: [private].'],
  [{ given: '太郎', surname: '山田' }, '父は山田太郎です', '父は[private]です'],
  [{ given: 'Ann (.*)', surname: "O'Neil" }, 'Ann O’Neil wrote', '[private] wrote'],
  [{ given: 'Jürgen', surname: 'Größ' }, 'with Juergen Groess', 'with [private]'],
  [
    { given: 'Jürgen', surname: 'Größ' },
    '&lt;J&uuml;rgen Gr&ouml;&szlig;&gt;',
    '&lt;[private]&gt;',
  ],
  [{ given: 'Émile', surname: 'Noël' }, '&agrave; &#201;mile No&#xEB;l.', '&agrave; [private].'],
  [{ given: 'Jürgen', surname: 'Berg' }, 'with J&amp;uuml;rgen Berg too', 'with [private] too'],
  [{ given: 'J&uuml;rgen', surname: 'Berg' }, 'with Jürgen Berg', 'with [private]'],
  [{ given: 'John "Jack"', surname: 'Smith' }, 'with Jack Smith', 'with [private]'],
  [{ given: 'Ana', surname: 'García López' }, 'con Ana García', 'con [private]'],
])('blanks %o', async (name, text, expected) => {
  expect(await blankNames(text, [buildHiddenPerson(name)])).toBe(expected);
});

describe('with Anna Maria Berg hidden', () => {
  const anna = buildHiddenPerson({ given: 'Anna Maria', surname: 'Berg' });

  test.each([
    ['Letter of A. Berg', 'Letter of [private]'],
    ['Letter of A Berg', 'Letter of [private]'],
    ['A Berg', '[private]'],
    ['A. M. Berg and A.M.Berg', '[private] and [private]'],
    ['A M Berg wrote', '[private] wrote'],
    ['by AM Berg', 'by [private]'],
    ['Berg, A. The family papers', '[private]. The family papers'],
    ['BERG, A. M.', '[private].'],
    ['M. A. Berg', 'M. [private]'],
    ['P.S. A. Berg called', 'P.S. [private] called'],
    ['a.berg@example.org', '[private]@example.org'],
    ['berg_a.jpg', '[private].jpg'],
    ['Maria Berg', '[private]'],
    ['A. Maria Berg', '[private]'],
    ['Berg, Maria', '[private]'],
    ['Anna geb. Berg', '[private]'],
    ['Maria Bergs Haus', '[private] Haus'],
    ['A. Berg’s house', '[private]’s house'],
    ['filia Annae Mariae Berg', 'filia [private]'],
  ])('%j becomes %j', async (text, expected) => {
    expect(await blankNames(text, [anna])).toBe(expected);
  });

  test.each([
    'Anna Berger',
    'Anna Berga',
    'Mario Berg',
    'Åberg',
    'J. A. Berg',
    'A. J. Berg',
    'Berg, A. J.',
    'John A. Berg',
    'She married a Berg',
    'A Berg family lived here',
    'Mr Berg, a farmer',
    'She m. Berg in 1900',
    'Flat 12A Berg Street',
    'He met Maria. Berg was far away.',
    'They left Berg. Maria stayed.',
  ])('%j stays', async (text) => {
    expect(await blankNames(text, [anna])).toBe(text);
  });

  test.each([
    ['Adam/Berg', 'A. Berg'],
    ['Adam/Berg', 'Berg, A.'],
    ['Eva Maria/Berg', 'Maria Berg'],
    ['Eva Anna/Berg', 'Eva Anna Berg'],
    ['Anna Sofia/Berg', 'Anna Berg'],
    ['Anna/Berg Olsen', 'Anna Berg Olsen'],
    ['Anna/Bergs', 'Anna Bergs'],
    ['Anne/Berg', 'Anne Berg'],
    ['Tom/Berg', 'Tom Berg, A. Smith'],
    ['Tom/Berg', 'Tom Berg, Anna Smith'],
  ])('the visible %s keeps %j', async (visibleName, text) => {
    expect(await blankNames(text, [anna, buildPerson('visible', visibleName, 'u')])).toBe(text);
  });

  test.each([
    ['Adam/Berg', 'A. M. Berg', '[private]'],
    ['Eva Anna/Berg', 'Anna Berg', '[private]'],
    ['Eva Anna/Berg', 'Eva, Anna Berg', 'Eva, [private]'],
    ['Anna Maria Luise/Berg', 'Anna Maria Berg', '[private]'],
    ['Tom/Berg', 'Berg, Tom\nBerg, A.', 'Berg, Tom\n[private].'],
    ['Tom/Berg', 'Berg, Tom Berg, Anna', 'Berg, Tom [private]'],
    ['Son of Anna/Berg', 'Son of Anna Berg', 'Son of [private]'],
    ['Son of Anna/Berg', 'A. Berg', '[private]'],
  ])('the visible %s does not keep %j', async (visibleName, text, expected) => {
    expect(await blankNames(text, [anna, buildPerson('visible', visibleName, 'u')])).toBe(expected);
  });
});

test.each([
  ['Anna', 'Berg', ['Anna M. Berg', 'Anna, née Berg']],
  ['Anna', 'Berg', ['Anna "Nan" Berg', 'Anna „Nan“ Berg']],
  ['Anna', 'Berg', ['Anna Olsen, née Berg', 'Anna Olsen geb. Berg']],
  ['Jean-Pierre', 'Roux', ['J.-P. Roux']],
  ['Ana', 'Silva Santos', ['Ana Santos']],
  ['Anna', 'Schulz', ['Anna Schulzens']],
  ['Anna', 'Kowalska', ['Annę Kowalską', 'Anny Kowalskiej', 'Annie Kowalskiej', 'A. Kowalskiej']],
  ['Olga', 'Kowalski', ['Olga Kowalska', 'Oldze Kowalskiej']],
  ['Agnieszka', 'Nowak', ['Agnieszce Nowak', 'Agnieszki Nowakowej']],
  ['Piotr', 'Kowalski', ['Piotra Kowalskiego', 'Piotrowi Kowalskiemu', 'Piotrze Kowalskim']],
  ['Paweł', 'Nowak', ['Pawła Nowaka', 'Pawłem Nowakiem']],
  ['Marie', 'Nováková', ['Marie Novákové', 'Marii Novákovou']],
  ['Karel', 'Čapek', ['Karla Čapka', 'Karlu Čapkovi', 'Karlem Čapkem', 'K. Čapka']],
  ['Jiří', 'Černý', ['Jiřího Černého', 'Jiřím Černým']],
  ['Анна', 'Петрова', ['Анну Петрову', 'Анной Петровой', 'Петровой Анны', 'А. Петровой']],
  ['Анна', 'Петрова', ['Анны Ивановны Петровой']],
  ['Сергей Ильич', 'Петров', ['Сергея Ильича Петрова', 'Сергеем Петровым', 'С. И. Петрову']],
  ['Лев', 'Толстой', ['Льва Толстого']],
  ['Тарас', 'Шевченко', ['Тараса Шевченко', 'Тарасом Шевченком']],
  ['Johannes', 'Müller', ['Johannis Müller', 'Johannem Müllerum']],
  ['Peter', 'Berg', ['Petrus Berg', 'Petri Bergii']],
  ['Anna', 'Müller', ['Annam Müller', 'Anna Müllerin', 'Annæ Müllerin']],
])('blanks %s %s as %j', async (given, surname, forms) => {
  const blanked = await blankNames(forms.join(' and '), [buildHiddenPerson({ given, surname })]);
  expect(blanked.split(' and ')).toEqual(forms.map(() => '[private]'));
});

test.each([
  ['Paul', 'Berg', 'Paula Berg'],
  ['Paul', 'Martin', 'Paula Martini'],
  ['Robert', 'William', 'Roberta Williams'],
  ['John', 'Green', 'John Greene'],
  ['John', 'Green', 'J. Greene'],
  ['Sara', 'Berg', "BERG'S FARM"],
  ['Ida', 'Berg', 'In Berg I met him'],
  ['Sarah', 'George', 'George S. Patton'],
  ['Living', 'Smith', 'L. Smith'],
  ['Anna', 'Berg', 'Anna (Olsen) Berg'],
  ['Anna', 'Berg', 'Anna, Eva née Berg'],
  ['Unknown', undefined, 'Unknown cause of death'],
  ['Private', undefined, 'Private in the 3rd Regiment'],
  ['May', undefined, 'Buried 3 May, will proved May 1850'],
])('the hidden %s %s does not blank %j', async (given, surname, text) => {
  expect(await blankNames(text, [buildHiddenPerson({ given, surname })])).toBe(text);
});

test('blanks a name with its suffix, though a visible person bears it without', async () => {
  const records = [
    buildHiddenPerson({ given: 'Tom', surname: 'Berg', suffix: 'Jr' }),
    buildPerson('father', 'Tom/Berg', 'm'),
  ];
  expect(await blankNames('Tom Berg and Tom Berg Jr', records)).toBe('Tom Berg and [private]');
});

test('keeps a name that a visible person bears too', async () => {
  const records = [
    buildHiddenPerson({ given: 'Ana', surname: 'Silva' }),
    buildPerson('namesake', 'Ana/Silva', 'f'),
  ];
  expect(await blankNames('Ana Silva', records)).toBe('Ana Silva');
});

test('a masked namesake does not count as visible', async () => {
  const records = [
    buildHiddenPerson({ given: 'Ana', surname: 'Silva' }),
    buildPerson('namesake', 'Ana/Silva', 'f'),
  ];
  expect(await blankNames('Ana Silva', records, { maskLiving: true })).toBe('[private]');
});

test('keeps a one-word name that is part of a visible name', async () => {
  const records = [
    buildHiddenPerson({ surname: 'Silva' }),
    buildPerson('visible', 'Rui/Silva', 'm'),
  ];
  expect(await blankNames('The Silva farm', records)).toBe('The Silva farm');
});

test('blanks a one-word name but not the ordinary word', async () => {
  const records = [buildHiddenPerson({ given: 'Will' })];
  expect(await blankNames('Will left no will', records)).toBe('[private] left no will');
});

test('blanks a one-word name that is also a month, outside a date', async () => {
  const records = [buildHiddenPerson({ given: 'May' })];
  expect(await blankNames('His wife May (1950)', records)).toBe('His wife [private] (1950)');
});

test.each([
  ['Richmond, Virginia, USA', 'Richmond, Virginia, USA'],
  ['House of Virginia Richmond, Ohio', 'House of [private], Ohio'],
])('with Virginia Richmond hidden, the place %j becomes %j', async (name, expected) => {
  const tree = await createTreeOf([
    buildHiddenPerson({ given: 'Virginia', surname: 'Richmond' }),
    { kind: 'place', id: 'place', name },
  ]);
  const exportable = await createExportableTree(tree, { locale });
  expect((await getRecord(exportable, 'place', 'place')).name).toBe(expected);
});

test('finds the namesake among many hidden names', async () => {
  const hiddenPersons = range(50).map((index) =>
    buildHiddenPerson({ given: 'Ana', surname: `Silva${index}` }, `hidden-${index}`),
  );
  const text = range(50)
    .map((index) => `Ana Silva${index}`)
    .join(' and ');
  const blanked = await blankNames(text, [
    ...hiddenPersons,
    buildPerson('namesake', 'Ana/Silva7', 'f'),
  ]);
  expect(blanked.match(/Ana \w+/g)).toEqual(['Ana Silva7']);
});
