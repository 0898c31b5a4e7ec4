import { io } from 'socket.io-client';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { accountEvents } from '@contract/core/accounts';
import type { Acknowledgement, ClientEvent, PayloadOf, ReplyOf, ServerEvent } from '@contract/kit/event';
import { Refusal } from '@contract/kit/refusal';
import { OfflineError } from '@/api/errors';

type Refused = Extract<Acknowledgement<object>, { ok: false }>;

interface ConnectionOptions {
  serverUrl: string;
  token: string;
  onEnded(refusal: Refusal): void;
  /** How long an acknowledgement or a handshake may take. */
  timeoutMs: number;
  /** The first pause before reconnecting; it grows to ten times as much. */
  retryMs: number;
}

const toRefusal = ({ ok, status, ...body }: Refused) => new Refusal(status, body);

/** The session's one socket. It reconnects by itself; `session:ready` is the moment to catch up. */
export function createConnection({ serverUrl, token, onEnded, timeoutMs, retryMs }: ConnectionOptions) {
  const status = createStore<'connecting' | 'online' | 'offline'>(() => 'connecting');
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    autoConnect: false,
    timeout: timeoutMs,
    reconnectionDelay: retryMs,
    reconnectionDelayMax: retryMs * 10,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  /** Drops the socket, which may be dead without knowing it, and connects anew. */
  function reconnect(delayMs = 0): void {
    socket.disconnect();
    clearTimeout(retryTimer);
    if (!isClosed) retryTimer = setTimeout(() => socket.connect(), delayMs);
  }

  socket.on(accountEvents.ready.name, () => status.setState('online'));
  socket.on('disconnect', (reason) => {
    status.setState('offline');
    // Socket.IO gives up when the server hangs up. The next handshake tells why it did.
    if (reason === 'io server disconnect') reconnect();
  });
  socket.on('connect_error', ({ data }: Error & { data?: Refused }) => {
    status.setState('offline');
    if (data?.status === 401) onEnded(toRefusal(data));
    else if (!socket.active) reconnect(retryMs * 4);
  });

  return {
    status,
    /** Resolves when the first try to connect has succeeded or failed. */
    firstAttempt: new Promise<unknown>((resolve) => status.subscribe(resolve)),
    reconnect,

    /** Connects now, if it is not connected, without waiting for the next retry. */
    wake(): void {
      if (!socket.connected) reconnect();
    },

    on<E extends ServerEvent>(event: E, listener: (payload: PayloadOf<E>) => void): () => void {
      socket.on(event.name as string, listener);
      return () => void socket.off(event.name as string, listener);
    },

    /** Sends without an acknowledgement, or not at all while offline. */
    tell<E extends ClientEvent>(event: E, payload: z.input<E['payload']>): void {
      if (socket.connected) socket.emit(event.name as string, payload);
    },

    /** Resolves to the acknowledgement, or rejects with a `Refusal` or an `OfflineError`. */
    async ask<E extends ClientEvent>(event: E, payload: z.input<E['payload']>): Promise<ReplyOf<E>> {
      if (!socket.connected) throw new OfflineError();
      const socketId = socket.id;
      const answer = await (
        socket.timeout(timeoutMs).emitWithAck(event.name as string, payload) as Promise<Acknowledgement<object>>
      ).catch(() => {
        // A network can swallow traffic without closing anything.
        if (socket.connected && socket.id === socketId) reconnect();
        throw new OfflineError();
      });
      if (!answer.ok) throw toRefusal(answer);
      return answer as ReplyOf<E>;
    },

    close(): void {
      isClosed = true;
      reconnect();
    },
  };
}

export type Connection = ReturnType<typeof createConnection>;
