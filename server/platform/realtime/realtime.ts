import { EventEmitter } from 'node:events';
import { Server } from 'socket.io';
import { limits } from '@contract/limits';

interface Delivery {
  rooms: string[];
  event: string;
  payload: unknown;
  exceptSocketId?: string;
}

/** Reaches sockets, and the other nodes, from anywhere in the server. */
export interface Realtime {
  io: Server;
  deliver(delivery: Delivery): void;
  /** Runs the listeners of `name` on every node, this one included. */
  signal(name: string, payload: unknown): void;
  onSignal<Payload>(name: string, listener: (payload: Payload) => void): void;
}

export function createRealtime(): Realtime {
  const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: limits.socketFrameBytes });
  const signals = new EventEmitter();

  return {
    io,
    deliver({ rooms, event, payload, exceptSocketId }) {
      // To Socket.IO, no room means every socket.
      if (rooms.length === 0) return;
      io.local
        .to(rooms)
        .except(exceptSocketId ?? [])
        .emit(event, payload);
    },
    signal: (name, payload) => void signals.emit(name, payload),
    onSignal: (name, listener) => void signals.on(name, listener),
  };
}
