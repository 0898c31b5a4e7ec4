import { createAdapter } from '@socket.io/postgres-adapter';
import pLimit from 'p-limit';
import pg from 'pg';
import { Server } from 'socket.io';
import { connectionSettingsOf } from '../database/postgres-connection';

/** With the id, it must fit the 63 bytes of an `application_name`. */
const namePrefix = 'employee-communication:';
const silenceLimitMs = 8_000;

/** One connection to the other nodes. Frames arrive in order and without gaps for as long as it lives. */
export interface Channel<Frame> {
  /** A frame must stay under 7,800 bytes as JSON. */
  send(frame: Frame): Promise<void>;
  /** The ids of the open channels. One that does not ask for `silenceLimitMs` is closed by the database. */
  members(): Promise<string[]>;
  /** Resolves to the cause, when the connection has broken. */
  broken: Promise<Error>;
  close(): Promise<void>;
}

/**
 * Socket.IO's PostgreSQL adapter on a single connection. On a pool it would reorder frames, and reconnect
 * without saying that it has missed some.
 */
export async function openChannel<Frame>(
  databaseUrl: string,
  id: string,
  onFrame: (frame: Frame) => void,
): Promise<Channel<Frame>> {
  const client = new pg.Client({
    ...connectionSettingsOf(databaseUrl, { idle_session_timeout: String(silenceLimitMs), synchronous_commit: 'off' }),
    query_timeout: silenceLimitMs,
  });
  let reportBroken!: (cause: Error) => void;
  const broken = new Promise<Error>((resolve) => (reportBroken = resolve));
  client.on('error', reportBroken);
  await client.connect();

  const inTurn = pLimit(1);
  const query = (text: string, values?: unknown[]) =>
    inTurn(() => client.query(text, values)).catch((error: Error) => void reportBroken(error));
  const drained = () => inTurn(() => {});

  const ignore = () => {};
  const listener = {
    query,
    on: (event: string, listen: () => void) => event === 'notification' && client.on(event, listen),
    removeAllListeners: ignore,
    release: ignore,
  };
  const poolOfOne = {
    connect: async () => listener,
    // Frames fit a notification, so there is no table of large ones to clean up.
    query: (text: string, values?: unknown[]) => (text.startsWith('DELETE') ? undefined : query(text, values)),
  } as unknown as pg.Pool;
  const bus = new Server({ adapter: createAdapter(poolOfOne, { errorHandler: reportBroken }) }).sockets;
  bus.on('frame', onFrame);
  // The adapter's LISTEN is queued by then, so whoever sees this name is heard.
  await new Promise(setImmediate);
  await query(`select set_config('application_name', $1, false)`, [namePrefix + id]);

  return {
    broken,
    async send(frame) {
      bus.serverSideEmit('frame', frame);
      await drained();
    },
    async members() {
      const { rows } = await inTurn(() =>
        client.query<{ name: string }>(
          `select application_name as name from pg_stat_activity
           where datname = current_database() and starts_with(application_name, $1)`,
          [namePrefix],
        ),
      );
      return rows.map(({ name }) => name.slice(namePrefix.length));
    },
    async close() {
      await bus.adapter.close();
      await client.end();
    },
  };
}
