// Writes core/paper/font-metrics.json. Run it after a font changes: npx tsx dev/generate/font-metrics.ts
import { writeFile } from 'node:fs/promises';
import { FONT_FACE_IDS } from '@kinbough/core/paper/font-faces';
import fontkit, { type Font } from '@pdf-lib/fontkit';
import { readNodeFont } from '../node/node-fonts';

const OUTPUT_URL = new URL('../../core/paper/font-metrics.json', import.meta.url);
const FIRST_CODE_POINT = 0x20;
/** The scripts, symbols and ligatures of both fonts lie below this code point. */
const CODE_POINT_LIMIT = 0xfb05;
const MIN_KERNING = 8;
const KERNED_CHARACTERS = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));

function toThousandths(font: Font, units: number): number {
  return Math.round((units * 1000) / font.unitsPerEm);
}

function listAdvanceRanges(font: Font): number[][] {
  const ranges: number[][] = [];
  let previousCodePoint = 0;
  for (let codePoint = FIRST_CODE_POINT; codePoint < CODE_POINT_LIMIT; codePoint++) {
    const isPrivateUse = codePoint >= 0xe000 && codePoint <= 0xf8ff;
    if (isPrivateUse || !font.hasGlyphForCodePoint(codePoint)) continue;
    if (codePoint !== previousCodePoint + 1) ranges.push([codePoint]);
    const { advanceWidth } = font.glyphForCodePoint(codePoint);
    ranges[ranges.length - 1].push(toThousandths(font, advanceWidth));
    previousCodePoint = codePoint;
  }
  return ranges;
}

function groupKerningPairs(font: Font): Record<number, string> {
  const measureWidth = (text: string): number => font.layout(text, { calt: false }).advanceWidth;
  const pairsByKerning: Record<number, string> = {};
  for (const left of KERNED_CHARACTERS) {
    for (const right of KERNED_CHARACTERS) {
      const kerning = toThousandths(
        font,
        measureWidth(left + right) - measureWidth(left) - measureWidth(right),
      );
      if (Math.abs(kerning) >= MIN_KERNING)
        pairsByKerning[kerning] = (pairsByKerning[kerning] ?? '') + left + right;
    }
  }
  return pairsByKerning;
}

const metrics: Record<string, unknown> = {};
for (const faceId of FONT_FACE_IDS) {
  const font = fontkit.create(await readNodeFont(faceId));
  metrics[faceId] = {
    advanceRanges: listAdvanceRanges(font),
    pairsByKerning: groupKerningPairs(font),
  };
}
await writeFile(OUTPUT_URL, `${JSON.stringify(metrics)}\n`);
