import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

export async function dumpDatabase(databaseUrl) {
  const { stdout } = await runProgram('pg_dump', ['--clean', databaseUrl], { maxBuffer: 2 ** 28 });
  return stdout;
}

export async function restoreDatabase(databaseUrl, dump) {
  const run = runProgram('psql', [
    '-X',
    '--single-transaction',
    '-v',
    'ON_ERROR_STOP=1',
    '-f',
    '-',
    databaseUrl,
  ]);
  run.child.stdin.end(dump);
  await run;
}

/** Relays connections to PostgreSQL. To its clients, `stop` and then `start` is a restart of PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const proxy = createServer((client) => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
    }
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  return {
    url: Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port }).href,
    start: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(proxy.close(), 'close');
    },
  };
}
