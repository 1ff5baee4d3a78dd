import type { Feature } from '@/navigation/routes';
import { SettingsScreen } from './settings';

declare module '@/navigation/routes' {
  interface RouteParams {
    Settings: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: { Settings: { getComponent: () => SettingsScreen, path: 'settings' } },
  menuItems: [
    {
      group: 'app',
      titleKey: 'settings:title',
      icon: 'settings-outline',
      color: 'muted',
      openScreen: (navigation) => navigation.navigate('Settings'),
    },
  ],
};
