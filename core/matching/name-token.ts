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
  /** The edit distances measured so far. A tree compares the same few spellings over and over. */
  editCounts: Map<string, number>;
}

export type TokenSimilarity = 'same' | 'similar' | 'different';

const WORD_SEPARATORS = /[\s!-&(-/:-@[-`{-~]+/;
const LATIN_WORD = /^[a-z]+$/;
const DIGIT = /\d/;
const LONG_NAME_LENGTH = 10;
const SHORT_NAME_LENGTH = 3;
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
    editCounts: new Map(),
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
  if (length < SHORT_NAME_LENGTH) return 0;
  if (a.sound === b.sound || a.germanSound === b.germanSound)
    return Math.min(3, Math.floor(length / 2.5));
  if (length === SHORT_NAME_LENGTH)
    return a.letterMask === b.letterMask || a.text[0] === b.text[0] ? 1 : 0;
  return length >= LONG_NAME_LENGTH ? 2 : 1;
}

/** Words with differing numbers, such as "child1" and "child2", are never close. */
function getEditCount(a: NameToken, b: NameToken): number {
  let editCount = a.editCounts.get(b.text);
  if (editCount === undefined) {
    editCount =
      DIGIT.test(a.text) && DIGIT.test(b.text)
        ? Infinity
        : measureEditDistance(a.text, b.text).steps;
    a.editCounts.set(b.text, editCount);
  }
  return editCount;
}

export function compareTokens(a: NameToken, b: NameToken): TokenSimilarity {
  const differingLetterCount = countBits(a.letterMask ^ b.letterMask);
  if (differingLetterCount > MAX_DIFFERING_LETTERS) return 'different';
  if (differingLetterCount === 0 && a.text === b.text) return 'same';
  const allowedEditCount = getAllowedEditCount(a, b);
  // One edit changes the length by at most one, and the set of letters by at most two.
  const minEditCount = Math.max(Math.abs(a.text.length - b.text.length), differingLetterCount / 2);
  return minEditCount <= allowedEditCount && getEditCount(a, b) <= allowedEditCount
    ? 'similar'
    : 'different';
}
