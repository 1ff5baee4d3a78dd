import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickFilesButton } from '@/components/transfer/PickFilesButton';
import { setPickedSpreadsheet } from '@/state/picked-spreadsheet';

export function PickAnotherButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <PickFilesButton
      variant="secondary"
      icon="folder-open-outline"
      label={t('household:spreadsheet.chooseAnother')}
      onPick={async ([file]) => setPickedSpreadsheet(file)}
    />
  );
}
