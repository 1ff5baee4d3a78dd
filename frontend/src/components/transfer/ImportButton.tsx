import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/routes';
import { PickGedcomButton } from './PickGedcomButton';
import { useImportGedcom } from './use-import-gedcom';
import { useRestoreBackup } from './use-restore-backup';

/** Imports a picked file as a new tree and opens its receipt. */
export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const restoreFile = useRestoreBackup();
  const importFile = useImportGedcom();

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
