import { STREAM_HEARTBEAT_MS, STREAM_PATH, type StreamMessage } from '../protocol/sync';

/** Two missed heartbeats mean that the connection died without closing. */
const IDLE_TIMEOUT_MS = STREAM_HEARTBEAT_MS * 2.5;

/** The part of `WebSocket` that the stream uses. */
export interface StreamSocket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  send(text: string): void;
  close(): void;
}

export interface StreamListener {
  onMessage(message: StreamMessage): void;
  /** Not called when the caller closes the stream. */
  onClose(): void;
}

export function getStreamUrl(backendUrl: string): string {
  return backendUrl.replace(/^http/, 'ws') + STREAM_PATH;
}

/** Authenticates on a new `socket` and relays its messages. Returns a function that closes it. */
export function connectStream(
  socket: StreamSocket,
  accessToken: string,
  listener: StreamListener,
): () => void {
  let isClosed = false;
  let idleTimer = setTimeout(handleLoss, IDLE_TIMEOUT_MS);

  function closeStream(): void {
    isClosed = true;
    clearTimeout(idleTimer);
    socket.close();
  }

  function handleLoss(): void {
    if (isClosed) return;
    closeStream();
    listener.onClose();
  }

  socket.addEventListener('open', () => socket.send(JSON.stringify({ accessToken })));
  socket.addEventListener('close', handleLoss);
  socket.addEventListener('error', handleLoss);
  socket.addEventListener('message', ({ data }) => {
    if (isClosed) return;
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleLoss, IDLE_TIMEOUT_MS);
    listener.onMessage(JSON.parse(String(data)) as StreamMessage);
  });
  return closeStream;
}
