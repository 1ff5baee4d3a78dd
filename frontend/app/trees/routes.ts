import type { Feature } from '@/navigation/routes';
import { StartScreen } from './start';

declare module '@/navigation/routes' {
  interface RouteParams {
    Trees: undefined;
  }
}

export const treesFeature: Feature = {
  screens: { Trees: { getComponent: () => StartScreen, path: '' } },
  menuItems: [
    {
      group: 'app',
      titleKey: 'trees:allTrees',
      icon: 'leaf-outline',
      color: 'success',
      openScreen: (navigation) => navigation.popTo('Trees'),
    },
  ],
};
