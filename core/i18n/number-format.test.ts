import { createInstance } from 'i18next';
import { afterEach, expect, it, vi } from 'vitest';
import { registerNumberFormat } from './number-format';

async function createTranslator(language) {
  const instance = createInstance();
  const resources = { [language]: { translation: { total: '{{total, number}}' } } };
  const t = await instance.init({ lng: language, resources });
  registerNumberFormat(instance);
  return t;
}

afterEach(() => vi.restoreAllMocks());

it("uses the language's separators", async () => {
  const t = await createTranslator('de');
  expect(t('total', { total: 12345.5 })).toBe('12.345,5');
});

it('creates no formatter for further values', async () => {
  const t = await createTranslator('en');
  t('total', { total: 1 });
  const constructorSpy = vi.spyOn(Intl, 'NumberFormat');
  t('total', { total: 2 });
  expect(constructorSpy).not.toHaveBeenCalled();
});
