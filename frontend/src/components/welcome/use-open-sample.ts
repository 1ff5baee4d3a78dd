import { createSampleTree } from '@kinbough/core/sample/create-sample-tree';
import { useMutation } from '@tanstack/react-query';
import { useLocale } from '@/hooks/use-locale';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { updateSettings, useSettings } from '@/state/settings';

/** Returns a function that opens the sample family, creating it unless it is already there. */
export function useOpenSample(): () => void {
  const { t } = useLocale();
  const { store } = useServices();
  const navigation = useAppNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      store.findTree(useSettings.getState().sampleTreeId ?? '') ?? createSampleTree(store, t),
    onSuccess(tree) {
      updateSettings({ hasSeenWelcome: true, sampleTreeId: tree.id });
      navigation.navigate('TreeTabs', {
        treeId: tree.id,
        screen: 'Tree',
        params: { view: 'tree' },
      });
    },
    onError: (error) => showError(error),
  });
  return () => {
    if (!isPending) mutate();
  };
}
