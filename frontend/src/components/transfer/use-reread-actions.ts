import type { InputFile } from '@kinbough/core/files/byte-streams';
import type { GedcomEncoding } from '@kinbough/core/gedcom/encodings';
import {
  getReceiptOfFile,
  RecordsDifferError,
  rereadGedcom,
} from '@kinbough/core/gedcom/reread-gedcom';
import { useTranslation } from 'react-i18next';
import { showUndoToast } from '@/hooks/use-commit-edit';
import { useTree } from '@/hooks/use-tree';
import { useServices } from '@/services/app-services';
import { runJob } from '@/services/run-job';
import { importedFiles } from '@/state/imported-files';
import { confirmAction } from '@/state/overlays';
import type { RereadActions } from './ReceiptEncoding';
import { useImportGedcom } from './use-import-gedcom';

/** Returns the steps of correcting the current tree, which was imported from `fileName`, to another encoding. */
export function useRereadActions(fileName: string): RereadActions {
  const { t } = useTranslation();
  const { platform, store } = useServices();
  const tree = useTree();
  const importFile = useImportGedcom();

  const pickFile = async (): Promise<InputFile | undefined> => {
    const isConfirmed = await confirmAction({
      title: t('transfer:encoding.change'),
      message: t('transfer:encoding.pickAgain', { fileName }),
      confirmLabel: t('duplicates:import.chooseFile'),
    });
    return isConfirmed ? (await platform.files.pickFiles())[0] : undefined;
  };

  const getFile = async (): Promise<InputFile | undefined> => {
    const file = importedFiles.get(tree) ?? (await pickFile());
    if (!file) return undefined;
    // A phone can purge its copy of a picked file. The check then fails, and the next attempt asks for the file.
    importedFiles.delete(tree);
    await getReceiptOfFile(tree, file);
    importedFiles.set(tree, file);
    return file;
  };

  const offerNewTree = async (file: InputFile, encoding: GedcomEncoding): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('transfer:encoding.change'),
      message: t('gedcom:reread.recordsDiffer'),
      confirmLabel: t('transfer:import.action'),
    });
    if (!isConfirmed) return;
    await runJob(t('transfer:import.progress', { fileName }), (job) =>
      importFile({ store, file, job, encoding, replacesInvalidBytes: true }),
    );
  };

  const rereadFile = (file: InputFile, encoding: GedcomEncoding): Promise<void> =>
    runJob(t('transfer:encoding.progress', { fileName }), async (job) => {
      try {
        const editId = await rereadGedcom({ store, tree, file, encoding, job });
        if (editId) showUndoToast(tree, editId, t('transfer:encoding.done'));
      } catch (error) {
        if (!(error instanceof RecordsDifferError)) throw error;
        void offerNewTree(file, encoding);
      }
    });

  return { getFile, rereadFile };
}
