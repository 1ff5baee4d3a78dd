import type { StreamMessage } from '@kinbough/core/protocol/sync';
import type { WebSocket } from 'ws';
import type { Caller } from '../auth/sessions';
import type { Database } from '../database/connection';
import { listMemberships } from '../trees/access';
import type { ServerEvent } from './events';

export const CLOSE_CODES = { failure: 1011, restart: 1012, unauthorized: 4401, removed: 4403 };

interface Subscriber {
  socket: WebSocket;
  caller: Caller;
  treeIds: Set<string>;
  /** Keeps reloads of `treeIds` in order, so that an older result cannot replace a newer one. */
  lastReload: Promise<void>;
}

function sendMessage({ socket }: Subscriber, message: StreamMessage): void {
  socket.send(JSON.stringify(message));
}

/** Routes events to the streams that are open on this server. */
export class StreamHub {
  private readonly subscribers = new Set<Subscriber>();

  constructor(private readonly database: Database) {}

  addSubscriber(socket: WebSocket, caller: Caller): void {
    if (socket.readyState !== socket.OPEN) return;
    const subscriber: Subscriber = {
      socket,
      caller,
      treeIds: new Set(),
      lastReload: Promise.resolve(),
    };
    this.subscribers.add(subscriber);
    socket.once('close', () => this.subscribers.delete(subscriber));
    this.reloadTrees(subscriber, { type: 'ready' });
  }

  dispatchEvent(event: ServerEvent): void {
    for (const subscriber of this.subscribers) {
      const { caller, socket, treeIds } = subscriber;
      if (event.type === 'batch') {
        if (treeIds.has(event.treeId)) sendMessage(subscriber, event);
      } else if (event.email === caller.email) {
        if (event.type === 'account') this.reloadTrees(subscriber, { type: 'account' });
        else if (!event.sessionId || event.sessionId === caller.sessionId)
          socket.close(CLOSE_CODES.unauthorized);
      }
    }
  }

  sendHeartbeats(): void {
    for (const subscriber of this.subscribers) sendMessage(subscriber, { type: 'heartbeat' });
  }

  /** Makes every device reconnect, and so catch up on events that this server missed. */
  closeStreams(): void {
    for (const { socket } of this.subscribers) socket.close(CLOSE_CODES.restart);
  }

  /** Reads the subscriber's trees, then sends `message`, or closes the stream if a tree was lost. */
  private reloadTrees(subscriber: Subscriber, message: StreamMessage): void {
    subscriber.lastReload = subscriber.lastReload
      .then(async () => {
        const memberships = await listMemberships(this.database, subscriber.caller.email);
        const treeIds = new Set(
          memberships.filter(({ status }) => status === 'active').map(({ treeId }) => treeId),
        );
        const hasLostTree = [...subscriber.treeIds].some((treeId) => !treeIds.has(treeId));
        subscriber.treeIds = treeIds;
        if (hasLostTree) subscriber.socket.close(CLOSE_CODES.removed);
        else sendMessage(subscriber, message);
      })
      .catch(() => subscriber.socket.close(CLOSE_CODES.failure));
  }
}
