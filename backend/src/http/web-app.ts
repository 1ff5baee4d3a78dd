import { fastifyStatic } from '@fastify/static';
import { createApiError } from '@kinbough/core/protocol/api-error';
import type { FastifyInstance } from 'fastify';

/** The browser app loads and calls nothing but this server. SQLite runs as WebAssembly. */
export const WEB_APP_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'", 'blob:', 'data:'],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

/** Serves the browser build, and its page for the address of any app screen. */
export async function serveWebApp(server: FastifyInstance, directory: string): Promise<void> {
  await server.register(fastifyStatic, { root: directory });
  server.setNotFoundHandler(async (request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPageRequest) throw createApiError('notFound');
    return reply.sendFile('index.html');
  });
}
