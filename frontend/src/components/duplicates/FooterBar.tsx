import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import {
  DEFAULT_TOAST_CLEARANCE,
  useRequestToastClearance,
} from '@/components/overlays/toast-clearance';
import { CONTENT_COLUMN_STYLE, useBottomInset } from '@/components/screen/content-style';
import { SPACING } from '@/theme/theme';

/** Keeps the deciding buttons of a long screen in view. */
export function FooterBar({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + SPACING.md;
  useRequestToastClearance(DEFAULT_TOAST_CLEARANCE);
  return (
    <View
      style={{
        borderTopWidth: 1,
        borderTopColor: colors.border,
        paddingTop: SPACING.md,
        paddingBottom,
      }}
    >
      <View style={CONTENT_COLUMN_STYLE}>{children}</View>
    </View>
  );
}
