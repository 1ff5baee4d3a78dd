import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequestToastClearance } from '@/components/overlays/toast-clearance';
import { SPACING } from '@/theme/theme';
import { useContentStyle } from './content-style';

/** The scrolling body of a screen. Its children are sections. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  const contentStyle = useContentStyle();
  const { bottom } = useSafeAreaInsets();
  const contentBottom = use(BottomTabBarHeightContext) ?? bottom;
  // The toast fits into the content's bottom padding, where it cannot cover the last button.
  useRequestToastClearance(contentBottom - bottom + SPACING.md);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: SPACING.section }]}
    >
      {children}
    </ScrollView>
  );
}
