import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

/** What any screen that needs persons shows in an empty tree. */
export function NoPeopleState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tree = useTree();
  const canEdit = useCanEdit();
  return (
    <EmptyState
      icon="people-outline"
      title={t('people:empty.title')}
      message={t(canEdit ? 'people:empty.message' : 'people:empty.viewerMessage')}
    >
      {canEdit && (
        <>
          {' '}
          <Button
            icon="person-add-outline"
            label={t('people:empty.add')}
            onPress={() => navigation.navigate('PersonEditor', { treeId: tree.id })}
          />
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('duplicates:import.title')}
            onPress={() => navigation.navigate('ImportIntoTree', { treeId: tree.id })}
          />
        </>
      )}
    </EmptyState>
  );
}
