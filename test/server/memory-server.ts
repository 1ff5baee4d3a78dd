import { PGlite } from '@electric-sql/pglite';
import { createDatabase } from '@kinbough/backend/database/connection';
import { Mutex } from 'async-mutex';
import { startTestServer } from './test-server';

/** Presents PGlite's single connection as a pool that lends it to one caller at a time. */
function createPool(pglite) {
  const mutex = new Mutex();
  const query = async (sql, params) =>
    params.length > 0 ? pglite.query(sql, params) : (await pglite.exec(sql)).at(-1);
  return {
    connect: async () => ({ query, release: await mutex.acquire() }),
    end: () => mutex.runExclusive(() => pglite.close()),
  };
}

/** Starts a server that keeps everything in this process's memory and needs no PostgreSQL. */
export async function startMemoryServer(options) {
  const pglite = await PGlite.create();
  const database = createDatabase(createPool(pglite));
  const connection = {
    database,
    listenToChannel: (channel, listener) => pglite.listen(channel, listener.onNotification),
    close: () => database.destroy(),
  };
  return startTestServer(connection, options);
}
