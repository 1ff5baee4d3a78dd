import { listSheetRecords } from '@kinbough/core/spreadsheet/convert-spreadsheet';
import { importSpreadsheet } from '@kinbough/core/spreadsheet/import-spreadsheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewImport } from '@/components/duplicates/use-review-import';
import { Screen } from '@/components/screen/Screen';
import type { ImportAction } from '@/components/spreadsheet/SheetReview';
import { SpreadsheetFlow } from '@/components/spreadsheet/SpreadsheetFlow';
import { ReadOnlyState } from '@/components/sync/ReadOnlyState';
import { useCanEdit } from '@/hooks/use-tree';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { runJob } from '@/services/run-job';
import { usePickedSpreadsheet } from '@/state/picked-spreadsheet';

function SpreadsheetScreen({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const fileName = usePickedSpreadsheet(({ file }) => file?.name);
  return (
    <Screen
      title={t('household:spreadsheet.title')}
      subtitle={fileName}
      helpKey="household:spreadsheet.help"
    >
      {children}
    </Screen>
  );
}

export function SpreadsheetImportScreen({
  navigation,
}: ScreenProps<'SpreadsheetImport'>): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices();
  const importAsTree: ImportAction['onImport'] = async (sheet, records) => {
    const tree = await runJob(t('transfer:import.progress', { fileName: sheet.fileName }), (job) =>
      importSpreadsheet(store, sheet, records, job),
    );
    if (tree) navigation.replace('ImportReceipt', { treeId: tree.id });
  };
  return (
    <SpreadsheetScreen>
      <SpreadsheetFlow importLabel={t('household:spreadsheet.importNew')} onImport={importAsTree} />
    </SpreadsheetScreen>
  );
}

export function SpreadsheetIntoTreeScreen(): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const reviewImport = useReviewImport();
  return (
    <SpreadsheetScreen>
      {canEdit ? (
        <SpreadsheetFlow
          importLabel={t('household:spreadsheet.addToTree')}
          onImport={({ fileName }, records) => reviewImport(fileName, listSheetRecords(records))}
        />
      ) : (
        <ReadOnlyState />
      )}
    </SpreadsheetScreen>
  );
}
