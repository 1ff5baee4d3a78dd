import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useBarFontScale } from '@/hooks/use-bar-font-scale';
import { RADII, SPACING, tintColor, type ColorName, type Theme } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'destructive' | 'link';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** A compact, fully rounded button for headers and rows. */
  isPill?: boolean;
  isBusy?: boolean;
}

/** A pill shares its row with other content, which a larger label would crowd out. */
const MAX_PILL_FONT_SCALE = 1.4;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  pill: { minHeight: 44, paddingHorizontal: SPACING.lg, borderRadius: RADII.pill },
});

function getButtonColors(
  variant: ButtonVariant,
  { colors }: Theme,
): { fill?: string; outline?: string; content: ColorName } {
  switch (variant) {
    case 'primary':
      return { fill: colors.gold, content: 'onGold' };
    case 'secondary':
      return { outline: colors.accent, content: 'accent' };
    case 'neutral':
      return { fill: colors.border, content: 'text' };
    case 'danger':
      return {
        fill: tintColor(colors.danger, 0.1),
        outline: tintColor(colors.danger, 0.3),
        content: 'danger',
      };
    case 'destructive':
      return { fill: colors.destructive, content: 'onDestructive' };
    case 'link':
      return { content: 'accent' };
  }
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isPill,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const barFontScale = useBarFontScale();
  // A primary pill is the main action of a header or toolbar.
  const pillFontScale = variant === 'primary' ? barFontScale : MAX_PILL_FONT_SCALE;
  const {
    fill = 'transparent',
    outline = 'transparent',
    content,
  } = getButtonColors(variant, theme);
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isPill && styles.pill,
        { backgroundColor: fill, borderColor: outline },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={theme.colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={isPill ? 'strongLabel' : 'strong'}
        color={content}
        align="center"
        maxFontSizeMultiplier={isPill ? pillFontScale : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}
