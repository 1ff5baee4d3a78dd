import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { RADII, SPACING } from '@/theme/theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { cardStyles } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Track = styled.View`
  ${cardStyles}
  flex-direction: row;
  flex-wrap: wrap;
  border-radius: ${RADII.sheet}px;
`;

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Track role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onGold' : 'secondary';
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.gold }]}
          >
            {choice.icon && <Icon name={choice.icon} size={18} color={color} />}
            <Text variant="strongLabel" color={color} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Track>
  );
}
