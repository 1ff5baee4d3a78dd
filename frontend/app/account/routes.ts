import type { Feature } from '@/navigation/routes';
import { AccountScreen } from './account';
import { DeleteAccountScreen } from './delete-account';
import { PassphraseScreen } from './passphrase';

declare module '@/navigation/routes' {
  interface RouteParams {
    Account: undefined;
    Passphrase: undefined;
    DeleteAccount: undefined;
  }
}

export const accountFeature: Feature = {
  screens: {
    Account: { getComponent: () => AccountScreen, path: 'settings/account', parent: 'Settings' },
    Passphrase: {
      getComponent: () => PassphraseScreen,
      path: 'settings/passphrase',
      parent: 'Settings',
    },
    DeleteAccount: {
      getComponent: () => DeleteAccountScreen,
      path: 'settings/delete-account',
      parent: 'Account',
    },
  },
};
