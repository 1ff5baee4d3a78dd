import { connectPostgres } from '@kinbough/backend/database/postgres';
import type { Mailer } from '@kinbough/backend/mail/mailer';
import { createServer } from '@kinbough/backend/server';
import type { FastifyInstance } from 'fastify';
import { createSamplePopulation } from '../records/sample-population';
import { startRecordsStandIn } from '../records/stand-in';
import { ensureDatabase } from './local-postgres';
import { seedTestLogins } from './test-logins';

export interface DevBackendSettings {
  databaseName: string;
  host: string;
  port: number;
  publicUrl: string;
  appUrl: string;
}

const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}\n---\n`);
  },
};

/** Starts the real backend on the local PostgreSQL, with stand-ins for outside services. */
export async function startDevBackend(settings: DevBackendSettings): Promise<FastifyInstance> {
  const connection = connectPostgres(await ensureDatabase(settings.databaseName));
  const recordsStandIn = await startRecordsStandIn(createSamplePopulation(), {
    listenHost: settings.host,
    publicHostname: new URL(settings.publicUrl).hostname,
  });
  const server = await createServer({
    connection,
    mailer: consoleMailer,
    records: recordsStandIn.settings,
    publicUrl: settings.publicUrl,
    appUrl: settings.appUrl,
    log: { level: 'warn' },
  });
  server.addHook('onClose', () => recordsStandIn.close());
  await seedTestLogins(connection.database);
  await server.listen({ host: settings.host, port: settings.port });
  return server;
}
