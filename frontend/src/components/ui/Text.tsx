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
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
