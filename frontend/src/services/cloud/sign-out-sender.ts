import type { Unsubscribe } from '@kinbough/core/store/emitter';
import type { Account } from '@kinbough/core/sync/account';
import { AppState } from 'react-native';
import type { Network } from '@/platform/network';
import { updateSettings, useSettings } from '@/state/settings';

/** Sends the account's pending sign-outs now, on each account change, on reconnect and on return to the app. */
export function startSignOutSender(account: Account, network: Network): Unsubscribe {
  const sendSignOuts = (): void => {
    if (account.getState().isSignedIn) updateSettings({ hasSignedIn: true });
    // A sign-out from an earlier install waits for a sign-in, because "Use offline only" makes no call.
    if (!useSettings.getState().hasSignedIn) return;
    // A sign-out that fails stays pending.
    account.sendPendingSignOuts().catch(() => undefined);
  };
  const unsubscribeFromAccount = account.changes.subscribe(sendSignOuts);
  const unsubscribeFromNetwork = network.subscribeToConnectivity((isConnected) => {
    if (isConnected) sendSignOuts();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') sendSignOuts();
  });
  sendSignOuts();
  return () => {
    unsubscribeFromAccount();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
