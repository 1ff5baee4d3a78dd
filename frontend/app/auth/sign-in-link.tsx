import { SIGN_IN_LINK_PATH } from '@kinbough/core/protocol/app-links';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPanel } from '@/components/account/FormPanel';
import { OpenInAppButton } from '@/components/account/OpenInAppButton';
import { SignInForm } from '@/components/account/SignInForm';
import { useLogIn } from '@/components/account/use-sign-in';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Button } from '@/components/ui/Button';
import { showError } from '@/services/errors';
import { useLinkParam } from '@/state/cloud';

/** Waits for a tap, so that a mail scanner cannot use up the code and the user sees whose account it is. */
export function SignInLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useLinkParam('email');
  const code = useLinkParam('code');
  const { mutate: logIn, isPending } = useMutation({
    mutationFn: useLogIn(),
    onError: (error) => showError(error),
  });
  return (
    <Screen title={t('account:signIn.title')} helpKey="account:signIn.help">
      <ScrollContent>
        {email && code ? (
          <FormPanel icon="mail-open-outline" message={t('account:signIn.linkMessage', { email })}>
            <Button
              label={t('account:signIn.here')}
              isBusy={isPending}
              onPress={() => logIn({ email, code })}
            />
            <OpenInAppButton path={SIGN_IN_LINK_PATH} />
          </FormPanel>
        ) : (
          <SignInForm />
        )}
      </ScrollContent>
    </Screen>
  );
}
