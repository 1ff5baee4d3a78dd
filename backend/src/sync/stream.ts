import websocketPlugin from '@fastify/websocket';
import {
  STREAM_HEARTBEAT_MS,
  STREAM_HELLO_SCHEMA,
  STREAM_PATH,
} from '@kinbough/core/protocol/sync';
import { ACCESS_TOKEN_LIFETIME_MS, authenticateToken } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { EVENT_CHANNEL, type ServerEvent } from './events';
import { CLOSE_CODES, StreamHub } from './stream-hub';

const HELLO_TIMEOUT_MS = 15_000;
const MAX_HELLO_BYTES = 1024;

/** The stream carries no tree data. It tells a device when to pull. */
export async function registerStream({ server }: Router, context: ServerContext): Promise<void> {
  const hub = new StreamHub(context.database);
  await context.connection.listenToChannel(EVENT_CHANNEL, {
    onNotification: (payload) => hub.dispatchEvent(JSON.parse(payload) as ServerEvent),
    onReconnect: () => hub.closeStreams(),
  });
  const heartbeatTimer = setInterval(() => hub.sendHeartbeats(), STREAM_HEARTBEAT_MS);
  server.addHook('onClose', async () => clearInterval(heartbeatTimer));

  await server.register(websocketPlugin, { options: { maxPayload: MAX_HELLO_BYTES } });
  server.get(STREAM_PATH, { websocket: true }, (socket) => {
    const closeAsUnauthorized = (): void => socket.close(CLOSE_CODES.unauthorized);
    const helloTimer = setTimeout(closeAsUnauthorized, HELLO_TIMEOUT_MS);
    const expiryTimer = setTimeout(closeAsUnauthorized, ACCESS_TOKEN_LIFETIME_MS);
    socket.once('close', () => {
      clearTimeout(helloTimer);
      clearTimeout(expiryTimer);
    });
    socket.once('message', async (data) => {
      clearTimeout(helloTimer);
      try {
        const { accessToken } = STREAM_HELLO_SCHEMA.validateSync(JSON.parse(String(data)));
        hub.addSubscriber(socket, await authenticateToken(context, accessToken));
      } catch {
        closeAsUnauthorized();
      }
    });
  });
}
