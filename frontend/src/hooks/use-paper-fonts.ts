import { FONT_FACE_IDS, getFontFamilyName } from '@kinbough/core/paper/font-faces';
import { useFonts } from 'expo-font';
import { FONT_ASSETS } from '@/platform/paper-fonts';

const FONT_SOURCES = Object.fromEntries(
  FONT_FACE_IDS.map((faceId) => [getFontFamilyName(faceId), FONT_ASSETS[faceId]]),
);

/** Loads the fonts of charts and reports. It also turns true on failure, when system fonts stand in. */
export function usePaperFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
