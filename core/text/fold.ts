const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7]/g;

/** Characters that Unicode does not decompose into a base letter and a mark. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
  '’': "'",
  ʼ: "'",
};
const REPLACEABLE = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Lower-cases `text` and removes its accents, for searching, sorting and matching. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (!NON_ASCII.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACEABLE, (character) => REPLACEMENTS[character]);
}
