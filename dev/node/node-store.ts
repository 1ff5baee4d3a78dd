import { randomBytes } from 'node:crypto';
import { Store, type StoreOptions } from '@kinbough/core/store/store';
import { createMemoryMediaFiles } from './memory-media-files';
import { openSqliteConnection } from './sqlite-connection';

/** Opens the app's store under Node, in memory unless `overrides` supplies a connection. */
export function openNodeStore(overrides: Partial<StoreOptions> = {}): Promise<Store> {
  return Store.open({
    mediaFiles: createMemoryMediaFiles(),
    deviceId: randomBytes(5).toString('hex'),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    ...overrides,
    connection: overrides.connection ?? openSqliteConnection(':memory:'),
  });
}
