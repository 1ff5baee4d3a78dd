import { importGedcom, type ImportOptions } from '@kinbough/core/gedcom/import-gedcom';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/routes';
import { PickGedcomButton } from './PickGedcomButton';
import { useRestoreBackup } from './use-restore-backup';

/** Imports a picked file as a new tree and opens its receipt. */
export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const restoreFile = useRestoreBackup();

  const importFile = async (options: ImportOptions): Promise<void> => {
    const { tree } = await importGedcom(options);
    navigation.navigate('ImportReceipt', { treeId: tree.id });
  };

  return (
    <PickGedcomButton
      variant="secondary"
      label={t('transfer:import.action')}
      readGedcom={importFile}
      onPickBackup={restoreFile}
      onPickSpreadsheet={() => navigation.navigate('SpreadsheetImport')}
    />
  );
}
