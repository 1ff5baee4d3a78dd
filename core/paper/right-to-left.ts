/** Hebrew, Arabic and the scripts between them, with their presentation forms. */
const LETTERS = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z\\u00c0-\\u058f';
const EMBEDDING_START = '\u202b';
const EMBEDDING_END = '\u202c';

const FIRST_LETTER = new RegExp(`^[^${LEFT_TO_RIGHT_LETTERS}]*[${LETTERS}]`);
const LEFT_TO_RIGHT_WORD = new RegExp(`[\\d${LEFT_TO_RIGHT_LETTERS}]+`, 'g');

/**
 * Captures what a text engine must get in one piece to order it correctly: an embedding, or
 * right-to-left words with the numbers and brackets among and after them.
 */
export const RIGHT_TO_LEFT_PHRASE = new RegExp(
  `(${EMBEDDING_START}.*${EMBEDDING_END}|[${LETTERS}](?:[^${LEFT_TO_RIGHT_LETTERS}]*[${LETTERS}\\d)\\]])?)`,
);

export function startsRightToLeft(text: string): boolean {
  return FIRST_LETTER.test(text);
}

/** Makes a text engine set `line` from the right, including its Latin words and final punctuation. */
export function embedRightToLeft(line: string): string {
  return EMBEDDING_START + line + EMBEDDING_END;
}

function reverseText(text: string): string {
  return Array.from(text).reverse().join('');
}

/** Returns the characters of one run from left to right, the order in which PDF stores text. */
export function toVisualOrder(run: string): string {
  if (!RIGHT_TO_LEFT_PHRASE.test(run)) return run;
  const text = run.replace(EMBEDDING_START, '').replace(EMBEDDING_END, '');
  return reverseText(text).replace(LEFT_TO_RIGHT_WORD, reverseText);
}
