import { getFontFaceId } from './font-faces';
import { getFontMetrics, MISSING_GLYPH } from './font-metrics';
import { RIGHT_TO_LEFT_PHRASE } from './right-to-left';
import type { Font } from './scene';

/** Every bundled face covers printable ASCII and the letters of Latin-1. */
const BEYOND_LATIN_1 = /[^\x20-\x7e\xc0-\xff]/;
const CONTROL_CHARACTERS = /[\x00-\x1f\x7f-\x9f\u2028\u2029\ufffe\uffff]/g;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
const NEUTRAL_CHARACTER = /[\s.,:;'"’()/-]/;

/** Returns `text` composed, and without the characters that XML forbids or that have no glyph. */
export function normalizeLine(text: string): string {
  if (!BEYOND_LATIN_1.test(text)) return text;
  return text
    .replace(LONE_SURROGATES, '\ufffd')
    .normalize('NFC')
    .replace(CONTROL_CHARACTERS, ' ')
    .replaceAll('\u202f', '\u00a0');
}

export interface TextRun {
  text: string;
  needsSystemFont: boolean;
}

function splitLeftToRightText(text: string, font: Font): TextRun[] {
  const { advances } = getFontMetrics(getFontFaceId(font));
  const isMissing = (index: number): boolean => advances[text.charCodeAt(index)] === MISSING_GLYPH;

  const runs: TextRun[] = [];
  for (let start = 0, end = 1; start < text.length; start = end++) {
    const needsSystemFont = isMissing(start);
    for (let index = end; index < text.length; index++) {
      if (isMissing(index) === needsSystemFont) end = index + 1;
      else if (!needsSystemFont || !NEUTRAL_CHARACTER.test(text[index])) break;
    }
    runs.push({ text: text.slice(start, end), needsSystemFont });
  }
  return runs;
}

/** Splits `text` where it enters or leaves a script that `font` lacks. A phrase in such a script stays one run. */
export function splitByCoverage(text: string, font: Font): TextRun[] {
  if (!BEYOND_LATIN_1.test(text)) return [{ text, needsSystemFont: false }];
  // `split` returns the captured phrases at the odd indices.
  return text
    .split(RIGHT_TO_LEFT_PHRASE)
    .flatMap((part, index) =>
      index % 2 === 1 ? { text: part, needsSystemFont: true } : splitLeftToRightText(part, font),
    );
}
