import { setTimeout as delay } from 'node:timers/promises';
import { connectPostgres } from '@kinbough/backend/database/postgres';
import { createServer } from '@kinbough/backend/server';
import { createApiError } from '@kinbough/core/protocol/api-error';
import { createHttpTransport } from '@kinbough/core/protocol/http-transport';
import { createTemporaryDatabase } from '@kinbough/dev/server/local-postgres';
import { findFreePort } from '@kinbough/dev/server/ports';

/**
 * Starts the backend's routes over `connection`, on loopback. `options` overrides `ServerOptions`.
 * Mail and log lines are collected, and `switches` changes the server's behaviour while it runs.
 */
export async function startTestServer(connection, options = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const mails = [];
  const logLines = [];
  const switches = { delayMs: 0, isOffline: false, isRefusingWrites: false, clockOffsetMs: 0 };
  const getTime = () => Date.now() + switches.clockOffsetMs;
  const server = await createServer({
    connection,
    getTime,
    publicUrl: url,
    mailer: { sendMail: async (mail) => void mails.push(mail) },
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    ...options,
  });
  server.addHook('onRequest', async (request, reply) => {
    if (switches.delayMs > 0) await delay(switches.delayMs);
    if (switches.isOffline) return void reply.hijack().raw.destroy();
    if (switches.isRefusingWrites && request.method !== 'GET') throw createApiError('forbidden');
  });
  await server.listen({ host: '127.0.0.1', port });
  return {
    url,
    mails,
    logLines,
    switches,
    getTime,
    database: connection.database,
    transport: createHttpTransport(url),
    close: () => server.close(),
  };
}

/** Starts the backend on a throw-away database of the local PostgreSQL. */
export async function startPostgresServer(options) {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  // A throw-away database need not wait for the disk.
  const connectionUrl = new URL(databaseUrl);
  connectionUrl.searchParams.set('options', '-c synchronous_commit=off');
  try {
    const server = await startTestServer(connectPostgres(connectionUrl.href), options);
    return { ...server, databaseUrl, close: () => server.close().finally(dropDatabase) };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}
