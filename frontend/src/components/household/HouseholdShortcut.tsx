import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

export function HouseholdShortcut(): ReactElement | null {
  const { t } = useTranslation();
  const tree = useTree();
  const navigation = useAppNavigation();
  if (!useCanEdit()) return null;
  return (
    <ListRow
      icon="home-outline"
      iconColor="accent"
      title={t('household:title')}
      detail={t('household:summary')}
      onPress={() => navigation.navigate('Household', { treeId: tree.id })}
    />
  );
}
