import type { ImportTotals } from '@kinbough/core/merging/import/commit-import';
import { stageGedcom } from '@kinbough/core/merging/import/staged-import';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportResult } from '@/components/duplicates/ImportResult';
import { ImportReview } from '@/components/duplicates/ImportReview';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useReadOnlyMessage } from '@/components/sync/use-read-only-message';
import { PickGedcomButton } from '@/components/transfer/PickGedcomButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { showDialog, useOverlays } from '@/state/overlays';
import { setStagedImport, useStagedImport } from '@/state/staged-import';

function FileChoice(): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const canEdit = useCanEdit();
  const readOnlyMessage = useReadOnlyMessage();
  const navigation = useAppNavigation();
  const explainBackup = (): Promise<void> =>
    showDialog({
      title: t('duplicates:import.title'),
      message: t('duplicates:import.isBackup'),
      actions: [],
    });
  return (
    <ScrollContent>
      <EmptyState
        icon="git-merge-outline"
        title={t('duplicates:import.intro.title')}
        message={canEdit ? t('duplicates:import.intro.message') : readOnlyMessage}
      >
        {canEdit && (
          <PickGedcomButton
            label={t('duplicates:import.chooseFile')}
            readGedcom={async (options) =>
              setStagedImport(options.store, await stageGedcom(tree, options))
            }
            onPickBackup={explainBackup}
            onPickSpreadsheet={() => navigation.replace('SpreadsheetIntoTree', { treeId: tree.id })}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}

/** Leads from choosing a file through its review to the closing totals. */
export function ImportIntoTreeScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices();
  const tree = useTree();
  const staged = useStagedImport((state) =>
    state.staged?.tree === tree ? state.staged : undefined,
  );
  const [result, setResult] = useState<{ fileName: string; totals: ImportTotals }>();
  useEffect(
    () => () => {
      // The browser's back button can close the screen while the import still reads the staged file.
      useOverlays.getState().progress?.cancel();
      setStagedImport(store, undefined);
    },
    [store],
  );

  const renderStep = (): ReactElement => {
    if (result) return <ImportResult {...result} />;
    if (!staged) return <FileChoice />;
    const showTotals = (totals: ImportTotals): void => {
      setResult({ fileName: staged.fileName, totals });
      setStagedImport(store, undefined);
    };
    return <ImportReview key={staged.stagingTree.id} staged={staged} onImported={showTotals} />;
  };

  return (
    <Screen
      title={t('duplicates:import.title')}
      subtitle={staged?.fileName}
      helpKey="duplicates:import.help"
    >
      {renderStep()}
    </Screen>
  );
}
