import { formatDate } from '@kinbough/core/dates/format-date';
import { formatLifeYears, formatVitalDate, formatYear } from '@kinbough/core/dates/format-years';
import { getBirthOrBaptism, getDeathOrBurial } from '@kinbough/core/model/event';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TouchableCard } from '@/components/ui/Touchable';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useLocale } from '@/hooks/use-locale';
import { SPACING } from '@/theme/theme';
import { Avatar } from './Avatar';
import { usePeopleColumns } from './use-people-columns';

interface PeopleTableRowProps {
  person: Person;
  onOpen: (personId: string) => void;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 70,
    paddingHorizontal: SPACING.md,
    gap: SPACING.xs,
  },
  name: { flex: 1, marginLeft: SPACING.sm, marginRight: SPACING.xs },
});

export const PeopleTableRow = memo(function PeopleTableRow({
  person,
  onOpen,
}: PeopleTableRowProps): ReactElement {
  const locale = useLocale();
  const columns = usePeopleColumns();
  const name = getDisplayName(person, locale.t);
  const lifeYears = formatLifeYears(person, locale);
  const hasDateColumns = !useIsTextLarge() || columns.isWide;
  const label = [name, lifeYears, person.hiddenFromExport && locale.t('people:columns.hidden')];
  return (
    <TouchableCard
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onOpen(person.id)}
    >
      <Avatar person={person} size={44} />
      <View style={styles.name}>
        <Text variant="strong">{name}</Text>
        {!hasDateColumns && lifeYears ? (
          <Text variant="detail" color="secondary">
            {lifeYears}
          </Text>
        ) : null}
      </View>
      {person.hiddenFromExport && (
        <View style={columns.styles.hidden}>
          <Icon name="eye-off-outline" size={18} color="warning" />
        </View>
      )}
      {hasDateColumns &&
        [getBirthOrBaptism(person), getDeathOrBurial(person)].map((event, index) => (
          <Text
            key={index}
            variant="detail"
            color="secondary"
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={columns.styles.birth}
          >
            {formatVitalDate(event, locale, columns.isWide ? formatDate : formatYear)}
          </Text>
        ))}
    </TouchableCard>
  );
});
