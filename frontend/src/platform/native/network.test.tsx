import { expect, it, jest } from '@jest/globals';
import { addNetworkStateListener } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true };
const CELLULAR = { type: 'CELLULAR', isConnected: true };
const OFFLINE = { type: 'NONE', isConnected: false };

/** Emits `states` from the native module and returns the values that a subscriber receives. */
function emitStates(states) {
  const receivedValues = [];
  network.subscribeToConnectivity((isConnected) => receivedValues.push(isConnected));
  const [nativeListener] = addNetworkStateListener.mock.lastCall;
  for (const state of states) nativeListener({ ...state });
  return receivedValues;
}

it('reports the loss and the return of the network', () => {
  expect(emitStates([OFFLINE, WIFI])).toEqual([false, true]);
});

it('reports a switch to another network type', () => {
  expect(emitStates([WIFI, CELLULAR])).toEqual([true, true]);
});

it('ignores a repeated state', () => {
  expect(emitStates([WIFI, WIFI])).toEqual([true]);
});
