import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackParamList } from '@/navigation/routes';
import { useCloud } from '@/state/cloud';

/** Opens sign-in over the current screen when the server ends the session, so that no open form is lost. */
export function useSignInRedirect(navigation: NavigationContainerRef<StackParamList>): void {
  useEffect(
    () =>
      useCloud.subscribe((state, previousState) => {
        const hasExpired = previousState.isSignedIn && !state.isSignedIn && state.email;
        if (hasExpired && navigation.isReady()) navigation.navigate('SignIn');
      }),
    [navigation],
  );
}
