import { connectPostgres } from '@kinbough/backend/database/postgres';
import { ConnectionError } from '@kinbough/core/protocol/api-error';
import { createHttpTransport } from '@kinbough/core/protocol/http-transport';
import { runSql } from '@kinbough/dev/server/local-postgres';
import { findFreePort } from '@kinbough/dev/server/ports';
import { startServerProcess } from '@kinbough/dev/server/server-process';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createClient, openStream } from '../server/api-client';
import { startTestServer } from '../server/test-server';
import { startDatabaseProxy } from './database-tools';
import { openMember, openOwner, openSecondDevice, POLL_OPTIONS, setUpServer } from './device';

const server = setUpServer();

async function countBlockedInserts() {
  const { rowCount } = await runSql(
    server.databaseUrl,
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE 'insert into "batches"%'`,
  );
  return rowCount;
}

async function startProcess() {
  const serverProcess = await startServerProcess(server.databaseUrl, await findFreePort());
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

it('an edit survives a server that is killed in the middle of its push', async () => {
  const serverProcess = await startProcess();
  const owner = await openOwner(server, { transport: createHttpTransport(serverProcess.url) });
  await owner.editName('given', 'Anna');
  await server.database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE batches IN SHARE MODE`.execute(transaction);
    const failure = owner.sync().catch((error) => error);
    await expect.poll(countBlockedInserts, POLL_OPTIONS).toBe(1);
    await serverProcess.stop('SIGKILL');
    expect(await failure).toBeInstanceOf(ConnectionError);
  });
  owner.transport = server.transport;
  await owner.sync();
  expect(await (await openSecondDevice(server, owner)).getName()).toBe('Anna Silva');
});

it('the server closes its streams and exits cleanly on SIGTERM', async () => {
  const serverProcess = await startProcess();
  const stream = await openStream(serverProcess, await createClient(server));
  expect(await serverProcess.stop('SIGTERM')).toBe(0);
  expect(await stream.closeCode).not.toBe(1006);
});

it('live sync resumes by itself after PostgreSQL restarts', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const proxiedServer = await startTestServer(connectPostgres(proxy.url));
  onTestFinished(() => proxiedServer.close().then(proxy.stop));
  const owner = await openOwner(proxiedServer);
  const viewer = await openMember(proxiedServer, owner, 'viewer');
  for (const device of [owner, viewer]) device.startScheduler(proxiedServer);
  const expectDelivery = (given) =>
    expect.poll(() => viewer.getName(), POLL_OPTIONS).toBe(`${given} Silva`);

  await owner.editName('given', 'Before');
  await expectDelivery('Before');
  await proxy.stop();
  await owner.editName('given', 'During');
  expect((await fetch(`${proxiedServer.url}/health`)).status).toBe(500);
  await proxy.start();
  await expectDelivery('During');
  await owner.editName('given', 'After');
  await expectDelivery('After');
});

it("two servers on one database deliver each other's changes", async () => {
  const otherServer = await startTestServer(connectPostgres(server.databaseUrl));
  onTestFinished(() => otherServer.close());
  const owner = await openOwner(server);
  const editor = await openMember(otherServer, owner, 'editor');
  owner.startScheduler(server);
  editor.startScheduler(otherServer);
  for (const [sender, receiver, given] of [
    [owner, editor, 'Anna'],
    [editor, owner, 'Anita'],
    [owner, editor, 'Annie'],
  ]) {
    await sender.editName('given', given);
    await expect.poll(() => receiver.getName(), POLL_OPTIONS).toBe(`${given} Silva`);
  }
});
