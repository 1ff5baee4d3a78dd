import type { IconName } from '@/components/ui/Icon';
import type { TabParamList } from '@/navigation/routes';

export const TAB_DEFINITIONS: Record<keyof TabParamList, { path: string; icon: IconName }> = {
  Tree: { path: 'view', icon: 'git-network-outline' },
  People: { path: 'people', icon: 'people-outline' },
  Charts: { path: 'charts', icon: 'pie-chart-outline' },
  Reports: { path: 'reports', icon: 'document-text-outline' },
  Research: { path: 'research', icon: 'search-outline' },
  More: { path: 'more', icon: 'ellipsis-horizontal-circle-outline' },
};
