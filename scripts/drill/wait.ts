import { setTimeout as sleep } from 'node:timers/promises';

const patienceMs = 180_000;

/** Tries until `attempt` gives something truthy. An error counts as "not yet". */
export async function waitFor<Result>(
  what: string,
  attempt: () => Result | Promise<Result>,
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + patienceMs;
  let cause: unknown;
  while (Date.now() < deadline) {
    try {
      const result = await attempt();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(250);
  }
  throw new Error(`Gave up waiting for ${what}`, { cause });
}
