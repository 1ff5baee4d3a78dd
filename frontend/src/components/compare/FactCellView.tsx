import type { FactCell } from '@kinbough/core/matching/fact-row';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, tintColor } from '@/theme/theme';

export interface CellControl {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

interface FactCellViewProps {
  cell: FactCell | undefined;
  factLabel: string;
  sideTitle: string;
  control?: CellControl;
  /** Takes the whole width and shows `sideTitle`, as there are no columns to head. */
  isStacked: boolean;
}

const CONTROL_ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

const styles = StyleSheet.create({
  side: { flex: 1, minWidth: 0 },
  stackedSide: { width: '100%' },
  control: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.sm,
  },
});

/** One side of a compared fact. With a `control`, the whole cell is its target. */
export function FactCellView({
  cell,
  factLabel,
  sideTitle,
  control,
  isStacked,
}: FactCellViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const value = cell?.text ?? t('duplicates:compare.notRecorded');
  const sideStyle = isStacked ? styles.stackedSide : styles.side;
  const content = (
    <Column $gap="none" style={{ flexShrink: 1, flexGrow: 1 }}>
      {isStacked && (
        <Text variant="caption" color="accent">
          {sideTitle}
        </Text>
      )}
      <Text variant="label" color={cell ? 'text' : 'muted'}>
        {value}
      </Text>
      {cell?.citationCount ? (
        <Text variant="detail" color="muted">
          {t('duplicates:compare.citations', { count: cell.citationCount })}
        </Text>
      ) : null}
    </Column>
  );
  if (!control) return <View style={sideStyle}>{content}</View>;
  const { role, isChecked, onPress } = control;
  const checkedStyle = { borderColor: colors.accent, backgroundColor: tintColor(colors.gold) };
  return (
    <View style={sideStyle}>
      <Touchable
        role={role}
        aria-checked={isChecked}
        aria-label={t('duplicates:compare.cell', { fact: factLabel, side: sideTitle, value })}
        onPress={onPress}
        style={[styles.control, isChecked ? checkedStyle : { borderColor: colors.border }]}
      >
        <Icon
          name={CONTROL_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={20}
          color={isChecked ? 'accent' : 'muted'}
        />
        {content}
      </Touchable>
    </View>
  );
}
