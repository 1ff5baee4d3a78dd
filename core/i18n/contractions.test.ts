import { expect, it } from 'vitest';
import { createLocale } from './locale';

it.each([
  ['Anne', 'Famille d’Anne'],
  ['Émile', 'Famille d’Émile'],
  ['Hélène', 'Famille d’Hélène'],
  ['Yves', 'Famille d’Yves'],
  ['Hans', 'Famille de Hans'],
  ['Yolande', 'Famille de Yolande'],
  ['Le Gall', 'Famille de Le Gall'],
])('writes the French "de" before %s', (name, expectedText) => {
  expect(createLocale('fr').t('changes:familyOfOne', { name })).toBe(expectedText);
});

it.each([
  ['es', 'Isabel', 'Leo e Isabel'],
  ['es', 'Hilario', 'Leo e Hilario'],
  ['es', 'Hierro', 'Leo y Hierro'],
  ['es', 'Yolanda', 'Leo y Yolanda'],
  ['it', 'Elena', 'Leo ed Elena'],
  ['it', 'Edoardo', 'Leo e Edoardo'],
])('writes "and" in %s before %s', (language, otherName, expectedText) => {
  expect(createLocale(language).t('kinship:couple', { name: 'Leo', otherName })).toBe(expectedText);
});

it('does not change the interpolated values', () => {
  const params = { name: 'Ana de Oliveira', otherName: 'Oliveira {{name}}' };
  expect(createLocale('fr').t('changes:familyOfTwo', params)).toBe(
    'Famille d’Ana de Oliveira et Oliveira {{name}}',
  );
});
