import once from 'lodash/once';
import { LANGUAGES } from './languages';
import { createLocale, type Locale } from './locale';

export const getAllLocales = once((): Locale[] =>
  LANGUAGES.map((language) => createLocale(language)),
);
