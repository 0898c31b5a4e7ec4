import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import { limits } from '@contract/limits';

/**
 * An upload is held in memory, so only a few of one person's are read at once. The returned function resolves
 * when it is a request's turn, which lasts until it is answered or its sender has gone.
 */
export function createUploadTurns(): (userId: string, response: ServerResponse) => Promise<void> {
  const queues = new Map<string, { run: LimitFunction; open: number }>();

  return (userId, response) => {
    const queue = queues.get(userId) ?? { run: pLimit(limits.uploadsAtOnce), open: 0 };
    queues.set(userId, queue);
    queue.open++;
    const ended = finished(response).catch(() => undefined);
    return new Promise((start) => {
      void queue.run(async () => {
        start();
        await ended;
        if (--queue.open === 0) queues.delete(userId);
      });
    });
  };
}
