import { readNodeFont } from '@kinbough/dev/node/node-fonts';
import fontkit from '@pdf-lib/fontkit';
import { expect, it } from 'vitest';
import { FONT_FACE_IDS } from './font-faces';
import { findGlyphId, readFontTables, subsetFont } from './truetype';

const CODE_POINTS = Array.from('Agé ŁễЖΩ†', (character) => character.charCodeAt(0));

function getOutline(font, codePoint) {
  return font.glyphForCodePoint(codePoint).path.toSVG();
}

async function createSubset(faceId) {
  const file = await readNodeFont(faceId);
  const tables = readFontTables(file);
  const glyphIds = CODE_POINTS.map((codePoint) => findGlyphId(tables, codePoint));
  return {
    original: fontkit.create(file),
    subset: fontkit.create(subsetFont(tables, glyphIds, 'web')),
  };
}

it.each(FONT_FACE_IDS)(
  'keeps the outlines of the chosen glyphs of %s, composite ones included',
  async (faceId) => {
    const { original, subset } = await createSubset(faceId);
    for (const codePoint of CODE_POINTS)
      expect(getOutline(subset, codePoint)).toBe(getOutline(original, codePoint));
  },
);

it('empties the other glyphs', async () => {
  const { subset } = await createSubset('serif-regular');
  expect(getOutline(subset, 'Q'.charCodeAt(0))).toBe('');
});
