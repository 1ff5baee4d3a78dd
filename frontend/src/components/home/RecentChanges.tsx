import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditRow } from '@/components/history/EditRow';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';

const SHOWN_COUNT = 4;

export function RecentChanges(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const { data: edits = [] } = useTreeQuery(['recentEdits'], (tree) =>
    tree.history.listEdits({ limit: SHOWN_COUNT }),
  );
  if (edits.length === 0) return null;
  return (
    <Section title={t('home:recentChanges')}>
      {edits.map((edit) => (
        <EditRow key={edit.id} edit={edit} />
      ))}
      <Button
        variant="link"
        isPill
        label={t('home:showAllChanges')}
        onPress={() => navigation.navigate('History', { treeId })}
      />
    </Section>
  );
}
