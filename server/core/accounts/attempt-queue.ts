import pLimit from 'p-limit';
import { refuse } from '@contract/core/refusals';
import { limits } from '@contract/limits';
import type { Context } from '../context';

// Enough to keep hashing busy while others use the database.
const createQueue = () => pLimit(3);

/** Whatever checks a password takes turns, so that at the start of a shift only a few queries wait ahead of chat's. */
export function queueAttempt<Result>(ctx: Context, attempt: () => Promise<Result>): Promise<Result> {
  const queue = ctx.instance(createQueue);
  if (queue.pendingCount >= limits.signInsWaiting) throw refuse('too-fast');
  return queue(attempt);
}
