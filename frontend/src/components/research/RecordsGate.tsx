import type { RecordsProvider } from '@kinbough/core/research/remote-records';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/screen/QueryContent';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/routes';
import { describeError, showError } from '@/services/errors';
import { useIsOffline, useIsSignedIn } from '@/state/cloud';
import { useConnectAccount, useRecordsAccount } from './use-records-account';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

function Notice({ icon, title, message, children }: NoticeProps): ReactElement {
  return (
    <Card>
      <Row>
        <Icon name={icon} color="accent" />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Row>
      <Text variant="label" color="secondary">
        {message}
      </Text>
      {children}
    </Card>
  );
}

/** Renders `children` once the records database can be used, and otherwise the step that is missing. */
export function RecordsGate({
  children,
}: {
  children: (provider: RecordsProvider) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const { data: account, error, refetch } = useRecordsAccount();
  const connectAccount = useConnectAccount();
  const getTexts = (stepName: string): Pick<NoticeProps, 'title' | 'message'> => ({
    title: t(`records:gate.${stepName}.title`, { provider: account?.provider?.name }),
    message: t(`records:gate.${stepName}.message`, { provider: account?.provider?.name }),
  });

  if (!isSignedIn) {
    return (
      <Notice icon="library-outline" {...getTexts('signedOut')}>
        <Button label={t('account:signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      </Notice>
    );
  }
  if (isOffline) return <Notice icon="cloud-offline-outline" {...getTexts('offline')} />;
  if (!account && error) {
    return (
      <Notice
        icon="alert-circle-outline"
        title={t('common:errors.title')}
        message={describeError(error)}
      >
        <Button label={t('common:retry')} onPress={() => refetch()} />
      </Notice>
    );
  }
  if (!account) return <LoadingState />;
  if (!account.provider) return <Notice icon="library-outline" {...getTexts('noDatabase')} />;
  if (account.status === 'connected') return children(account.provider);
  return (
    <Notice icon="link-outline" {...getTexts(account.status)}>
      <Button
        label={t(`records:gate.${account.status}.action`)}
        onPress={() => connectAccount().catch(showError)}
      />
    </Notice>
  );
}
