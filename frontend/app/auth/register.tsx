import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account:register.title')} helpKey="account:register.help">
      <ScrollContent>
        <NewPasswordForm purpose="register" />
      </ScrollContent>
    </Screen>
  );
}
