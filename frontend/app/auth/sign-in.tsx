import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInForm } from '@/components/account/SignInForm';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account:signIn.title')} helpKey="account:signIn.help">
      <ScrollContent>
        <SignInForm />
      </ScrollContent>
    </Screen>
  );
}
