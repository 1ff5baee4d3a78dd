import { fastifyCors } from '@fastify/cors';
import { fastifyHelmet } from '@fastify/helmet';
import { fastify, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { registerAccountRoutes } from './account/routes';
import { serveAppLinkFiles } from './app-links/routes';
import { registerAuthRoutes } from './auth/routes';
import type { ServerContext, ServerOptions } from './context';
import { scheduleCleanup } from './database/cleanup';
import { migrateDatabase } from './database/migrate';
import { registerHandoffRoutes } from './handoff/routes';
import { handleError, serializeError } from './http/errors';
import { Router } from './http/router';
import { serveWebApp, WEB_APP_POLICY } from './http/web-app';
import { registerMediaRoutes } from './media/routes';
import { registerResearchRoutes } from './research/routes';
import { registerInviteRoutes } from './sharing/invite-routes';
import { registerMemberRoutes } from './sharing/member-routes';
import { registerSyncRoutes } from './sync/routes';
import { registerStream } from './sync/stream';
import { registerTreeRoutes } from './trees/routes';
import { registerWebsiteRoutes } from './website/routes';
import { registerVisitorRoutes } from './website/visitor-routes';

const ROUTE_GROUPS: ((router: Router, context: ServerContext) => void | Promise<void>)[] = [
  registerStream,
  registerAuthRoutes,
  registerAccountRoutes,
  registerHandoffRoutes,
  registerTreeRoutes,
  registerMemberRoutes,
  registerInviteRoutes,
  registerSyncRoutes,
  registerMediaRoutes,
  registerWebsiteRoutes,
  registerVisitorRoutes,
  registerResearchRoutes,
];

/** Migrates the database and builds the server. Closing the server closes `options.connection`. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const context: ServerContext = {
    ...options,
    database: options.connection.database,
    appUrl: options.appUrl ?? options.publicUrl,
    getTime: options.getTime ?? Date.now,
  };
  await migrateDatabase(context.database);

  const server = fastify({
    trustProxy: options.trustedProxies,
    logger: {
      ...options.log,
      serializers: {
        // Addresses can hold names, as a records search does, so only the route pattern is logged.
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err: serializeError,
      },
    },
  });
  server.addHook('onClose', () => options.connection.close());
  server.setErrorHandler(handleError);
  server.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  await server.register(fastifyHelmet, {
    contentSecurityPolicy: WEB_APP_POLICY,
    strictTransportSecurity: { includeSubDomains: false },
  });
  // The API authenticates by bearer token, never by cookie, so any origin may call it.
  await server.register(fastifyCors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });

  const router = new Router(server, context);
  for (const registerRoutes of ROUTE_GROUPS) await registerRoutes(router, context);
  server.get('/health', { logLevel: 'warn' }, async () => {
    await sql`SELECT 1`.execute(context.database);
    return { status: 'ok' };
  });
  if (options.appLinks) serveAppLinkFiles(server, options.appLinks);
  if (options.webDirectory) await serveWebApp(server, options.webDirectory);
  scheduleCleanup(server, context);
  return server;
}
