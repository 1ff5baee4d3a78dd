import { useTranslation } from 'react-i18next';
import { useTree } from '@/hooks/use-tree';
import { useSyncStatus } from './use-sync-status';

/** Says why the user cannot edit the tree. The copy of a tree whose sync has ended has the viewer's role too. */
export function useReadOnlyMessage(): string {
  const { t } = useTranslation();
  const { phase } = useSyncStatus(useTree().id);
  return t(
    phase === 'removed' || phase === 'deleted' ? `sharing:readOnly.${phase}` : 'store:readOnly',
  );
}
