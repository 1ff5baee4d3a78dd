import { Platform, Share } from 'react-native';
import { getConfiguredBackendUrl, subscribeToConnectivity, type Network } from '../network';

/** Names the model. The name that users give their phone often holds their own. */
function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model || 'Android';
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const network: Network = {
  backendUrl: getConfiguredBackendUrl(),
  appUrl: getConfiguredBackendUrl(),
  deviceName: getDeviceName(),
  subscribeToConnectivity,
  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
};
