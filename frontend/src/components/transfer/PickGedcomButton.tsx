import type { InputFile } from '@kinbough/core/files/byte-streams';
import { getImportFormat } from '@kinbough/core/files/import-format';
import {
  EncodingMismatchError,
  findEncoding,
  type GedcomEncoding,
} from '@kinbough/core/gedcom/encodings';
import type { ImportOptions } from '@kinbough/core/gedcom/import-gedcom';
import { previewEncodings, type EncodingPreview } from '@kinbough/core/gedcom/preview-encodings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/Button';
import { useServices } from '@/services/app-services';
import { runJob } from '@/services/run-job';
import { setPickedSpreadsheet } from '@/state/picked-spreadsheet';
import { EncodingSheet } from './EncodingSheet';
import { PickFilesButton } from './PickFilesButton';

interface PickGedcomButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  readGedcom: (options: ImportOptions) => Promise<void>;
  /** Called instead of `readGedcom` when the picked file is a backup. */
  onPickBackup: (file: InputFile) => Promise<void>;
  /** Opens the screen that continues with a picked spreadsheet. */
  onPickSpreadsheet: () => void;
}

interface EncodingRequest {
  file: InputFile;
  previews: EncodingPreview[];
}

/** Picks a file and reads it behind a progress dialog. Asks for the encoding when the declared one does not fit. */
export function PickGedcomButton({
  readGedcom,
  onPickBackup,
  onPickSpreadsheet,
  ...buttonProps
}: PickGedcomButtonProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices();
  const [encodingRequest, setEncodingRequest] = useState<EncodingRequest>();

  const importFile = (file: InputFile, encoding?: GedcomEncoding): Promise<void> =>
    runJob(t('transfer:import.progress', { fileName: file.name }), async (job) => {
      try {
        await readGedcom({
          store,
          file,
          job,
          encoding,
          replacesInvalidBytes: encoding !== undefined,
        });
      } catch (error) {
        if (!(error instanceof EncodingMismatchError)) throw error;
        const previews = await previewEncodings(file, job, findEncoding(error.encoding));
        setEncodingRequest({ file, previews });
      }
    });

  const openFile = async (file: InputFile): Promise<void> => {
    const format = await getImportFormat(file);
    if (format === 'gedcom') return importFile(file);
    if (format === 'backup') return onPickBackup(file);
    setPickedSpreadsheet(file);
    onPickSpreadsheet();
  };

  const selectEncoding = (encoding: GedcomEncoding): void => {
    setEncodingRequest(undefined);
    if (encodingRequest) void importFile(encodingRequest.file, encoding);
  };

  return (
    <>
      <PickFilesButton
        {...buttonProps}
        icon="download-outline"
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
