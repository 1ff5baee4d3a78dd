import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SPACING, tintColor } from '@/theme/theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TouchableCard } from './Touchable';

export interface ChoiceTilesProps<Value> extends ChoiceProps<Value> {
  columnCount?: number;
  isLabelHidden?: boolean;
}

/** Fits a word of about eleven letters at the regular text size. */
const MIN_TILE_WIDTH = 80;

/** A tile with a detail line has a larger, bold label. */
const MIN_DETAILED_TILE_WIDTH = 105;

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    borderWidth: 2,
    paddingHorizontal: SPACING.xs,
  },
  detail: { paddingHorizontal: SPACING.xs },
});

/** Returns at most `columnCount` columns: as many as fit the user's text size, in even rows. */
function useFittingColumnCount(columnCount: number, minTileWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const maxCount = Math.floor((width - 2 * SPACING.gutter) / (minTileWidth * fontScale));
  const rowCount = Math.ceil(columnCount / Math.max(1, maxCount));
  return Math.ceil(columnCount / rowCount);
}

export function ChoiceTiles<Value>({
  label,
  isLabelHidden,
  choices,
  value,
  onChange,
  columnCount = choices.length,
}: ChoiceTilesProps<Value>): ReactElement {
  const { colors } = useTheme();
  const minTileWidth = choices[0]?.detail ? MIN_DETAILED_TILE_WIDTH : MIN_TILE_WIDTH;
  const rows = chunk(choices, useFittingColumnCount(columnCount, minTileWidth));
  const selectedStyle = { borderColor: colors.accent, backgroundColor: tintColor(colors.gold) };
  return (
    <Column $gap="sm" role="radiogroup" aria-label={label}>
      {!isLabelHidden && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {rows.map((rowChoices, rowIndex) => (
        <Row key={rowIndex} $gap="sm" $align="stretch">
          {rowChoices.map((choice) => {
            const isSelected = choice.value === value;
            const color = isSelected ? 'accent' : 'secondary';
            return (
              <TouchableCard
                key={String(choice.value)}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(choice.value)}
                style={[styles.tile, isSelected && selectedStyle]}
              >
                {choice.icon && <Icon name={choice.icon} size={24} color={color} />}
                <Text
                  variant={choice.detail ? 'strongLabel' : 'detail'}
                  color={color}
                  align="center"
                >
                  {choice.label}
                </Text>
                {choice.detail ? (
                  <Text variant="caption" color="secondary" align="center" style={styles.detail}>
                    {choice.detail}
                  </Text>
                ) : null}
              </TouchableCard>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}
