import { setImmediate as endOfTurn } from 'node:timers/promises';
import { refuse } from '@contract/core/refusals';
import type { Context } from '@server/core/context';
import { errorCodeOf } from '@server/platform/database/errors';
import { publishReceipts, store, type Placement, type Write } from './commit';

const smallestSplit = 40;
const largestBatch = 1_000;
const mostWaiting = 50_000;

interface Waiting {
  write: Write;
  resolve(placement: Placement | undefined): void;
  reject(error: unknown): void;
}

// The database answered with an SQLSTATE, and not one for a lost connection or a shutdown. While it is away,
// trying each item would only make everyone wait for many timeouts.
const mayBeOneItemsFault = (error: unknown) => /^(?!08|57|E)\w{5}$/.test(errorCodeOf(error));

/**
 * Keeps one batch in flight, in the order of arrival. There is no timer: a quiet node stores each item at once,
 * and a busy one shares each commit among many.
 */
function createGroupCommit(ctx: Context) {
  const waiting: Waiting[] = [];
  let running: Promise<void> | undefined;

  /** Much work goes in even halves, so that the database stores one while this thread sends out the other. */
  const takeBatch = (previous: Waiting[]) =>
    waiting.splice(0, Math.min(largestBatch, Math.max(smallestSplit, (previous.length + waiting.length) / 2)));

  async function runBatch(batch: Waiting[]): Promise<void> {
    const writes = batch.map(({ write }) => write);
    try {
      const { answer, placements } = await store(ctx, writes);
      // Once the next batch is on its way.
      setImmediate(() => {
        publishReceipts(ctx, answer);
        for (const { write, resolve } of batch) resolve(placements.get(write));
      });
    } catch (error) {
      if (batch.length > 1 && mayBeOneItemsFault(error)) for (const one of batch) await runBatch([one]);
      else for (const { reject } of batch) reject(error);
    }
  }

  async function runAll(): Promise<void> {
    // Lets in all that the sockets have read in this turn of the event loop.
    await endOfTurn();
    for (let batch = takeBatch([]); batch.length > 0; batch = takeBatch(batch)) await runBatch(batch);
    running = undefined;
  }

  return {
    add: (write: Write) =>
      new Promise<Placement | undefined>((resolve, reject) => {
        if (waiting.length >= mostWaiting) throw refuse('server-unavailable');
        waiting.push({ write, resolve, reject });
        running ??= runAll();
      }),
    /** Resolves once nothing is waiting or in flight. */
    drained: async () => running,
  };
}

/** This node's queue for messages and receipts. */
export const groupCommit = (ctx: Context) => ctx.instance(createGroupCommit);
