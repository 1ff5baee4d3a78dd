import { foldText } from '../text/fold';

/** A run of letters, a run of digits, or one character of a script that is written without spaces. */
const WORD =
  /[A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u02c0-\u1fff]+|\d+|[\u3040-\ud7af\uf900-\ufaff]/g;

const SINGLE_LETTER = /^[^\d\u3040-\uffff]$/;

/** An escaped space, comma or quote, the name of a query parameter, or an HTML tag without attributes. */
const ENCODED_SEPARATOR = /%2[02C]|&[\w.]+=|<\/?(?:[biup]|br|em|strong|span)\/?>/gi;

export interface Word {
  text: string;
  start: number;
  end: number;
  /** The characters between the previous word, or the start of the text, and this word. */
  separatorBefore: string;
  separatorAfter: string;
}

/** An inclusive range of indexes into the words of a text. */
export interface WordRange {
  firstIndex: number;
  lastIndex: number;
}

/** Replaces each separator of a URL or of HTML with as many spaces, which keeps the offsets. */
function decodeSpaces(text: string): string {
  return text.replace(ENCODED_SEPARATOR, (separator) => ' '.repeat(separator.length));
}

export function splitWords(text: string): string[] {
  return decodeSpaces(text).match(WORD) ?? [];
}

export function locateWords(text: string): Word[] {
  const spacedText = decodeSpaces(text);
  const separators = spacedText.split(WORD);
  let end = 0;
  return (spacedText.match(WORD) ?? []).map((word, index) => {
    const separatorBefore = separators[index];
    const start = end + separatorBefore.length;
    end = start + word.length;
    return { text: word, start, end, separatorBefore, separatorAfter: separators[index + 1] };
  });
}

export function isSingleLetter(word: string): boolean {
  return word.length <= 2 && SINGLE_LETTER.test(foldText(word));
}

export function startsInLowerCase(word: string): boolean {
  return word[0] !== word[0].toUpperCase();
}
