import { stageRecords } from '@kinbough/core/merging/import/staged-import';
import type { TreeRecord } from '@kinbough/core/model/record';
import { useTranslation } from 'react-i18next';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { runJob } from '@/services/run-job';
import { setStagedImport } from '@/state/staged-import';

/** Returns a function that matches `records` against the current tree and opens their review. */
export function useReviewImport(): (
  fileName: string,
  records: readonly TreeRecord[],
) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useServices();
  const tree = useTree();
  const navigation = useAppNavigation();
  return (fileName, records) =>
    runJob(t('duplicates:import.comparing', { fileName }), async (job) => {
      setStagedImport(store, await stageRecords(tree, { store, fileName, records, job }));
      navigation.push('ImportIntoTree', { treeId: tree.id });
    });
}
