import { Client, escapeIdentifier, Pool } from 'pg';
import { createDatabase, type ChannelListener, type DatabaseConnection } from './connection';

const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

/** A broken connection also fails its queries, which report it. An unhandled `error` event would end the process. */
function ignoreError(): void {}

/** Connects lazily, and again by itself after PostgreSQL restarts. */
export function connectPostgres(connectionString: string): DatabaseConnection {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new Pool(config);
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  const database = createDatabase(pool);
  const listeningClients = new Set<Client>();
  let isClosed = false;

  async function listenToChannel(channel: string, listener: ChannelListener): Promise<void> {
    const client = new Client(config);
    listeningClients.add(client);
    client.on('error', ignoreError);
    client.on('end', () => listeningClients.delete(client));
    client.on('notification', ({ payload }) => listener.onNotification(payload ?? ''));
    await client.connect();
    await client.query(`LISTEN ${escapeIdentifier(channel)}`);
    client.once('end', () => scheduleReconnect(channel, listener));
  }

  function scheduleReconnect(channel: string, listener: ChannelListener): void {
    setTimeout(() => {
      if (isClosed) return;
      listenToChannel(channel, listener).then(listener.onReconnect, () =>
        scheduleReconnect(channel, listener),
      );
    }, RECONNECT_DELAY_MS).unref();
  }

  return {
    database,
    listenToChannel,
    async close() {
      isClosed = true;
      await Promise.all([
        database.destroy(),
        ...[...listeningClients].map((client) => client.end()),
      ]);
    },
  };
}
