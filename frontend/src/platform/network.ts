import Constants from 'expo-constants';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import isEqual from 'lodash/isEqual';

/** How this device reaches the backend and passes links on. */
export interface Network {
  /** Absent in a phone build that was made without a server. */
  backendUrl?: string;
  /** The origin of the browser app, for invitation links. */
  appUrl?: string;
  /** Shown in the account's device list. */
  deviceName: string;
  /** Returns a function that unsubscribes. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
  /** Opens the system share sheet on phones, and copies `text` in the browser. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** In a phone's browser: opens `path` in the installed app. */
  openInstalledApp?(path: string): void;
}

export function getConfiguredBackendUrl(): string | undefined {
  const url: unknown = Constants.expoConfig?.extra?.backendUrl;
  return typeof url === 'string' && url ? url.replace(/\/$/, '') : undefined;
}

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  let previousState: NetworkState | undefined;
  const subscription = addNetworkStateListener((state) => {
    // Android repeats the state whenever the signal strength or the bandwidth changes.
    if (isEqual(state, previousState)) return;
    previousState = state;
    listener(state.isConnected !== false);
  });
  return () => subscription.remove();
}
