import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickFilesButton } from './PickFilesButton';
import { useRestoreBackup } from './use-restore-backup';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const restoreFile = useRestoreBackup();
  return (
    <PickFilesButton
      variant="link"
      icon="archive-outline"
      label={t('transfer:restore.action')}
      onPick={([file]) => restoreFile(file)}
    />
  );
}
