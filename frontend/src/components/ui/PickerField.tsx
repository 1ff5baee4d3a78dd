import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { SPACING } from '@/theme/theme';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TouchableCard } from './Touchable';

interface PickerFieldProps {
  label: string;
  valueText?: string;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  onPress,
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column $gap="xs">
      <Text aria-hidden variant="label" color="secondary">
        {label}
      </Text>
      <TouchableCard
        aria-label={`${label}: ${valueText || placeholder}`}
        onPress={onPress}
        style={{ minHeight: 50, paddingHorizontal: SPACING.md, borderColor: colors.connector }}
      >
        <Row $gap="sm">
          <Text color={valueText ? 'text' : 'muted'} style={{ flex: 1 }}>
            {valueText || placeholder}
          </Text>
          <Icon name="chevron-down" size={18} color="muted" />
        </Row>
      </TouchableCard>
    </Column>
  );
}
