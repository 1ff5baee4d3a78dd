import { readNodeFont } from '@kinbough/dev/node/node-fonts';
import fontkit from '@pdf-lib/fontkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureText, truncateText, wrapText } from './measure-text';

const FONT = { family: 'serif', size: 10 };

describe('measureText', () => {
  it.each(['sans', 'serif'])('agrees with the %s font file, kerning included', async (family) => {
    const text = 'AWAY To Yorkshire, Łódź 1850';
    const file = fontkit.create(await readNodeFont(`${family}-regular`));
    const expectedWidth = (file.layout(text).advanceWidth * 10) / file.unitsPerEm;
    expect(measureText(text, { family, size: 10 }) / expectedWidth).toBeCloseTo(1, 1.5);
  });

  it('reserves a full em for each Chinese character', () => {
    expect(measureText('王小明', FONT)).toBe(30);
  });
});

describe('truncateText', () => {
  it('never cuts a surrogate pair', () => {
    expect(truncateText('𠮷𠮷𠮷𠮷', FONT, 30)).toBe('𠮷…');
  });
});

describe('wrapText', () => {
  const wrapCases = [fc.string({ maxLength: 80 }), fc.integer({ min: 20, max: 200 })];

  it('keeps every line within maxWidth', () => {
    fc.assert(
      fc.property(...wrapCases, (text, width) =>
        wrapText(text, FONT, width).every((line) => measureText(line, FONT) <= width),
      ),
    );
  });

  it('loses nothing but spaces', () => {
    fc.assert(
      fc.property(
        ...wrapCases,
        (text, width) =>
          wrapText(text, FONT, width).join('').replaceAll(' ', '') === text.replaceAll(' ', ''),
      ),
    );
  });

  it('marks text beyond maxLineCount with an ellipsis', () => {
    expect(wrapText('one\ntwo\nthree', FONT, 100, 2)).toEqual(['one', 'two…']);
  });
});
