import { expect, test } from 'vitest';
import { useServer } from '@test/test-server';
import { enqueue, enqueueEach } from './job';
import { startBackgroundWork } from './runner';

const server = useServer();

test('a pile of slow jobs holds up no other job', async () => {
  const { companyId } = (await server.company()).admin.user;
  const done = [];
  let endSlowJobs;
  const ended = new Promise((resolve) => (endSlowJobs = resolve));
  const slow = { module: null, kind: 'slow', isSlow: true, run: () => ended };
  const quick = { module: null, kind: 'quick', run: async (_ctx, _companyId, payload) => done.push(payload) };
  const ctx = { ...server.ctx, parts: [{ jobs: [slow, quick] }] };
  await enqueueEach(ctx, slow, companyId, [1, 2, 3]);
  await enqueue(ctx, quick, companyId, ['card']);

  const stop = startBackgroundWork(ctx);
  await expect.poll(() => done).toEqual([['card']]);
  endSlowJobs();
  await stop();
});
