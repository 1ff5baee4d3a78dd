import { buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import range from 'lodash/range';
import { expect, test } from 'vitest';
import { createLocale } from '../i18n/locale';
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
