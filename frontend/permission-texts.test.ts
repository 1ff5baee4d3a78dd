import { LANGUAGES } from '@kinbough/core/i18n/languages';
import { expect, it } from 'vitest';
import permissionTexts from './permission-texts.json';

it.each(LANGUAGES)('has every iOS permission text in %s', (language) => {
  expect(Object.keys(permissionTexts[language].ios)).toEqual(Object.keys(permissionTexts.en.ios));
});
