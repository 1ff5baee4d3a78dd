import type { ImportTotals } from '@kinbough/core/merging/import/commit-import';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { CountsCard } from '@/components/transfer/CountsCard';
import { ResultHeader } from '@/components/transfer/ResultHeader';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { undoEditWithToast } from '@/hooks/use-commit-edit';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

/** The closing totals of an import into an existing tree. */
export function ImportResult({
  fileName,
  totals,
}: {
  fileName: string;
  totals: ImportTotals;
}): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const navigation = useAppNavigation();
  const { editId, addedCounts, extendedPersonCount } = totals;
  const openTree = (): void => navigation.popTo('TreeTabs', { treeId: tree.id, screen: 'Tree' });
  const undo = useMutation({
    mutationFn: (id: string) => undoEditWithToast(tree, id),
    onSuccess: openTree,
  });
  return (
    <ScrollContent>
      <ResultHeader
        title={t(editId ? 'duplicates:import.done.title' : 'duplicates:import.done.nothingNew')}
        detail={fileName}
      />
      <Column>
        <CountsCard
          counts={[
            {
              labelKey: 'duplicates:import.done.persons',
              count: addedCounts.person ?? 0,
              color: 'accent',
            },
            { labelKey: 'duplicates:import.done.merged', count: totals.mergedPersonCount },
            { labelKey: 'duplicates:import.done.skipped', count: totals.skippedPersonCount },
            { labelKey: 'duplicates:import.done.families', count: addedCounts.family ?? 0 },
            { labelKey: 'duplicates:import.done.sources', count: addedCounts.source ?? 0 },
            { labelKey: 'duplicates:import.done.media', count: addedCounts.media ?? 0 },
          ]}
        />
        {extendedPersonCount > 0 && (
          <Text variant="label" color="secondary" align="center">
            {t('duplicates:import.done.extended', { count: extendedPersonCount })}
          </Text>
        )}
        <Button label={t('duplicates:import.done.openTree')} onPress={openTree} />
        {editId && (
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('duplicates:import.done.undo')}
            isBusy={undo.isPending}
            onPress={() => undo.mutate(editId)}
          />
        )}
      </Column>
    </ScrollContent>
  );
}
