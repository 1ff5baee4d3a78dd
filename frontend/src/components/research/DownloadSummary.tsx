import { getDisplayName } from '@kinbough/core/model/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountsCard } from '@/components/transfer/CountsCard';
import { ResultHeader } from '@/components/transfer/ResultHeader';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { undoEditWithToast } from '@/hooks/use-commit-edit';
import { useTree } from '@/hooks/use-tree';
import { showPersonInTree, useAppNavigation } from '@/navigation/routes';
import type { DownloadResult } from './use-ancestor-download';

interface DownloadSummaryProps {
  personId: string;
  result: DownloadResult;
  onUndone: () => void;
}

export function DownloadSummary({
  personId,
  result: { editId, addedPersonCount, reusedPersonCount, conflicts },
  onUndone,
}: DownloadSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tree = useTree();
  const outcome = editId ? 'changed' : 'unchanged';
  return (
    <>
      <ResultHeader
        title={t(`records:download.${outcome}.title`)}
        detail={t(`records:download.${outcome}.message`)}
      />
      <CountsCard
        counts={[
          { labelKey: 'records:download.added', count: addedPersonCount },
          { labelKey: 'records:download.reused', count: reusedPersonCount },
          { labelKey: 'records:download.skipped', count: conflicts.length },
        ]}
      />
      <Column>
        <Button
          icon="git-network-outline"
          label={t('person:showInTree')}
          onPress={() => showPersonInTree(navigation, tree.id, personId)}
        />
        {editId !== undefined && (
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('records:download.undo')}
            onPress={() => undoEditWithToast(tree, editId).then(onUndone)}
          />
        )}
      </Column>
      {conflicts.length > 0 && (
        <Section title={t('records:download.conflicts')}>
          {conflicts.map(({ child, remoteParent }) => (
            <ListRow
              key={`${child.id}/${remoteParent.id}`}
              icon="warning-outline"
              iconColor="warning"
              title={getDisplayName(remoteParent, t)}
              detail={t('records:download.conflict', { child: getDisplayName(child, t) })}
              onPress={() => navigation.push('Person', { treeId: tree.id, personId: child.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
