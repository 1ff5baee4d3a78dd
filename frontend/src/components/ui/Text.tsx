import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TEXT_STYLES, type ColorName } from '@/theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

/** The largest styles grow less, as the systems' own titles do, so that long words stay whole. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  display: 1.3,
  screenTitle: 1.4,
  title: 1.7,
};

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
