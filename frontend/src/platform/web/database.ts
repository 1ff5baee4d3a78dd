import { UserError } from '@kinbough/core/i18n/user-error';
import type { SqlConnection } from '@kinbough/core/store/database';
import { openSqliteConnection } from '../sqlite-connection';

const LOCK_NAME = 'kinbough.database';
const SUSPENDED_FLAG = 'kinbough.suspended';
const TAKEOVER_INTERVAL_MS = 500;

const PENDING_FOREVER = new Promise<never>(() => undefined);

/**
 * Takes the database from any other tab and holds it until this page unloads. SQLite's worker
 * releases its files only on unload, so a tab gives way by reloading into a suspended state.
 */
async function acquireDatabaseLock(): Promise<void> {
  const channel = new BroadcastChannel(LOCK_NAME);
  const requestTakeover = (): void => channel.postMessage('takeover');
  const timer = setInterval(requestTakeover, TAKEOVER_INTERVAL_MS);
  requestTakeover();
  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return PENDING_FOREVER;
    });
  });
  clearInterval(timer);
  channel.onmessage = () => {
    channel.close();
    sessionStorage.setItem(SUSPENDED_FLAG, 'true');
    location.reload();
  };
}

export async function openDatabase(onLost: () => void): Promise<SqlConnection> {
  if (!isSecureContext) throw new UserError('common:errors.insecureAddress');
  if (sessionStorage.getItem(SUSPENDED_FLAG)) {
    sessionStorage.removeItem(SUSPENDED_FLAG);
    onLost();
    return PENDING_FOREVER;
  }
  await acquireDatabaseLock();
  // Not awaited: some browsers ask the user, and the app works with either answer.
  void navigator.storage.persist();
  const connection = await openSqliteConnection();
  // No other tab has the files, so SQLite need not check them or recreate its journal for each transaction.
  await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE');
  return connection;
}
