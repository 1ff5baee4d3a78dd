import type { AccountKeys } from '@kinbough/core/protocol/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPassphraseForm } from '@/components/account/NewPassphraseForm';
import { SignInGate } from '@/components/account/SignInGate';
import { UnlockForm } from '@/components/account/UnlockForm';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useCloudQuery } from '@/hooks/use-cloud';
import { useGoBack } from '@/navigation/use-go-back';
import { useServices } from '@/services/app-services';
import { showToast } from '@/state/overlays';

function PassphraseForm({ keys }: { keys?: AccountKeys }): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices().cloud;
  const goBack = useGoBack();
  // Read once, so that the form does not change while the screen closes.
  const [wasUnlocked] = useState(account.getState().isUnlocked);
  const [isResetting, setIsResetting] = useState(false);

  const closeAfterSave = (): void => {
    showToast({ message: t('account:passphrase.saved') });
    goBack();
  };

  if (wasUnlocked) {
    return (
      <NewPassphraseForm
        mode="change"
        savePassphrase={(passphrase, job) =>
          account.changePassphrase(passphrase, job).then(closeAfterSave)
        }
      />
    );
  }
  if (!keys || isResetting) {
    return (
      <NewPassphraseForm
        mode={keys ? 'reset' : 'create'}
        savePassphrase={(passphrase, job) =>
          account.createKeys(passphrase, job, keys).then(closeAfterSave)
        }
      />
    );
  }
  return (
    <UnlockForm
      unlockKeys={(passphrase, job) => account.unlockKeys(keys, passphrase, job).then(goBack)}
      onReset={() => setIsResetting(true)}
    />
  );
}

export function PassphraseScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCloudQuery(['keys'], async ({ account }) => ({
    keys: await account.fetchKeys(),
  }));
  return (
    <Screen title={t('account:passphrase.title')} helpKey="account:passphrase.help">
      <ScrollContent>
        <SignInGate message={t('account:signIn.message')}>
          <QueryContent query={query}>{({ keys }) => <PassphraseForm keys={keys} />}</QueryContent>
        </SignInGate>
      </ScrollContent>
    </Screen>
  );
}
