import type { Feature } from '@/navigation/routes';
import { AnniversariesScreen } from './anniversaries';
import { ChecksScreen } from './checks';

declare module '@/navigation/routes' {
  interface RouteParams {
    Checks: { treeId: string };
    Anniversaries: { treeId: string };
  }
}

export const checksFeature: Feature = {
  screens: {
    Checks: { getComponent: () => ChecksScreen, path: 'tree/:treeId/plausibility' },
    Anniversaries: { getComponent: () => AnniversariesScreen, path: 'tree/:treeId/anniversaries' },
  },
  menuItems: [
    {
      group: 'tools',
      titleKey: 'checks:title',
      icon: 'shield-checkmark-outline',
      color: 'warning',
      openScreen: (navigation, treeId) => navigation.navigate('Checks', { treeId }),
    },
  ],
};
