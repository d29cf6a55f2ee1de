import { parseJson } from '@/domain/json';

import type { NewRecordsMessage } from './generated';
import { zNewRecordsMessage } from './generated/zod.gen';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export type UpdateListener = (message: NewRecordsMessage) => void;

/** Keeps a WebSocket to `url` open, with exponential backoff. Returns a function that closes it. */
export function openUpdatesSocket(url: string, listener: UpdateListener): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connectSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    };
    socket.onmessage = (event) => {
      const message = zNewRecordsMessage.safeParse(parseJson(event.data)).data;
      if (message) listener(message);
    };
    socket.onclose = () => {
      // The jitter keeps all phones from reconnecting at the same moment after a server restart.
      reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (1 + Math.random()));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
