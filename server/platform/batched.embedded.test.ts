import { setImmediate as endOfTurn } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { batched } from './batched';

const doubling = () => vi.fn(async (keys) => new Map(keys.map((key) => [key, 2 * key])));

test('a crowd shares one load, and a later question is read afresh', async () => {
  const load = doubling();
  const lookUp = batched(load);
  expect(await Promise.all([1, 2, 1].map(lookUp))).toEqual([2, 4, 2]);
  expect(await lookUp(1)).toBe(2);
  expect(load.mock.calls).toEqual([[[1, 2]], [[1]]]);
});

test('a stream of questions that never ends still gets answers', async () => {
  const lookUp = batched(doubling());
  let first;
  void lookUp(1).then((answer) => (first = answer));
  for (let key = 2; !first; key++) {
    void lookUp(key);
    await endOfTurn();
  }
  expect(first).toBe(2);
});

test('a failed load fails only its own batch', async () => {
  const lookUp = batched(doubling().mockRejectedValueOnce(new Error('away')));
  await expect(lookUp(1)).rejects.toThrow('away');
  expect(await lookUp(1)).toBe(2);
});
