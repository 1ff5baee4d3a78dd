import type { DescribedAnniversary } from '@kinbough/core/anniversaries/describe-anniversaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { RADII, SPACING, tintColor } from '@/theme/theme';

export const ANNIVERSARY_ICONS = {
  birth: { name: 'gift-outline', color: 'accent' },
  marriage: { name: 'heart-outline', color: 'pink' },
  death: { name: 'moon-outline', color: 'muted' },
} as const;

const DateTile = styled.View`
  min-width: 48px;
  align-items: center;
  padding: ${SPACING.xs}px;
  border-radius: ${RADII.sm}px;
  background-color: ${({ theme }) => tintColor(theme.colors.gold)};
`;

export function AnniversaryRow({
  anniversary,
}: {
  anniversary: DescribedAnniversary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tree = useTree();
  const { names, occasion, dayOfMonth, monthName, daysUntil, type, personIds } = anniversary;
  return (
    <ListRow
      title={names}
      detail={`${occasion} · ${t('home:anniversaries.daysUntil', { count: daysUntil })}`}
      leading={
        <DateTile>
          <Text variant="heading" align="center">
            {dayOfMonth}
          </Text>
          <Text variant="caption" color="accent" align="center">
            {monthName}
          </Text>
        </DateTile>
      }
      trailing={<Icon {...ANNIVERSARY_ICONS[type]} />}
      onPress={() => navigation.navigate('Person', { treeId: tree.id, personId: personIds[0] })}
    />
  );
}
