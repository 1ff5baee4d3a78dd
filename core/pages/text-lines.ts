import { findFittingLength, measureText } from '../paper/measure-text';
import type { Font } from '../paper/scene';
import type { Cell, Span } from '../reports/document';
import { toInlines, toSpan } from '../reports/rich-text';
import type { PageCanvas } from './slices';

const NOTE_MARK_SCALE = 0.66;
const NOTE_MARK_RISE = 0.5;
/** A line whose spaces would have to grow by more than this share of the font size stays ragged. */
const MAX_WORD_SPACING = 0.45;
/** A word with the spaces, hyphens or slashes after which a line can break. "1657/58" is one word. */
const WORD = /(?:\d\/(?=\d)|[^ /-])+[ /-]*|[ /-]+/g;
const BREAK_AFTER = ' /-';
/** Absorbs rounding when a column is exactly as wide as its text. */
const WIDTH_TOLERANCE = 0.01;

interface Run {
  span: Span;
  text: string;
  font: Font;
  width: number;
}

export type Line = Run[];

function createRun(span: Span, text: string, font: Font): Run {
  return { span, text, font, width: measureText(text, font) };
}

function createRuns(text: Cell, font: Font): Run[] {
  const runs: Run[] = [];
  for (const inline of toInlines(text)) {
    if (inline === '') continue;
    const span = toSpan(inline);
    let spanFont = font;
    if (span.isNoteMark) spanFont = { family: font.family, size: font.size * NOTE_MARK_SCALE };
    else if (span.bold || span.italic)
      spanFont = { ...font, bold: span.bold ?? font.bold, italic: span.italic ?? font.italic };
    runs.push(createRun(span, span.text.replace(/[\t\n\r]+/g, ' '), spanFont));
  }
  return runs;
}

function sumWidths(runs: readonly Run[]): number {
  let width = 0;
  for (const run of runs) width += run.width;
  return width;
}

/** Measures `line` without its trailing space. */
export function measureLine(line: Line): number {
  const last = line[line.length - 1];
  return sumWidths(line) - (last?.text.endsWith(' ') ? measureText(' ', last.font) : 0);
}

export function measureRichText(text: Cell, font: Font): number {
  return sumWidths(createRuns(text, font));
}

/** Groups the pieces of `runs` between which a line cannot break, such as a name, its comma and a note mark. */
function splitIntoWords(runs: readonly Run[]): Run[][] {
  const words: Run[][] = [[]];
  for (const run of runs) {
    for (const text of run.span.isNoteMark ? [run.text] : (run.text.match(WORD) ?? [])) {
      words[words.length - 1].push(createRun(run.span, text, run.font));
      if (BREAK_AFTER.includes(text[text.length - 1])) words.push([]);
    }
  }
  return words;
}

/** Cuts a piece that is wider than a line into pieces that fit. */
function splitOverlongRun({ span, text, font }: Run, maxWidth: number): Run[][] {
  const words: Run[][] = [];
  for (let rest = text; rest;) {
    const length =
      findFittingLength(rest, font, maxWidth) || Array.from(rest.slice(0, 2))[0].length;
    words.push([createRun(span, rest.slice(0, length), font)]);
    rest = rest.slice(length);
  }
  return words;
}

function appendRun(line: Line, run: Run): void {
  const last = line[line.length - 1];
  if (last?.span === run.span) {
    last.text += run.text;
    last.width += run.width;
  } else {
    line.push(run);
  }
}

/** Breaks `text` into lines. `getMaxWidth` can narrow the first lines, for text beside a picture. */
export function breakLines(
  text: Cell,
  font: Font,
  getMaxWidth: (lineIndex: number) => number,
): Line[] {
  const runs = createRuns(text, font);
  const narrowestWidth = getMaxWidth(0) + WIDTH_TOLERANCE;
  if (sumWidths(runs) <= narrowestWidth) return [runs];

  const lines: Line[] = [[]];
  let width = 0;
  function addWord(word: Run[]): void {
    const maxWidth = getMaxWidth(lines.length - 1) + WIDTH_TOLERANCE;
    const wordWidth = sumWidths(word);
    if (
      width > 0 &&
      word.length > 0 &&
      width + wordWidth > maxWidth &&
      width + measureLine(word) > maxWidth
    ) {
      lines.push([]);
      width = 0;
    }
    for (const run of word) appendRun(lines[lines.length - 1], run);
    width += wordWidth;
  }
  for (const word of splitIntoWords(runs)) {
    if (sumWidths(word) <= narrowestWidth || measureLine(word) <= narrowestWidth) addWord(word);
    else word.flatMap((run) => splitOverlongRun(run, narrowestWidth)).forEach(addWord);
  }
  return lines;
}

function countSpaces(text: string): number {
  return text.split(/[ \u00a0]/).length - 1;
}

/** Returns the space to add between words so that `line` fills `width`, or 0 when that would leave holes. */
export function getJustifiedSpacing(line: Line, width: number): number {
  const spaceCount = countSpaces(
    line
      .map(({ text, span }) => (span.isNoteMark ? '*' : text))
      .join('')
      .trimEnd(),
  );
  const spacing = (width - measureLine(line)) / spaceCount;
  return spacing > 0 && spacing <= MAX_WORD_SPACING * line[0].font.size ? spacing : 0;
}

/** Returns the distance from the top of a line to its baseline. */
export function getBaselineOffset(font: Font, lineHeight: number): number {
  return lineHeight / 2 + font.size * (font.family === 'serif' ? 0.27 : 0.35);
}

export function drawLine(
  canvas: PageCanvas,
  line: Line,
  left: number,
  baseline: number,
  fill: string,
  spacing = 0,
): void {
  let x = left;
  for (const { span, text, font, width } of line) {
    if (span.personId) canvas.personIds.add(span.personId);
    if (span.placeId) canvas.placeIds.add(span.placeId);
    const wordSpacing = span.isNoteMark ? 0 : spacing;
    // Renderers differ over leading and non-breaking spaces, so neither reaches them.
    const visibleText = text.trimStart().replaceAll('\u00a0', ' ');
    const indent = text.slice(0, text.length - visibleText.length);
    if (visibleText) {
      canvas.shapes.push({
        type: 'text',
        x: indent ? x + measureText(indent, font) + countSpaces(indent) * wordSpacing : x,
        y: span.isNoteMark ? baseline - font.size * NOTE_MARK_RISE : baseline,
        text: visibleText,
        font,
        fill,
        wordSpacing: wordSpacing || undefined,
      });
    }
    x += wordSpacing ? width + countSpaces(text) * wordSpacing : width;
  }
}
