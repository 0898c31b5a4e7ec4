import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Answers all look-ups of one turn of the event loop with one call of `load`, so that a crowd costs few queries.
 * Nothing is cached: each answer is read after its question.
 */
export function batched<Key, Value>(
  load: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let next: { keys: Set<Key>; values: Promise<Map<Key, Value>> } | undefined;

  async function loadSoon(keys: Set<Key>): Promise<Map<Key, Value>> {
    await endOfTurn();
    next = undefined;
    return load([...keys]);
  }

  return async (key) => {
    if (!next) {
      const keys = new Set<Key>();
      next = { keys, values: loadSoon(keys) };
    }
    next.keys.add(key);
    return (await next.values).get(key);
  };
}
