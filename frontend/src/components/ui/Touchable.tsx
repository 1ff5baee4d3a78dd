import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY, RADII, SPACING } from '@/theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const BASE_STYLE: ViewStyle = {
  minHeight: MIN_TOUCH_SIZE,
  minWidth: MIN_TOUCH_SIZE,
  justifyContent: 'center',
};

/** The base of every tappable control: a role, a thumb-sized target and pressed feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        BASE_STYLE,
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle: ViewStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  };
  return <Touchable {...props} style={[cardStyle, style]} />;
}
