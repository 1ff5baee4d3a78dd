import type { SortColumn } from '@kinbough/core/store/record-queries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBarFontScale } from '@/hooks/use-bar-font-scale';
import { SPACING } from '@/theme/theme';
import { usePeopleColumns } from './use-people-columns';

export interface PeopleSort {
  sortColumn: SortColumn;
  descending: boolean;
}

const COLUMNS: SortColumn[] = ['name', 'hidden', 'birth', 'death'];

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: SPACING.md, gap: SPACING.xs },
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 2 },
});

export function PeopleTableHeader({
  sort,
  onChange,
}: {
  sort: PeopleSort;
  onChange: (sort: PeopleSort) => void;
}): ReactElement {
  const { t } = useTranslation();
  const columns = usePeopleColumns();
  const barFontScale = useBarFontScale();
  return (
    <View style={styles.header}>
      {COLUMNS.map((sortColumn) => {
        const isActive = sortColumn === sort.sortColumn;
        const color = isActive ? 'accent' : 'muted';
        const label = t(`people:columns.${sortColumn}`);
        const descending = isActive && !sort.descending;
        return (
          <Touchable
            key={sortColumn}
            aria-label={t(descending ? 'people:sortDescending' : 'people:sortAscending', { label })}
            style={[styles.cell, columns.styles[sortColumn]]}
            onPress={() => onChange({ sortColumn, descending })}
          >
            {sortColumn === 'hidden' ? (
              <Icon name="eye-off-outline" size={16} color={color} />
            ) : (
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={barFontScale}
              >
                {label}
              </Text>
            )}
            {isActive && (
              <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={13} color={color} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
