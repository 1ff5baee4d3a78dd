import { isBackupFile } from '@kinbough/core/backup/backup-reader';
import type { InputFile } from '@kinbough/core/files/byte-streams';
import { EncodingMismatchError, type GedcomEncoding } from '@kinbough/core/gedcom/encodings';
import { importGedcom } from '@kinbough/core/gedcom/import-gedcom';
import { previewEncodings, type EncodingPreview } from '@kinbough/core/gedcom/preview-encodings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { runJob } from '@/services/run-job';
import { EncodingSheet } from './EncodingSheet';
import { PickFilesButton } from './PickFilesButton';
import { useRestoreBackup } from './use-restore-backup';

interface EncodingRequest {
  file: InputFile;
  previews: EncodingPreview[];
}

/** Imports a picked file as a new tree and opens its receipt. */
export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useAppNavigation();
  const restoreFile = useRestoreBackup();
  const [encodingRequest, setEncodingRequest] = useState<EncodingRequest>();

  const importFile = (file: InputFile, encoding?: GedcomEncoding): Promise<void> =>
    runJob(t('transfer:import.progress', { fileName: file.name }), async (job) => {
      try {
        const { tree } = await importGedcom({ store, file, job, encoding });
        navigation.navigate('ImportReceipt', { treeId: tree.id });
      } catch (error) {
        if (!(error instanceof EncodingMismatchError)) throw error;
        const previews = await previewEncodings(file, job);
        setEncodingRequest({
          file,
          previews: previews.filter((preview) => preview.encoding !== error.encoding),
        });
      }
    });

  const openFile = async (file: InputFile): Promise<void> =>
    (await isBackupFile(file)) ? restoreFile(file) : importFile(file);

  const selectEncoding = (encoding: GedcomEncoding): void => {
    setEncodingRequest(undefined);
    if (encodingRequest) void importFile(encodingRequest.file, encoding);
  };

  return (
    <>
      <PickFilesButton
        variant="secondary"
        icon="download-outline"
        label={t('transfer:import.action')}
        onPick={([file]) => openFile(file)}
      />
      <EncodingSheet
        previews={encodingRequest?.previews ?? []}
        isOpen={encodingRequest !== undefined}
        onClose={() => setEncodingRequest(undefined)}
        onSelect={selectEncoding}
      />
    </>
  );
}
