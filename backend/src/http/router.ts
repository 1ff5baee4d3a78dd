import type { Endpoint } from '@kinbough/core/protocol/endpoint';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { authenticateToken, type Caller } from '../auth/sessions';
import type { ServerContext } from '../context';

/** Registers the endpoints of `core/protocol`, with validated input. */
export class Router {
  constructor(
    /** For routes that are not API calls, such as pages and the stream. */
    readonly server: FastifyInstance,
    private readonly context: ServerContext,
  ) {
    server.decorateRequest('caller', null);
  }

  /** Adds a route that requires a bearer token. The token is checked before the body is read. */
  addRoute<Input, Output>(
    endpoint: Endpoint<Input, Output>,
    handleCall: (input: Input, caller: Caller, request: FastifyRequest) => Promise<NoInfer<Output>>,
    options: Pick<RouteShorthandOptions, 'bodyLimit'> = {},
  ): void {
    this.addPublicRoute(
      endpoint,
      (input, request) => handleCall(input, request.getDecorator<Caller>('caller'), request),
      {
        ...options,
        onRequest: async (request) => {
          const accessToken = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
          request.setDecorator('caller', await authenticateToken(this.context, accessToken));
        },
      },
    );
  }

  addPublicRoute<Input, Output>(
    { method, path, schema }: Endpoint<Input, Output>,
    handleCall: (input: Input, request: FastifyRequest) => Promise<NoInfer<Output>>,
    options: RouteShorthandOptions = {},
  ): void {
    this.server.route({
      ...options,
      method,
      url: path,
      handler: async (request, reply) => {
        const bodyFields = Buffer.isBuffer(request.body) ? undefined : request.body;
        const fields: unknown = Object.assign({}, request.query, bodyFields, request.params);
        const input = schema.validateSync(fields, { stripUnknown: true }) as Input;
        const output = await handleCall(input, request);
        return reply
          .header('Cache-Control', 'no-store')
          .status(output === undefined ? 204 : 200)
          .send(output);
      },
    });
  }
}
