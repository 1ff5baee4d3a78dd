import { describe, expect, it, vi } from 'vitest';
import { cacheTranslations, MAX_CACHED_TEXT_COUNT } from './cache-translations';

function createTranslator() {
  const translate = vi.fn((key, params) => `${key} ${params?.name}`);
  return { translate, t: cacheTranslations(translate) };
}

describe('cacheTranslations', () => {
  it('translates a repeated text once', () => {
    const { translate, t } = createTranslator();
    t('greeting', { name: 'Ana' });
    expect(t('greeting', { name: 'Ana' })).toBe('greeting Ana');
    expect(translate).toHaveBeenCalledOnce();
  });

  it('distinguishes texts by their parameters', () => {
    const { t } = createTranslator();
    t('greeting', { name: 'Ana' });
    expect(t('greeting', { name: 'Ben' })).toBe('greeting Ben');
  });

  it('evicts texts beyond its capacity', () => {
    const { translate, t } = createTranslator();
    for (let name = 0; name <= MAX_CACHED_TEXT_COUNT; name++) t('greeting', { name });
    translate.mockClear();
    t('greeting', { name: 0 });
    expect(translate).toHaveBeenCalledOnce();
  });
});
