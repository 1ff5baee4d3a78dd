import { getSafetyCode } from '@kinbough/core/crypto/key-pair';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { DeviceList } from '@/components/account/DeviceList';
import { SignInGate } from '@/components/account/SignInGate';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { SafetyCodeCard } from '@/components/sharing/SafetyCodeCard';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WebsiteList } from '@/components/website/WebsiteList';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { confirmSignOut } from '@/services/cloud/end-account';
import { showError } from '@/services/errors';
import { useCloud, useIsSignedIn } from '@/state/cloud';

const Monogram = styled.View`
  align-self: center;
  align-items: center;
  justify-content: center;
  width: 80px;
  height: 80px;
  border-radius: 40px;
  background-color: ${({ theme }) => theme.colors.gold};
`;

/** A member whose new key awaits approval cannot open Sharing, which also shows this code. */
function OwnSafetyCode(): ReactNode {
  const { account } = useServices().cloud;
  const isUnlocked = useCloud((state) => state.isUnlocked);
  const keyPair = isUnlocked && account.getKeyPair();
  return keyPair && <SafetyCodeCard safetyCode={getSafetyCode(keyPair.publicKey)} />;
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const email = useCloud((state) => state.email);
  const isSignedIn = useIsSignedIn();
  const signOut = useMutation({
    mutationFn: () => confirmSignOut(services),
    onSuccess(isSignedOut) {
      if (isSignedOut) navigation.reset({ index: 0, routes: [{ name: 'Trees' }] });
    },
    onError: (error) => showError(error),
  });
  // The row stays enabled, because a disabled control loses the focus that the dialog must return.
  const startSignOut = (): void => {
    if (!signOut.isPending) signOut.mutate();
  };
  return (
    <Screen title={t('account:title')} helpKey="account:help">
      <ScrollContent>
        {email ? (
          <Column>
            <Monogram aria-hidden>
              <Text variant="screenTitle" color="onGold" maxFontSizeMultiplier={1.3}>
                {email[0].toUpperCase()}
              </Text>
            </Monogram>
            <Text variant="heading" align="center">
              {email}
            </Text>
          </Column>
        ) : null}
        <SignInGate message={t('account:signIn.message')}>
          <Section title={t('account:security')}>
            <ListRow
              icon="key-outline"
              iconColor="teal"
              title={t('account:passphrase.title')}
              onPress={() => navigation.navigate('Passphrase')}
            />
            <ListRow
              icon="lock-closed-outline"
              title={t('account:resetPassword.title')}
              onPress={() => navigation.navigate('ResetPassword')}
            />
            <OwnSafetyCode />
          </Section>
          <DeviceList />
          <WebsiteList />
        </SignInGate>
        {email ? (
          <Column $gap="sm">
            <ListRow
              icon="log-out-outline"
              iconColor="warning"
              title={t('account:signOut.action')}
              onPress={startSignOut}
            />
            {isSignedIn && (
              <ListRow
                icon="trash-outline"
                isDestructive
                title={t('account:deletion.title')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </Column>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
