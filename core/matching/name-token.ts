import { colognePhonetic } from 'cologne-phonetic';
import measureEditDistance from 'damerau-levenshtein';
import { doubleMetaphone } from 'double-metaphone';
import { foldText } from '../text/fold';
import { getBaseName } from './given-name-variants';

/** One folded word of a name, with the codes that comparisons need. */
export interface NameToken {
  text: string;
  /** The Double Metaphone code, or `text` for a script that has none. */
  sound: string;
  germanSound: string;
  /** One bit for each letter that occurs. It rules most pairs out before any edit distance. */
  letterMask: number;
  baseName?: string;
}

export type TokenSimilarity = 'same' | 'similar' | 'different';

const WORD_SEPARATORS = /[\s!-&(-/:-@[-`{-~]+/;
const LATIN_WORD = /^[a-z]+$/;
const DIGIT = /\d/;
const LONG_NAME_LENGTH = 10;
const MAX_DIFFERING_LETTERS = 4;

/** Splits `text` into folded words. An apostrophe does not end a word. */
export function splitWords(text: string | undefined): string[] {
  return text ? foldText(text).replace(/'/g, '').split(WORD_SEPARATORS).filter(Boolean) : [];
}

export function createNameToken(text: string): NameToken {
  const isLatin = LATIN_WORD.test(text);
  let letterMask = 0;
  for (let index = 0; index < text.length; index++)
    letterMask |= 1 << (text.charCodeAt(index) % 31);
  return {
    text,
    sound: (isLatin && doubleMetaphone(text)[0]) || text,
    germanSound: (isLatin && colognePhonetic(text)) || text,
    letterMask,
    baseName: getBaseName(text),
  };
}

function countBits(mask: number): number {
  let bitCount = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) bitCount++;
  return bitCount;
}

/** Returns how many edits may separate two spellings of one name. Names that sound alike get more. */
function getAllowedEditCount(a: NameToken, b: NameToken): number {
  const length = Math.max(a.text.length, b.text.length);
  if (a.sound === b.sound || a.germanSound === b.germanSound)
    return Math.min(3, Math.floor(length / 2.5));
  if (countBits(a.letterMask ^ b.letterMask) > MAX_DIFFERING_LETTERS || length < 4) return 0;
  return length >= LONG_NAME_LENGTH ? 2 : 1;
}

export function compareTokens(a: NameToken, b: NameToken): TokenSimilarity {
  if (a.text === b.text) return 'same';
  const allowedEditCount = getAllowedEditCount(a, b);
  if (allowedEditCount === 0 || Math.abs(a.text.length - b.text.length) > allowedEditCount)
    return 'different';
  if (DIGIT.test(a.text) && DIGIT.test(b.text)) return 'different';
  return measureEditDistance(a.text, b.text).steps <= allowedEditCount ? 'similar' : 'different';
}
