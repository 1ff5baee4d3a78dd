import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account:resetPassword.title')} helpKey="account:resetPassword.help">
      <ScrollContent>
        <NewPasswordForm purpose="resetPassword" />
      </ScrollContent>
    </Screen>
  );
}
