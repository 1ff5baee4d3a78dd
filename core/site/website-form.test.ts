import { expect, it } from 'vitest';
import { createDefaultSettings, parseWebsiteForm, WEBSITE_FORM_SCHEMA } from './website-form';

const VALUES = {
  ...createDefaultSettings('Müller & Søn (2024)', 'root', true),
  hasPassword: false,
};

it('suggests an address from the title', () => {
  expect(VALUES.slug).toBe('muller-son-2024');
});

it.each([
  [{ isProtected: true }, false],
  [{ isProtected: true, newPassword: '1234567' }, false],
  [{ isProtected: true, newPassword: '12345678' }, true],
  [{ isProtected: true, hasPassword: true }, true],
  [{ isProtected: true, hasPassword: true, newPassword: '1234567' }, false],
  [{ isProtected: false, newPassword: '1' }, true],
  [{ slug: 'two words' }, false],
])('judges %o as valid: %s', (overrides, expected) => {
  expect(WEBSITE_FORM_SCHEMA.isValidSync({ ...VALUES, ...overrides })).toBe(expected);
});

it('drops a typed password when protection is off', () => {
  expect(parseWebsiteForm({ ...VALUES, newPassword: '1' }).newPassword).toBeUndefined();
});
