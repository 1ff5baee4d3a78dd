import { restoreBackup } from '@kinbough/core/backup/restore-backup';
import type { InputFile } from '@kinbough/core/files/byte-streams';
import { useLocale } from '@/hooks/use-locale';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { runJob } from '@/services/run-job';
import { showToast } from '@/state/overlays';
import { updateSettings } from '@/state/settings';

/** Returns a function that restores a backup as a new tree and opens it. */
export function useRestoreBackup(): (file: InputFile) => Promise<void> {
  const { t } = useLocale();
  const { store } = useServices();
  const navigation = useAppNavigation();
  return async (file) => {
    const tree = await runJob(t('transfer:restore.progress'), (job) =>
      restoreBackup({ store, file, t, job }),
    );
    if (!tree) return;
    updateSettings({ hasSeenWelcome: true });
    navigation.navigate('TreeTabs', { treeId: tree.id });
    showToast({
      message: t('transfer:restore.done', { count: await tree.countRecords('person') }),
    });
  };
}
