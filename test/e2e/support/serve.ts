// Serves the browser tests: the real backend on a throw-away database, with a local SMTP server.
import { request as createHttpRequest } from 'node:http';
import { fileURLToPath } from 'node:url';
import { connectPostgres } from '@kinbough/backend/database/postgres';
import { createSmtpMailer } from '@kinbough/backend/mail/mailer';
import { createServer } from '@kinbough/backend/server';
import { startRecordsStandIn } from '@kinbough/dev/records/stand-in';
import { createTemporaryDatabase } from '@kinbough/dev/server/local-postgres';
import once from 'lodash/once';
import { startSmtpInbox } from '../../server/smtp-inbox';

const WEB_DIRECTORY = fileURLToPath(new URL('../../../frontend/dist/web', import.meta.url));

const port = Number(process.argv[2]);
const appUrl = process.env.APP_URL;

function proxyToApp({ method, url, headers }, reply) {
  reply.hijack();
  const options = { method, path: url, headers: { accept: headers.accept ?? '*/*' } };
  createHttpRequest(appUrl, options, (response) => {
    response.pipe(reply.raw.writeHead(response.statusCode, response.headers));
  })
    .on('error', () => reply.raw.destroy())
    .end();
}

const pendingDatabase = createTemporaryDatabase();

// An interrupted run delivers several of these events, possibly while the server is still starting.
const stopServer = once(async (exitCode) => {
  await (await pendingDatabase).dropDatabase();
  process.exit(exitCode);
});
for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => stopServer(0));
process.once('uncaughtException', (error) => {
  console.error(error);
  void stopServer(1);
});

const database = await pendingDatabase;
const inbox = await startSmtpInbox();
const recordsStandIn = await startRecordsStandIn();
const server = await createServer({
  connection: connectPostgres(database.url),
  mailer: createSmtpMailer(inbox.url, 'kinbough@example.com'),
  records: recordsStandIn.settings,
  publicUrl: `http://127.0.0.1:${port}`,
  webDirectory: appUrl ? undefined : WEB_DIRECTORY,
  log: { level: 'error' },
});
server.get('/test/mails', async ({ query }) => inbox.mails.filter(({ to }) => to === query.to));
if (appUrl) server.setNotFoundHandler(proxyToApp);

await server.listen({ host: '127.0.0.1', port });
process.send?.('listening');
