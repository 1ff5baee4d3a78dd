import serifRegular from '@expo-google-fonts/eb-garamond/400Regular/EBGaramond_400Regular.ttf';
import serifItalic from '@expo-google-fonts/eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf';
import serifBold from '@expo-google-fonts/eb-garamond/600SemiBold/EBGaramond_600SemiBold.ttf';
import serifBoldItalic from '@expo-google-fonts/eb-garamond/600SemiBold_Italic/EBGaramond_600SemiBold_Italic.ttf';
import sansRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import sansItalic from '@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf';
import sansBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import sansBoldItalic from '@expo-google-fonts/inter/600SemiBold_Italic/Inter_600SemiBold_Italic.ttf';
import type { FontFaceId } from '@kinbough/core/paper/font-faces';

export const FONT_ASSETS: Record<FontFaceId, number> = {
  'sans-regular': sansRegular,
  'sans-bold': sansBold,
  'sans-italic': sansItalic,
  'sans-bold-italic': sansBoldItalic,
  'serif-regular': serifRegular,
  'serif-bold': serifBold,
  'serif-italic': serifItalic,
  'serif-bold-italic': serifBoldItalic,
};
