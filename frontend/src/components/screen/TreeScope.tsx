import { useCallback, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { TreeContext } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { FullScreenMessage } from './FullScreenMessage';

/** Provides the tree that a route's `treeId` parameter names, if it has one. */
export function TreeScope({ params, children }: PropsWithChildren<{ params?: object }>): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const navigation = useAppNavigation();
  const treeId =
    params && 'treeId' in params && typeof params.treeId === 'string' ? params.treeId : undefined;
  const subscribeToStore = useCallback(
    (onChange: () => void) => store.changes.subscribe(onChange),
    [store],
  );
  const tree = useSyncExternalStore(subscribeToStore, () =>
    treeId ? store.findTree(treeId) : undefined,
  );

  if (!treeId) return children;
  if (tree)
    return (
      <TreeContext key={tree.key} value={tree}>
        {children}
      </TreeContext>
    );
  return (
    <FullScreenMessage
      icon="leaf-outline"
      title={t('trees:missing')}
      message={t('store:treeMissing')}
    >
      <Button
        label={t('trees:allTrees')}
        onPress={() => navigation.reset({ index: 0, routes: [{ name: 'Trees' }] })}
      />
    </FullScreenMessage>
  );
}
