import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY, RADII, SPACING } from '@/theme/theme';
import { KEY_ACTIVATION_PROPS } from './key-activation';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  base: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  card: {
    borderWidth: 1,
    borderRadius: RADII.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

/** The base of every tappable control: a role, a thumb-sized target and pressed feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...KEY_ACTIVATION_PROPS}
      {...props}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return <Touchable {...props} style={[styles.card, colorStyle, style]} />;
}
