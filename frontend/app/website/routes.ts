import type { Feature } from '@/navigation/routes';
import { WebsiteScreen } from './website';

declare module '@/navigation/routes' {
  interface RouteParams {
    Website: { treeId: string };
  }
}

export const websiteFeature: Feature = {
  screens: {
    Website: { getComponent: () => WebsiteScreen, path: 'tree/:treeId/website', parent: 'More' },
  },
  menuItems: [
    {
      group: 'sharing',
      titleKey: 'publisher:title',
      icon: 'globe-outline',
      color: 'teal',
      minimumRole: 'owner',
      openScreen: (navigation, treeId) => navigation.navigate('Website', { treeId }),
    },
  ],
};
