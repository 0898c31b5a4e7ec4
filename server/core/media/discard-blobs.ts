import type { Context } from '../context';
import { defineJob, enqueue } from '../jobs/job';

export const removeBlobsJob = defineJob<string[]>({
  module: null,
  kind: 'remove-blobs',
  async run(ctx, _companyId, blobIds) {
    await Promise.all(blobIds.map((id) => ctx.blobs.remove(id)));
  },
});

/** As a job, so that a rollback keeps the bytes and a crash does not. */
export const discardBlobs = (ctx: Context, companyId: string, blobIds: string[]): Promise<void> =>
  enqueue(ctx, removeBlobsJob, companyId, blobIds);
