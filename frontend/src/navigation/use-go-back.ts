import { use } from 'react';
import { TreeContext } from '@/hooks/use-tree';
import { useAppNavigation } from './routes';

/** Returns a function that closes the screen. A screen opened by its address falls back to its tree. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  const tree = use(TreeContext);
  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else if (tree) {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Trees' }, { name: 'TreeTabs', params: { treeId: tree.id } }],
      });
    } else {
      navigation.reset({ index: 0, routes: [{ name: 'Trees' }] });
    }
  };
}
