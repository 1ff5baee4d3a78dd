import Constants from 'expo-constants';
import { getConfiguredBackendUrl, subscribeToConnectivity, type Network } from '../network';

// The first match counts, because user agents also name the products that they imitate.
const BROWSER_PATTERNS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEM_PATTERNS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux/,
};

function matchUserAgent(patterns: Record<string, RegExp>): string | undefined {
  return Object.keys(patterns).find((name) => patterns[name].test(navigator.userAgent));
}

function openInstalledApp(path: string): void {
  location.href = `${String(Constants.expoConfig?.scheme)}://${path}`;
}

export const network: Network = {
  backendUrl: getConfiguredBackendUrl() ?? location.origin,
  appUrl: location.origin,
  deviceName:
    [BROWSER_PATTERNS, SYSTEM_PATTERNS].map(matchUserAgent).filter(Boolean).join(', ') || 'Web',
  subscribeToConnectivity,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
  openInstalledApp: /iPhone|iPad|Android/.test(navigator.userAgent) ? openInstalledApp : undefined,
};
