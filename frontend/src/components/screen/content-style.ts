import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/theme';

const FLOATING_BUTTON_CLEARANCE = 96;

/** Centres content in a readable column on tablets and desktops. */
export const CONTENT_COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.gutter,
};

/** Returns the width between the safe area's edge and the content column, which is 0 on phones. */
export function useContentMargin(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(0, (width - left - right - MAX_CONTENT_WIDTH) / 2);
}

/** Returns the width between the gutters of a screen's content column. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SPACING.gutter;
}

/** Returns the height of the home indicator, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle(): ViewStyle {
  return {
    ...CONTENT_COLUMN_STYLE,
    flexGrow: 1,
    paddingTop: SPACING.lg,
    paddingBottom: useBottomInset() + FLOATING_BUTTON_CLEARANCE,
  };
}
