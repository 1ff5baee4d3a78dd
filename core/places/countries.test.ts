import { expect, it } from 'vitest';
import { getCountryName, getPlaceCountryCode } from './countries';

it.each([
  ['Whitby, England', 'GB'],
  ['Cork, Ireland', 'IE'],
  ['Potsdam, Preussen', 'DE'],
  ['Köln, Allemagne,', 'DE'],
  ['Boston, U.S.A.', 'US'],
  ['Boston, États-Unis', 'US'],
  ['Dayton, Ohio', 'US'],
  ['Athens, Georgia', undefined],
  ['Split, Yugoslavia', undefined],
  ['Whitby', undefined],
])('reads the country of %s as %s', (name, countryCode) => {
  expect(getPlaceCountryCode({ name })).toBe(countryCode);
});

it('prefers the stored code to the name', () => {
  expect(getPlaceCountryCode({ name: 'Breslau, Prussia', countryCode: 'PL' })).toBe('PL');
});

it.each([
  ['US', 'en', 'United States'],
  ['GB', 'en', 'United Kingdom'],
  ['RU', 'en', 'Russia'],
  ['DE', 'fr', 'Allemagne'],
])('names %s in %s as %s', (countryCode, language, name) => {
  expect(getCountryName(countryCode, language)).toBe(name);
});
