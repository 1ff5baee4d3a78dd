import type { Feature } from '@/navigation/routes';
import { HouseholdScreen } from './household';

declare module '@/navigation/routes' {
  interface RouteParams {
    Household: { treeId: string };
  }
}

export const householdFeature: Feature = {
  screens: {
    Household: {
      getComponent: () => HouseholdScreen,
      path: 'tree/:treeId/household',
      parent: 'More',
      isEditor: true,
    },
  },
  menuItems: [
    {
      group: 'adding',
      titleKey: 'household:title',
      icon: 'home-outline',
      color: 'accent',
      minimumRole: 'editor',
      openScreen: (navigation, treeId) => navigation.navigate('Household', { treeId }),
    },
  ],
};
