import { getBaseName } from '../matching/given-name-variants';
import { foldText } from '../text/fold';
import { isSingleLetter, startsInLowerCase, type Word, type WordRange } from './name-words';

const CLAUSE_END = /[,;:!?]/;
const SENTENCE_END = /\.\W*\s/;
const SENTENCE_START = /[.:!?\n]/;
const BETWEEN_INITIALS = /^\.?[ -]?$/;
const FILE_NAME_SEPARATOR = /^[._+-]$/;
const APOSTROPHE = /^['’´`]$/;

/** Articles, conjunctions and prepositions. */
const ONE_LETTER_WORD = /^[AÀEOYUVWZАВИКОСУЯ]$/;

/** Tells whether a clause or a sentence ends with `word`. */
export function endsClause({ text, separatorAfter }: Word): boolean {
  if (CLAUSE_END.test(separatorAfter)) return true;
  return SENTENCE_END.test(separatorAfter) && !isSingleLetter(text);
}

/** Tells whether the word at `index` is written as an initial, unlike those in "Berg's" and "Berg, a farmer". */
export function isInitial(words: readonly Word[], index: number): boolean {
  if (index < 0 || index >= words.length || !isSingleLetter(words[index].text)) return false;
  const { text, separatorBefore, separatorAfter } = words[index];
  const isInsideWord = (separator: string): boolean =>
    separator === '' || APOSTROPHE.test(separator);
  if (index > 0 && isInsideWord(separatorBefore)) return false;
  if (index < words.length - 1 && isInsideWord(separatorAfter)) return false;
  if (startsInLowerCase(text)) return FILE_NAME_SEPARATOR.test(separatorAfter);
  if (!separatorAfter.startsWith(' ') || words.length === 2) return true;
  const startsSentence = index === 0 || SENTENCE_START.test(separatorBefore);
  const hasAdjacentLetter = [words[index - 1], words[index + 1]].some(
    (word) => word && isSingleLetter(word.text),
  );
  return hasAdjacentLetter || (text !== 'I' && !(startsSentence && ONE_LETTER_WORD.test(text)));
}

/** Tells whether a further initial makes `given` part of another name, as "A." is in "J. A. Berg". */
function hasFurtherInitial(words: readonly Word[], given: WordRange, surname: WordRange): boolean {
  if (surname.firstIndex < given.firstIndex) {
    const { separatorAfter } = words[given.lastIndex];
    return BETWEEN_INITIALS.test(separatorAfter) && isInitial(words, given.lastIndex + 1);
  }
  const index = given.firstIndex - 1;
  if (!isInitial(words, index)) return false;
  const { text, separatorBefore, separatorAfter } = words[index];
  // "M." also abbreviates Monsieur, and "P.S." or "N.Y." can precede a name.
  const isAbbreviation = text === 'M' || (separatorBefore === '.' && separatorAfter === '. ');
  return BETWEEN_INITIALS.test(separatorAfter) && !startsInLowerCase(text) && !isAbbreviation;
}

/** Tells whether `given` is the middle initial of another name, as in "John A. Berg" or "George S. Patton". */
function isMiddleInitial(words: readonly Word[], { firstIndex, lastIndex }: WordRange): boolean {
  const [previousWord, nextWord] = [words[firstIndex - 1], words[lastIndex + 1]];
  if (!previousWord || !nextWord || !isSingleLetter(words[firstIndex].text)) return false;
  return (
    previousWord.separatorAfter === ' ' &&
    BETWEEN_INITIALS.test(nextWord.separatorBefore) &&
    [previousWord, nextWord].every(({ text }) => text[0] !== text[0].toLowerCase()) &&
    getBaseName(foldText(previousWord.text)) !== undefined
  );
}

/** Tells whether punctuation and case let the adjacent ranges `given` and `surname` read as one whole name. */
export function isWrittenAsName(
  words: readonly Word[],
  given: WordRange,
  surname: WordRange,
): boolean {
  const isSurnameFirst = surname.firstIndex < given.firstIndex;
  const boundaryWord = words[isSurnameFirst ? surname.lastIndex : given.lastIndex];
  const isInvertedWithComma = isSurnameFirst && boundaryWord.separatorAfter.trim() === ',';
  if (endsClause(boundaryWord) && !isInvertedWithComma) return false;
  for (let index = given.firstIndex; index <= given.lastIndex; index++) {
    const { text } = words[index];
    if (!isSingleLetter(text)) continue;
    if (!isInitial(words, index)) return false;
    if (startsInLowerCase(text) && !FILE_NAME_SEPARATOR.test(boundaryWord.separatorAfter))
      return false;
  }
  return !hasFurtherInitial(words, given, surname) && !isMiddleInitial(words, given);
}
