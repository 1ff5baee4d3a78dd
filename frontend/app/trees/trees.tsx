import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { IncomingTrees } from '@/components/sync/IncomingTrees';
import { useCloudTrees } from '@/components/sync/use-cloud-trees';
import { ImportButton } from '@/components/transfer/ImportButton';
import { RestoreButton } from '@/components/transfer/RestoreButton';
import { TreeNameSheet } from '@/components/trees/TreeNameSheet';
import { TreeRow } from '@/components/trees/TreeRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/layout';
import { useOpenSample } from '@/components/welcome/use-open-sample';
import { useTreeList } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { useSettings } from '@/state/settings';

/** Every edit changes a tree's summary, so only this part of the screen subscribes to them. */
function TreeList({ addTreeButtons }: { addTreeButtons: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const treeList = useTreeList();
  const cloudTrees = useCloudTrees();
  const openSample = useOpenSample();
  return (
    <QueryContent query={treeList}>
      {(trees) =>
        trees.length === 0 && cloudTrees.length === 0 ? (
          <EmptyState
            icon="leaf-outline"
            title={t('trees:empty.title')}
            message={t('trees:empty.message')}
          >
            {addTreeButtons}
            <Button
              variant="link"
              icon="eye-outline"
              label={t('welcome:trySample')}
              onPress={openSample}
            />
          </EmptyState>
        ) : (
          <>
            <Column>
              {trees.map((summary) => (
                <TreeRow key={summary.id} summary={summary} />
              ))}
            </Column>
            {addTreeButtons}
          </>
        )
      }
    </QueryContent>
  );
}

export function TreesScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useAppNavigation();
  const [isNaming, setIsNaming] = useState(false);

  const createTree = async (name: string): Promise<void> => {
    const { authorName, authorNote } = useSettings.getState();
    const tree = await store.createTree({
      name,
      authorName: authorName || undefined,
      authorNote: authorNote || undefined,
    });
    navigation.navigate('TreeTabs', { treeId: tree.id });
  };

  const addTreeButtons = (
    <Column>
      <Button icon="add" label={t('trees:newTree')} onPress={() => setIsNaming(true)} />
      <ImportButton />
      <Button
        variant="link"
        icon="grid-outline"
        label={t('household:spreadsheet.title')}
        onPress={() => navigation.navigate('SpreadsheetImport')}
      />
      <RestoreButton />
    </Column>
  );

  return (
    <Screen
      variant="root"
      title={t('trees:title')}
      helpKey="trees:help"
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollContent>
        <IncomingTrees />
        <TreeList addTreeButtons={addTreeButtons} />
      </ScrollContent>
      <TreeNameSheet
        title={t('trees:newTree')}
        submitLabel={t('trees:create')}
        isOpen={isNaming}
        onClose={() => setIsNaming(false)}
        onSubmit={createTree}
      />
    </Screen>
  );
}
