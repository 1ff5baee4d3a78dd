import type { FontFaceId } from './font-faces';
import storedMetrics from './font-metrics.json';

interface StoredMetrics {
  /** Each range is a first code point followed by the advances of consecutive code points. */
  advanceRanges: number[][];
  /** Each value is a sequence of two-character pairs. A ligature counts as the kerning of its pair. */
  pairsByKerning: Record<string, string>;
}

/** Lengths are in thousandths of the font size. */
export interface FontMetrics {
  /** Indexed by UTF-16 code unit. `MISSING_GLYPH` where the face has no glyph. */
  advances: Int16Array;
  /** Indexed by `left * KERNING_LIMIT + right`, for code units below `KERNING_LIMIT`. */
  kerning: Int16Array;
}

export const MISSING_GLYPH = -1;
export const KERNING_LIMIT = 128;

const metricsByFace: Partial<Record<FontFaceId, FontMetrics>> = {};

function expandMetrics({ advanceRanges, pairsByKerning }: StoredMetrics): FontMetrics {
  const advances = new Int16Array(0x10000).fill(MISSING_GLYPH);
  for (const range of advanceRanges) advances.set(range.slice(1), range[0]);

  const kerning = new Int16Array(KERNING_LIMIT * KERNING_LIMIT);
  for (const [amount, pairs] of Object.entries(pairsByKerning)) {
    for (let index = 0; index < pairs.length; index += 2)
      kerning[pairs.charCodeAt(index) * KERNING_LIMIT + pairs.charCodeAt(index + 1)] =
        Number(amount);
  }
  return { advances, kerning };
}

export function getFontMetrics(faceId: FontFaceId): FontMetrics {
  return (metricsByFace[faceId] ??= expandMetrics(storedMetrics[faceId]));
}
