import { REQUEST_EMAIL_LINK, type CodePurpose } from '@kinbough/core/protocol/auth';
import { EMAIL_FIELD } from '@kinbough/core/protocol/fields';
import type { Credentials } from '@kinbough/core/sync/account';
import { CommonActions } from '@react-navigation/native';
import { useLocale } from '@/hooks/use-locale';
import { useAppNavigation, type RouteName } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { confirmSignOut } from '@/services/cloud/end-account';
import { updateSettings } from '@/state/settings';

const SIGN_IN_ROUTES: RouteName[] = ['SignIn', 'SignInLink', 'Register', 'ResetPassword'];

export function useRequestCode(purpose: CodePurpose): (email: string) => Promise<void> {
  const { transport } = useServices().cloud.account.options;
  const { language } = useLocale();
  return (email) => transport(REQUEST_EMAIL_LINK, { email, purpose, language });
}

/** Returns a function that signs in and goes back to where the user was, by way of the passphrase if there is one to enter. */
export function useLogIn(): (credentials: Credentials) => Promise<void> {
  const services = useServices();
  const { account } = services.cloud;
  const navigation = useAppNavigation();
  return async (credentials) => {
    const { email: currentEmail } = account.getState();
    const isOtherAccount = currentEmail && currentEmail !== EMAIL_FIELD.cast(credentials.email);
    if (isOtherAccount && !(await confirmSignOut(services))) return;
    await account.logIn(credentials);
    updateSettings({ hasSeenWelcome: true });
    // If the connection drops here, Trees offers the passphrase later.
    const keys = await account.fetchKeys().catch(() => undefined);
    const earlierRoutes = navigation
      .getState()
      .routes.filter(({ name }) => !SIGN_IN_ROUTES.includes(name));
    const routes: { name: string }[] =
      earlierRoutes.length > 0 ? earlierRoutes : [{ name: 'Trees' }];
    if (keys && !account.getState().isUnlocked && routes.at(-1)?.name !== 'Passphrase')
      routes.push({ name: 'Passphrase' });
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  };
}
