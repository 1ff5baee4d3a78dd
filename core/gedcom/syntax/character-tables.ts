/** The characters of the bytes 0x80 to 0xFF, sixteen to a row. */
export type CharacterTable = string;

/** Marks a byte that a table does not define. */
export const UNDEFINED_CHARACTER = '?';

/** What a decoder that does not throw returns for an undefined byte. */
export const REPLACEMENT_CHARACTER = '\ufffd';

export const ASCII_TABLE: CharacterTable = UNDEFINED_CHARACTER.repeat(128);

export const IBMPC_TABLE: CharacterTable = [
  'ÇüéâäàåçêëèïîìÄÅ',
  'ÉæÆôöòûùÿÖÜ¢£¥₧ƒ',
  'áíóúñÑªº¿⌐¬½¼¡«»',
  '░▒▓│┤╡╢╖╕╣║╗╝╜╛┐',
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧',
  '╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀',
  'αßΓπΣσµτΦΘΩδ∞φε∩',
  '≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0',
].join('');

export const ANSEL_TABLE: CharacterTable = [
  '?????????????\u200d\u200c?',
  '????????????????',
  '?ŁØĐÞÆŒʹ·♭®±ƠƯʼ?',
  'ʻłøđþæœʺı£ð?ơư□■',
  '°ℓ℗©♯¿¡ß€????eoß',
  '????????????????',
  '\u0309\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030c\u030a\ufe20\ufe21\u0315\u030b\u0310',
  '\u0327\u0328\u0323\u0324\u0325\u0333\u0332\u0326\u031c\u032e\ufe22\ufe23\u0338?\u0313?',
].join('');

const MARKS_AND_LETTER = /([\u0300-\u036f\ufe20-\ufe23]+)(.?)/g;

/** ANSEL writes combining marks before their letter, Unicode after it. */
export function composeAnselMarks(text: string): string {
  const reorderedText = text.replace(MARKS_AND_LETTER, '$2$1');
  return reorderedText === text ? text : reorderedText.normalize('NFC');
}
