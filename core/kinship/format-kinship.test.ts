import { expect, it } from 'vitest';
import { LANGUAGES } from '../i18n/languages';
import { formatKinship, formatKinshipToUser } from './format-kinship';

function buildLineage(up, down, sex, overrides = {}) {
  return { type: 'lineage', up, down, sex, relation: 'birth', isHalf: false, ...overrides };
}

function buildMarriage(sex) {
  return { type: 'partnership', familyType: 'married', isDissolved: false, laterChildIds: [], sex };
}

function formatInAllLanguages(format, steps) {
  return LANGUAGES.map((language) => format({ steps }, language)).join(' | ');
}

it.each([
  ['mother | mère | madre | mãe | Mutter | madre', [buildLineage(1, 0, 'f')]],
  [
    'great-grandfather | arrière-grand-père | bisabuelo | bisavô | Urgroßvater | bisnonno',
    [buildLineage(3, 0, 'm')],
  ],
  [
    '5th great-grandmother | aïeule à la 7e génération | 6.ª abuela | 6.ª avó | 5×-Urgroßmutter | antenata di 7ª generazione',
    [buildLineage(7, 0, 'f')],
  ],
  [
    'granddaughter | petite-fille | nieta | neta | Enkelin | nipote diretta',
    [buildLineage(0, 2, 'f')],
  ],
  [
    'great-uncle | grand-oncle | tío abuelo | tio-avô | Großonkel | prozio',
    [buildLineage(3, 1, 'm')],
  ],
  [
    'great-niece | petite-nièce | sobrina nieta | sobrinha-neta | Großnichte | pronipote',
    [buildLineage(1, 3, 'f')],
  ],
  [
    'first cousin | cousine germaine | prima hermana | prima | Cousine | cugina',
    [buildLineage(2, 2, 'f')],
  ],
  [
    'second cousin | cousin issu de germain | primo segundo | primo em 2.º grau | Cousin 2. Grades | cugino di 2º grado',
    [buildLineage(3, 3, 'm')],
  ],
  [
    'first cousin once removed | cousin au 5e degré | tío segundo | tio em 2.º grau | Onkel 2. Grades | zio di 2º grado',
    [buildLineage(3, 2, 'm')],
  ],
  [
    'half-sister | demi-sœur | media hermana | meia-irmã | Halbschwester | sorella unilaterale',
    [buildLineage(1, 1, 'f', { isHalf: true })],
  ],
  [
    'adopted daughter | fille adoptive | hija adoptiva | filha adotiva | Adoptivtochter | figlia adottiva',
    [buildLineage(0, 1, 'f', { relation: 'adopted' })],
  ],
  [
    'stepfather | beau-père | padrastro | padrasto | Stiefvater | patrigno',
    [buildLineage(1, 0, 'm', { relation: 'step' })],
  ],
  [
    'sibling | frère ou sœur | hermano o hermana | irmão ou irmã | Bruder oder Schwester | fratello o sorella',
    [buildLineage(1, 1, 'u')],
  ],
  [
    'daughter-in-law | belle-fille | nuera | nora | Schwiegertochter | nuora',
    [buildLineage(0, 1, 'm'), buildMarriage('f')],
  ],
])('names %s', (expected, steps) => {
  expect(formatInAllLanguages(formatKinship, steps)).toBe(expected);
});

it.each([
  [
    'your father | votre père | su padre | seu pai | Ihr Vater | suo padre',
    [buildLineage(1, 0, 'm')],
  ],
  [
    'your great-grandmother | votre arrière-grand-mère | su bisabuela | sua bisavó | Ihre Urgroßmutter | la sua bisnonna',
    [buildLineage(3, 0, 'f')],
  ],
])('addresses the user with %s', (expected, steps) => {
  expect(formatInAllLanguages(formatKinshipToUser, steps)).toBe(expected);
});

it.each([
  ['en', "your wife's uncle's wife"],
  ['fr', 'épouse de l’oncle de votre épouse'],
  ['es', 'esposa del tío de su esposa'],
  ['pt', 'esposa do tio da sua esposa'],
  ['de', 'Ehefrau des Onkels Ihrer Ehefrau'],
  ['it', 'moglie dello zio di sua moglie'],
])('inflects a chain in %s', (language, expected) => {
  const steps = [buildMarriage('f'), buildLineage(2, 1, 'm'), buildMarriage('f')];
  expect(formatKinshipToUser({ steps }, language)).toBe(expected);
});

it.each([
  [13, 16, '12th cousin three times removed'],
  [23, 0, '21st great-grandfather'],
])('counts %i up and %i down in English', (up, down, expected) => {
  expect(formatKinship({ steps: [buildLineage(up, down, 'm')] }, 'en')).toBe(expected);
});
