import type { StorageMode } from '@kinbough/core/store/tree-rows';
import { useFocusEffect, useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { getMissingEncryptionStep, type EncryptionStep } from '@/hooks/use-cloud';
import { useAppNavigation } from '@/navigation/routes';
import { updateSettings } from '@/state/settings';

/**
 * Returns a function that sets the storage mode of new trees. Choosing the cloud first leads through
 * sign-in and the passphrase where they are missing, and is dropped if the user backs out of either.
 */
export function useStorageModeChoice(): (mode: StorageMode) => void {
  const navigation = useAppNavigation();
  const openedStep = useRef<EncryptionStep>(undefined);

  const chooseCloud = useCallback(() => {
    openedStep.current = getMissingEncryptionStep();
    if (openedStep.current) navigation.navigate(openedStep.current);
    else updateSettings({ storageMode: 'cloud' });
  }, [navigation]);

  // Signing in to an account that has a passphrase opens that step by itself.
  const isPassphraseOpen = useNavigationState(({ routes }) => routes.at(-1)?.name === 'Passphrase');
  useEffect(() => {
    if (openedStep.current && isPassphraseOpen) openedStep.current = 'Passphrase';
  }, [isPassphraseOpen]);

  useFocusEffect(
    useCallback(() => {
      const closedStep = openedStep.current;
      openedStep.current = undefined;
      if (closedStep && closedStep !== getMissingEncryptionStep()) chooseCloud();
    }, [chooseCloud]),
  );

  return (mode) => (mode === 'cloud' ? chooseCloud() : updateSettings({ storageMode: mode }));
}
