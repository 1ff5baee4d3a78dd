import type { Font, FontFamily } from './scene';

export type FontFaceId = `${FontFamily}-${'regular' | 'bold' | 'italic' | 'bold-italic'}`;

export const FONT_FACE_IDS: readonly FontFaceId[] = [
  'sans-regular',
  'sans-bold',
  'sans-italic',
  'sans-bold-italic',
  'serif-regular',
  'serif-bold',
  'serif-italic',
  'serif-bold-italic',
];

/** Returns the TrueType file of a bundled face. */
export type ReadFont = (faceId: FontFaceId) => Promise<Uint8Array>;

export function getFontFaceId({ family, bold, italic }: Omit<Font, 'size'>): FontFaceId {
  return FONT_FACE_IDS[(family === 'serif' ? 4 : 0) + (italic ? 2 : 0) + (bold ? 1 : 0)];
}

/** Returns the name under which the app registers a face. The name implies the weight and the slant. */
export function getFontFamilyName(faceId: FontFaceId): string {
  return `kinbough-${faceId}`;
}
