import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/navigation/routes';
import { useIsSignedIn } from '@/state/cloud';

/** Shows `children` to a signed-in user. Anyone else gets `message`, which says why to sign in. */
export function SignInGate({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useIsSignedIn()) return children;
  return (
    <EmptyState icon="person-circle-outline" title={t('account:gate.title')} message={message}>
      <Button label={t('account:signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        variant="secondary"
        label={t('account:register.title')}
        onPress={() => navigation.navigate('Register')}
      />
    </EmptyState>
  );
}
