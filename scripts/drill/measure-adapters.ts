// Compares ways to carry chat's events between two nodes. Needs PostgreSQL and redis-server.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter as postgresAdapter } from '@socket.io/postgres-adapter';
import { createAdapter as redisAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import pg from 'pg';
import { Server } from 'socket.io';
import { openLink } from '@server/platform/realtime/link';
import { freePort, startScratchPostgres } from '../lib/postgres';

const rounds = 3;
const roundMs = 2_000;
/** 100 pairs, each with the three events of one message under way. */
const inFlight = 300;

interface TimedEvent {
  sentAt: number;
}
interface Node {
  send(event: TimedEvent): void;
  close(): unknown;
}
type Candidate = (onEvent: (event: TimedEvent) => void) => Promise<Node>;

const postgres = await startScratchPostgres();
const databaseUrl = `${postgres.baseUrl}postgres`;
const redisPort = await freePort();
const redis = spawn('redis-server', ['--bind', '127.0.0.1', '--port', `${redisPort}`, '--save', '']);

function nodeOn(io: Server, onEvent: (event: TimedEvent) => void, release: () => unknown): Node {
  io.sockets.on('event', onEvent);
  return {
    send: (event) => io.serverSideEmit('event', event),
    async close() {
      await io.sockets.adapter.close();
      await release();
    },
  };
}

const candidates: Record<string, Candidate> = {
  async 'PostgreSQL adapter, event by event'(onEvent) {
    const pool = new pg.Pool({ connectionString: databaseUrl });
    return nodeOn(new Server({ adapter: postgresAdapter(pool) }), onEvent, () => pool.end());
  },
  async 'Redis adapter, event by event'(onEvent) {
    const clients = [new Redis(redisPort, '127.0.0.1'), new Redis(redisPort, '127.0.0.1')] as const;
    const release = () => Promise.all(clients.map((client) => client.quit()));
    return nodeOn(new Server({ adapter: redisAdapter(...clients) }), onEvent, release);
  },
  async 'PostgreSQL adapter, in batches (shipped)'(onItem) {
    const link = await openLink(databaseUrl, { onItem, onGap() {} }, false);
    return { send: link.publish, close: link.leave };
  },
};

const newEvent = () => ({
  sentAt: performance.now(),
  rooms: [`user:${randomUUID()}`],
  payload: { id: randomUUID(), chatId: randomUUID(), clientId: randomUUID(), text: randomUUID().repeat(2) },
});

const median = (values: number[]) => values.toSorted((a, b) => a - b)[values.length >> 1]!;

async function measure(open: Candidate, eventsInFlight: number) {
  const delays: number[] = [];
  let isRunning = true;
  const sender = await open(() => {});
  const receiver = await open(({ sentAt }) => {
    if (!isRunning) return;
    delays.push(performance.now() - sentAt);
    sender.send(newEvent());
  });
  await sleep(300);
  const before = process.cpuUsage();
  for (let index = 0; index < eventsInFlight; index++) sender.send(newEvent());
  await sleep(roundMs);
  isRunning = false;
  const { user, system } = process.cpuUsage(before);
  await sender.close();
  await receiver.close();
  return { perSecond: (delays.length * 1000) / roundMs, delayMs: median(delays), cpu: (user + system) / delays.length };
}

type Result = Awaited<ReturnType<typeof measure>>;

try {
  await once(redis.stdout, 'data');
  const results = Object.entries(candidates).map(([name, open]) => ({
    name,
    open,
    busy: [] as Result[],
    calm: [] as Result[],
  }));
  for (let round = 0; round < rounds; round++) {
    for (const { open, busy, calm } of results) {
      busy.push(await measure(open, inFlight));
      calm.push(await measure(open, 1));
    }
  }
  console.table(
    results.map(({ name, busy, calm }) => ({
      name,
      'events/s': Math.round(median(busy.map(({ perSecond }) => perSecond))),
      'nodes’ CPU µs each': Math.round(median(busy.map(({ cpu }) => cpu))),
      'ms for one event': Number(median(calm.map(({ delayMs }) => delayMs)).toFixed(2)),
    })),
  );
} finally {
  redis.kill();
  postgres.stop();
}
