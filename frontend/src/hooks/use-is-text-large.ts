import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** The width that controls need side by side at the regular text size. */
const MIN_REGULAR_WIDTH = 300;

/** Tells whether the system's text is too large for controls to stay side by side. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > Math.min(MAX_REGULAR_FONT_SCALE, width / MIN_REGULAR_WIDTH);
}
