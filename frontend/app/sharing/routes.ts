import { INVITATIONS_PATH } from '@kinbough/core/protocol/app-links';
import type { Feature } from '@/navigation/routes';
import { InvitationsScreen } from './invitations';
import { SharingScreen } from './sharing';

declare module '@/navigation/routes' {
  interface RouteParams {
    Sharing: { treeId: string };
    Invitations: undefined;
  }
}

export const sharingFeature: Feature = {
  screens: {
    Sharing: { getComponent: () => SharingScreen, path: 'tree/:treeId/sharing', parent: 'More' },
    Invitations: { getComponent: () => InvitationsScreen, path: INVITATIONS_PATH },
  },
  menuItems: [
    {
      group: 'sharing',
      titleKey: 'sharing:title',
      icon: 'people-outline',
      color: 'accent',
      openScreen: (navigation, treeId) => navigation.navigate('Sharing', { treeId }),
    },
  ],
};
