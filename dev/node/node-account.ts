import { randomBytes } from 'node:crypto';
import type { Transport } from '@kinbough/core/protocol/http-transport';
import { Account, type SecretStore } from '@kinbough/core/sync/account';
import type { SyncEngine } from '@kinbough/core/sync/sync-engine';
import { SyncScheduler } from '@kinbough/core/sync/sync-scheduler';
import { getStreamUrl } from '@kinbough/core/sync/sync-stream';
import { WebSocket } from 'ws';
import { nodeCipher } from './node-cipher';

function createMemorySecrets(): SecretStore {
  const valuesByName = new Map<string, string>();
  return {
    readSecret: async (name) => valuesByName.get(name),
    async writeSecret(name, value) {
      valuesByName.set(name, value);
    },
  };
}

/** Opens the app's account under Node. */
export function openNodeAccount(
  transport: Transport,
  secrets = createMemorySecrets(),
): Promise<Account> {
  return Account.open({
    transport,
    secrets,
    cipher: nodeCipher,
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    deviceName: 'Node',
  });
}

/** Starts live sync, as the app does while it is open. */
export function startNodeScheduler(
  engine: SyncEngine,
  account: Account,
  backendUrl: string,
): SyncScheduler {
  const scheduler = new SyncScheduler({
    engine,
    openSocket: () => new WebSocket(getStreamUrl(backendUrl)),
    getAccessToken: () => account.getSession()?.accessToken,
  });
  scheduler.start();
  return scheduler;
}
