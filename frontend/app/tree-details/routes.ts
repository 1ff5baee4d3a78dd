import type { Feature } from '@/navigation/routes';
import { TreeDetailsScreen } from './tree-details';

declare module '@/navigation/routes' {
  interface RouteParams {
    TreeDetails: { treeId: string };
  }
}

export const treeDetailsFeature: Feature = {
  screens: {
    TreeDetails: {
      getComponent: () => TreeDetailsScreen,
      path: 'tree/:treeId/details',
      parent: 'More',
      isEditor: true,
    },
  },
  menuItems: [
    {
      group: 'records',
      titleKey: 'library:treeDetails.title',
      icon: 'shield-outline',
      color: 'accent',
      minimumRole: 'editor',
      openScreen: (navigation, treeId) => navigation.navigate('TreeDetails', { treeId }),
    },
  ],
};
