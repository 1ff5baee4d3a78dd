import type { StorageMode } from '@kinbough/core/store/tree-rows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/navigation/routes';
import { useCloud, useIsSignedIn } from '@/state/cloud';
import { useSettings } from '@/state/settings';
import { useStorageModeChoice } from './use-storage-mode-choice';

export function CloudSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chooseStorageMode = useStorageModeChoice();
  const isSignedIn = useIsSignedIn();
  const isUnlocked = useCloud((state) => state.isUnlocked);
  const email = useCloud((state) => state.email);
  const storageMode = useSettings((settings) => settings.storageMode);

  return (
    <Section isForm title={t('account:settings.title')}>
      <ListRow
        icon="person-circle-outline"
        title={t(email ? 'account:title' : 'account:signIn.title')}
        detail={email ?? t('account:settings.signInDetail')}
        onPress={() => navigation.navigate(email ? 'Account' : 'SignIn')}
      />
      {isSignedIn && (
        <ListRow
          icon="key-outline"
          iconColor="teal"
          title={t('account:passphrase.title')}
          detail={t(isUnlocked ? 'account:settings.unlocked' : 'account:settings.locked')}
          onPress={() => navigation.navigate('Passphrase')}
        />
      )}
      <ChoiceTiles<StorageMode>
        label={t('account:settings.storageMode')}
        value={storageMode}
        onChange={chooseStorageMode}
        choices={[
          {
            value: 'local',
            icon: 'phone-portrait-outline',
            label: t('account:settings.local'),
            detail: t('account:settings.localDetail'),
          },
          {
            value: 'cloud',
            icon: 'cloud-outline',
            label: t('account:settings.cloud'),
            detail: t('account:settings.cloudDetail'),
          },
        ]}
      />
    </Section>
  );
}
