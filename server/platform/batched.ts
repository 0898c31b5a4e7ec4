import { setImmediate as endOfTurn } from 'node:timers/promises';

const longestGatheringMs = 20;

/**
 * Answers the look-ups of a crowd with one call of `load`. It gathers them for as long as each turn of the event loop
 * brings more, so a quiet node does not wait. Nothing is cached: each answer is read after its question.
 */
export function batched<Key, Value>(
  load: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let next: { keys: Key[]; values: Promise<Map<Key, Value>> } | undefined;

  async function loadSoon(keys: Key[]): Promise<Map<Key, Value>> {
    const deadline = performance.now() + longestGatheringMs;
    await endOfTurn();
    let gathered = 0;
    while (keys.length > gathered && performance.now() < deadline) {
      gathered = keys.length;
      await endOfTurn();
    }
    next = undefined;
    return load([...new Set(keys)]);
  }

  return async (key) => {
    if (!next) {
      const keys: Key[] = [];
      next = { keys, values: loadSoon(keys) };
    }
    next.keys.push(key);
    return (await next.values).get(key);
  };
}
