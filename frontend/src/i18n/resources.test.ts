import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@kinbough/core/i18n/languages';
import { CORE_RESOURCES } from '@kinbough/core/i18n/resources';
import difference from 'lodash/difference';
import { describe, expect, it } from 'vitest';
import { loadTexts } from './resources';

const APP_RESOURCES = {};
for (const language of LANGUAGES) APP_RESOURCES[language] = await loadTexts(language);

const SOURCE_DIRECTORIES = ['core', 'backend/src', 'frontend/app', 'frontend/src'];

function listTexts(value, key) {
  if (typeof value === 'string') return [[key, value]];
  const separator = key.includes(':') ? '.' : ':';
  return Object.entries(value).flatMap(([name, child]) =>
    listTexts(child, key ? key + separator + name : name),
  );
}

/** Returns the texts by key, with all plural and context variants of a key joined. */
function getTextsByKey(language) {
  const textsByKey = new Map();
  for (const [variantKey, text] of listTexts(APP_RESOURCES[language], '')) {
    const key = variantKey.replace(/_[^.]*$/, '');
    textsByKey.set(key, `${textsByKey.get(key) ?? ''} ${text}`);
  }
  return textsByKey;
}

const listParameters = (text = '') =>
  Array.from(text.matchAll(/{{\s*(\w+)/g), ([, name]) => name).filter((name) => name !== 'count');

const englishTexts = getTextsByKey('en');
const englishKeys = [...englishTexts.keys()];

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = getTextsByKey(language);

  it('has every English key', () => {
    expect(englishKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  it('keeps the parameters of every text', () => {
    const losesParameter = (key) =>
      difference(listParameters(englishTexts.get(key)), listParameters(texts.get(key))).length > 0;
    // Narratives leave out pronouns where the language does.
    const checkedKeys = englishKeys.filter(
      (key) => texts.has(key) && !key.startsWith('narrative:'),
    );
    expect(checkedKeys.filter(losesParameter)).toEqual([]);
  });

  it('names the Reports tab as the gallery names reports', () => {
    expect(texts.get('common:tabs.Reports')).toBe(texts.get('reportViewer:gallery.reports'));
  });

  it('has every plural form that the language needs', () => {
    const keys = listTexts(APP_RESOURCES[language], '').map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys
      .filter((key) => /(?<!_ordinal)_other$/.test(key))
      .flatMap((key) => pluralCategories.map((category) => key.replace(/other$/, category)));
    expect(difference(expectedKeys, keys)).toEqual([]);
  });
});

function listKeysInSource(directories) {
  const keyPattern = new RegExp(
    `['"\`]((?:${Object.keys(APP_RESOURCES.en).join('|')}):[\\w.]*\\w)(?:['"]|\\.\\$)`,
    'g',
  );
  return directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.includes('node_modules'))
      .flatMap((path) =>
        Array.from(
          readFileSync(join(directory, path), 'utf8').matchAll(keyPattern),
          ([, key]) => key,
        ),
      ),
  );
}

it('has an English text for every key that the source names', () => {
  const isDefined = (key) =>
    englishTexts.has(key) || englishKeys.some((definedKey) => definedKey.startsWith(`${key}.`));
  expect(listKeysInSource(SOURCE_DIRECTORIES).filter((key) => !isDefined(key))).toEqual([]);
});

it('uses no frontend namespace in core or the backend', () => {
  const isCoreKey = (key) => key.split(':')[0] in CORE_RESOURCES.en;
  expect(listKeysInSource(['core', 'backend/src']).filter((key) => !isCoreKey(key))).toEqual([]);
});
