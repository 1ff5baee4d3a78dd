import { stageGedcom, type StagedImport } from '@kinbough/core/merging/import/staged-import';
import { useTranslation } from 'react-i18next';
import type { RereadActions } from '@/components/transfer/ReceiptEncoding';
import { useServices } from '@/services/app-services';
import { runJob } from '@/services/run-job';
import { setStagedImport } from '@/state/staged-import';

/** Returns the steps of reading and matching the file under review again in another encoding. */
export function useRestageActions(staged: StagedImport): RereadActions {
  const { t } = useTranslation();
  const { store } = useServices();
  return {
    getFile: async () => staged.file,
    rereadFile: (file, encoding) =>
      runJob(t('transfer:encoding.progress', { fileName: staged.fileName }), async (job) => {
        const options = { store, file, job, encoding, replacesInvalidBytes: true };
        setStagedImport(store, await stageGedcom(staged.tree, options));
      }),
  };
}
