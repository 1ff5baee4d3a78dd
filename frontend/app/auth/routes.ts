import { SIGN_IN_LINK_PATH } from '@kinbough/core/protocol/app-links';
import type { Feature } from '@/navigation/routes';
import { RegisterScreen } from './register';
import { ResetPasswordScreen } from './reset-password';
import { SignInScreen } from './sign-in';
import { SignInLinkScreen } from './sign-in-link';

declare module '@/navigation/routes' {
  interface RouteParams {
    SignIn: undefined;
    SignInLink: undefined;
    Register: undefined;
    ResetPassword: undefined;
  }
}

// The API shares the app's origin, so no screen's path starts with one of its segments, such as auth/.
export const authFeature: Feature = {
  screens: {
    SignIn: { getComponent: () => SignInScreen, path: 'sign-in' },
    SignInLink: { getComponent: () => SignInLinkScreen, path: SIGN_IN_LINK_PATH },
    Register: { getComponent: () => RegisterScreen, path: 'register' },
    ResetPassword: {
      getComponent: () => ResetPasswordScreen,
      path: 'new-password',
      parent: 'SignIn',
    },
  },
};
