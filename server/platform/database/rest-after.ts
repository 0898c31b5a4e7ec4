import { setTimeout as sleep } from 'node:timers/promises';

const longestRestMs = 40;

/**
 * For each step of background work. A message takes up to four turns on the embedded database's one connection,
 * and with a rest after each step it waits for one step at most.
 */
export async function restAfter<Result>(step: () => Promise<Result>): Promise<Result> {
  const start = performance.now();
  const result = await step();
  await sleep(Math.min(longestRestMs, 2 * (performance.now() - start)));
  return result;
}
