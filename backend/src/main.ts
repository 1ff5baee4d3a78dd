import { fileURLToPath } from 'node:url';
import { ValidationError } from 'yup';
import { readAppLinkSettings } from './app-links/settings';
import { connectPostgres } from './database/postgres';
import { createSmtpMailer } from './mail/mailer';
import { readRecordsSettings } from './research/settings';
import { createServer } from './server';
import { readSettings } from './settings';

const WEB_DIRECTORY = fileURLToPath(new URL('../../frontend/dist/web', import.meta.url));

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await createServer({
    connection: connectPostgres(settings.databaseUrl),
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    records: readRecordsSettings(process.env),
    appLinks: readAppLinkSettings(process.env),
    publicUrl: settings.publicUrl,
    trustedProxies: settings.trustedProxies,
    webDirectory: WEB_DIRECTORY,
    log: { level: 'info' },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await server.listen({ host: settings.host, port: settings.port });
}

startServer().catch((error: unknown) => {
  const reasons = error instanceof ValidationError ? error.errors : [String(error)];
  console.error(['The Kinbough server cannot start:', ...reasons].join('\n  '));
  process.exit(1);
});
