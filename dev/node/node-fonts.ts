import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FontFaceId } from '@kinbough/core/paper/font-faces';

const FONT_PATHS: Record<FontFaceId, string> = {
  'sans-regular': 'inter/400Regular/Inter_400Regular.ttf',
  'sans-bold': 'inter/600SemiBold/Inter_600SemiBold.ttf',
  'sans-italic': 'inter/400Regular_Italic/Inter_400Regular_Italic.ttf',
  'sans-bold-italic': 'inter/600SemiBold_Italic/Inter_600SemiBold_Italic.ttf',
  'serif-regular': 'eb-garamond/400Regular/EBGaramond_400Regular.ttf',
  'serif-bold': 'eb-garamond/600SemiBold/EBGaramond_600SemiBold.ttf',
  'serif-italic': 'eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf',
  'serif-bold-italic': 'eb-garamond/600SemiBold_Italic/EBGaramond_600SemiBold_Italic.ttf',
};

/** Reads the same font files that the app bundles. */
export async function readNodeFont(faceId: FontFaceId): Promise<Uint8Array> {
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${FONT_PATHS[faceId]}`);
  return new Uint8Array(await readFile(path));
}
