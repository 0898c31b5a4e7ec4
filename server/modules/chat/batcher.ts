import { setImmediate as endOfTurn } from 'node:timers/promises';
import { refuse } from '@contract/core/refusals';

const largestBatch = 1_000;
const mostWaiting = 50_000;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

export interface Batcher<Item, Result> {
  add(item: Item): Promise<Result>;
  /** Resolves once nothing is waiting or in flight. */
  drained(): Promise<void>;
}

/**
 * Keeps one batch in flight, holding whatever was waiting, in order. There is no timer: a quiet node runs each
 * item at once, and a busy one shares each round trip among many.
 */
export function createBatcher<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
  mayBeOneItemsFault: (error: unknown) => boolean,
): Batcher<Item, Result> {
  const waiting: Waiting<Item, Result>[] = [];
  let running: Promise<void> | undefined;

  async function runBatch(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index]!));
    } catch (error) {
      if (batch.length > 1 && mayBeOneItemsFault(error)) for (const one of batch) await runBatch([one]);
      else for (const { reject } of batch) reject(error);
    }
  }

  async function runAll(): Promise<void> {
    do {
      // Lets in what the sockets have read in this turn of the event loop.
      await endOfTurn();
      await runBatch(waiting.splice(0, largestBatch));
    } while (waiting.length > 0);
    running = undefined;
  }

  return {
    add: (item) =>
      new Promise((resolve, reject) => {
        if (waiting.length >= mostWaiting) throw refuse('server-unavailable');
        waiting.push({ item, resolve, reject });
        running ??= runAll();
      }),
    drained: async () => running,
  };
}
