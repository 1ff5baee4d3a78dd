import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import {
  DEFAULT_TOAST_CLEARANCE,
  useRequestToastClearance,
} from '@/components/overlays/toast-clearance';
import { useBottomInset, useContentMargin } from '@/components/screen/content-style';
import { SPACING, tintColor } from '@/theme/theme';
import { IconButton } from './IconButton';

const DIAMETER = 56;

/** The gold "+" of a screen. Place it last inside `Screen`. */
export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const contentMargin = useContentMargin();
  useRequestToastClearance(DEFAULT_TOAST_CLEARANCE);
  return (
    <IconButton
      icon="add"
      size={28}
      color="onGold"
      label={label}
      onPress={onPress}
      style={{
        position: 'absolute',
        // On wide screens it sits just outside the content column.
        right: Math.max(SPACING.section, contentMargin - DIAMETER),
        bottom: SPACING.gutter + bottomInset,
        width: DIAMETER,
        height: DIAMETER,
        borderRadius: DIAMETER / 2,
        backgroundColor: colors.gold,
        boxShadow: `0 4px 8px ${tintColor(colors.gold, 0.3)}`,
      }}
    />
  );
}
