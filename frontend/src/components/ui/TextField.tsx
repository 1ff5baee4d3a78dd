import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { RADII, SPACING, TEXT_STYLES, type ColorName } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  hintColor?: ColorName;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const Frame = styled.View<{ $outline: ColorName }>`
  flex-direction: row;
  align-items: center;
  padding-left: ${SPACING.md}px;
  gap: ${SPACING.sm}px;
  background-color: ${({ theme }) => theme.colors.card};
  border: 1px solid ${({ theme, $outline }) => theme.colors[$outline]};
  border-radius: ${RADII.md}px;
`;

const styles = StyleSheet.create({
  // The frame shows the focus, so the browser's own outline is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The margin offsets the wider border, so that nothing moves.
  focusedFrame: { borderWidth: 2, margin: -1 },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
});

export function TextField({
  label,
  isLabelHidden,
  hint,
  hintColor = 'muted',
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusOutline = isFocused ? 'accent' : 'connector';
  return (
    <Column $gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="secondary">
          {label}
        </Text>
      )}
      <Frame $outline={error ? 'danger' : focusOutline} style={isFocused && styles.focusedFrame}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...props}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Frame>
      {error ? (
        <Text role="alert" variant="detail" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text aria-live="polite" variant="detail" color={hintColor}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
