import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

/** The width that a title and its buttons need at the regular text size. */
const MIN_BAR_WIDTH = 320;

const MAX_BAR_FONT_SCALE = 1.3;

/** Returns the `maxFontSizeMultiplier` for text in headers, toolbars and pills, which cannot wrap. */
export function useBarFontScale(): number {
  return clamp(useWindowDimensions().width / MIN_BAR_WIDTH, 1, MAX_BAR_FONT_SCALE);
}
