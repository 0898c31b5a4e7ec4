import { EventEmitter } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import { limits } from '@contract/limits';
import type { Config } from '../config';
import type { Log } from '../log';
import { joinCluster, type Cluster } from './cluster';
import { closeSlowReaders } from './slow-readers';

const sweepEveryMs = 1_000;

interface Delivery {
  rooms: readonly string[];
  event: string;
  payload: unknown;
  exceptSocketId?: string;
}

type Announcement = Delivery | { signal: string; payload: unknown };

/** Reaches sockets, and the other nodes, from anywhere in the server. Payloads cross nodes as JSON. */
export interface Realtime {
  io: Server;
  attach(httpServer: HttpServer): void;
  /** On this node. */
  socketsIn(room: string): Socket[];
  deliver(delivery: Delivery): void;
  /** Runs the listeners of `name` on every node, this one included. */
  signal(name: string, payload: unknown): void;
  onSignal<Payload>(name: string, listener: (payload: Payload) => void): void;
  /** Whether this node hears the others. While it does not, it has no sockets. */
  isInStep(): boolean;
  /** Cuts every socket and accepts no more. */
  turnClientsAway(): void;
  close(): Promise<void>;
}

export async function openRealtime({ databaseUrl }: Config, log: Log): Promise<Realtime> {
  const signals = new EventEmitter().setMaxListeners(0);
  let isOpen = true;
  const isInStep = () => cluster?.isLinked() ?? true;
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: limits.socketFrameBytes,
    allowRequest: (_request, answer) => answer(null, isOpen && isInStep()),
  });
  // The handshake's HTTP request would otherwise stay in memory for as long as its socket.
  io.on('connection', ({ conn }) => Object.assign(conn, { request: null }));

  function socketsIn(room: string): Socket[] {
    const { adapter, sockets } = io.sockets;
    const found: Socket[] = [];
    adapter.rooms.get(room)?.forEach((id) => found.push(sockets.get(id)!));
    return found;
  }

  function apply(announcement: Announcement): void {
    if ('signal' in announcement) return void signals.emit(announcement.signal, announcement.payload);
    const { rooms, event, payload, exceptSocketId } = announcement;
    // Not `io.to(rooms)`, which takes no room to mean everyone.
    for (const room of new Set(rooms))
      for (const socket of socketsIn(room)) if (socket.id !== exceptSocketId) socket.emit(event, payload);
  }

  /** Closing the transport, unlike disconnecting a socket, makes a client come back, sign in and catch up. */
  function makeClientsReconnect(): void {
    for (const client of Object.values(io.engine?.['clients'] ?? {})) client.close(true);
  }

  const cluster: Cluster<Announcement> | undefined = databaseUrl
    ? await joinCluster(databaseUrl, log, { onItem: apply, onGap: makeClientsReconnect })
    : undefined;

  function announce(announcement: Announcement): void {
    apply(announcement);
    cluster?.publish(announcement);
  }

  return {
    io,
    attach(httpServer) {
      io.attach(httpServer);
      const sweeping = setInterval(() => closeSlowReaders(io.sockets.sockets.values()), sweepEveryMs).unref();
      httpServer.once('close', () => clearInterval(sweeping));
    },
    isInStep,
    socketsIn,
    deliver: announce,
    signal: (signal, payload) => announce({ signal, payload }),
    onSignal: (name, listener) => void signals.on(name, listener),
    turnClientsAway() {
      isOpen = false;
      makeClientsReconnect();
    },
    close: async () => cluster?.leave(),
  };
}
