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
    Account: { component: AccountScreen, path: 'settings/account', parent: 'Settings' },
    Passphrase: { component: PassphraseScreen, path: 'settings/passphrase', parent: 'Settings' },
    DeleteAccount: {
      component: DeleteAccountScreen,
      path: 'settings/delete-account',
      parent: 'Account',
    },
  },
};
