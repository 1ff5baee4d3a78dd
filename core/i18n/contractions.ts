import type { PostProcessorModule } from 'i18next';
import type { Language } from './languages';

/** Replaces `ending` of the preceding words when the inserted value starts with `start`. */
type Contraction = [ending: RegExp, start: RegExp, replacement: string];

/** A vowel, a "y" that sounds like one, or the mute "h" of a French given name. */
const FRENCH_VOWEL_SOUND =
  /^([aeiouàáâäæéèêëíîïóôöøœúùûü]|y[^aeiouéè]|h(adrien|ector|[eé]l[eéè]n|[eé]lo[iï]s|enri(?!k|qu)|ercule|ermin|erv[eé]|ilaire|ippolyte|onor|orace|ortense|ubert|ugu|yacinthe))/i;

/** Numbers and months that start with a vowel: otto, undici, aprile, agosto and ottobre. */
const ITALIAN_VOWEL_DATE = /^((8|11)\b|apr|ago|ott)/;

const CONTRACTIONS: Partial<Record<Language, Contraction[]>> = {
  en: [[/ a $/, /^(?!uni|eu|us[eu])([aeiou]|hono|heir)/, ' an ']],
  fr: [[/(^| )(d|qu)e $/i, FRENCH_VOWEL_SOUND, '$1$2’']],
  es: [
    [/ y $/, /^(h?[ií](?![aeo])|y[^aeiouáéíóú])/i, ' e '],
    [/ o $/, /^(h?[oó]|8|11\b)/i, ' u '],
  ],
  it: [
    [/\bil $/, ITALIAN_VOWEL_DATE, 'l’'],
    [/\b(del|dal|al|nel) $/, ITALIAN_VOWEL_DATE, '$1l’'],
    [/ (de)?i $/, /^(8|11\b)/, ' $1gli '],
    [/(^| )a $/, /^a(?!d)/i, '$1ad '],
    [/ e $/, /^e(?!d)/i, ' ed '],
  ],
};

const WORDS_BEFORE_PLACEHOLDER = /[^{}]+(?=\{\{(\w+))/g;

/** Returns `words` as they are written directly before `value`: "d’" for "de " before "Anne". */
export function contractWords(words: string, value: string, language: Language): string {
  const contraction = CONTRACTIONS[language]?.find(
    ([ending, start]) => start.test(value) && ending.test(words),
  );
  return contraction ? words.replace(contraction[0], contraction[2]) : words;
}

function mayNeedContraction(text: string, value: unknown, language: Language): boolean {
  if (typeof value !== 'string' && typeof value !== 'number') return false;
  const contractions = CONTRACTIONS[language] ?? [];
  return contractions.some(([, start]) => start.test(String(value))) && text.includes(` ${value}`);
}

/**
 * Applies `contractWords` before each interpolated value. It rewrites the template, not the
 * result, so a value such as "Maria de Oliveira" is never changed.
 */
export const contractionProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'contractions',
  process(text, keys, params, translator) {
    const language: Language = params.lng ?? translator.language;
    if (!Object.values(params).some((value) => mayNeedContraction(text, value, language)))
      return text;
    const template: string = translator.translate(keys, {
      ...params,
      skipInterpolation: true,
      postProcess: [],
    });
    const contractedTemplate = template.replace(WORDS_BEFORE_PLACEHOLDER, (words, name: string) =>
      contractWords(words, String(params[name] ?? ''), language),
    );
    return translator.interpolator.interpolate(contractedTemplate, params, language, params);
  },
};
