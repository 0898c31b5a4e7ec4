import type { Generated } from 'kysely';
import { days, minutes, timestamp } from '@server/platform/clock';
import type { Context } from '../context';
import { defineJob, enqueue, type Job } from '../jobs/job';

declare module '@server/platform/database/tables' {
  interface Tables {
    blobHolds: { id: Generated<string>; heldUntil: string };
  }
}

/** A killed backup never releases its hold. */
const longestHoldMs = days(1);

export const removeBlobsJob: Job<string[]> = defineJob({
  module: null,
  kind: 'remove-blobs',
  async run(ctx, companyId, blobIds) {
    const holds = ctx.db.selectFrom('blobHolds').select('id').where('heldUntil', '>', timestamp(ctx.clock));
    if (await holds.executeTakeFirst())
      return enqueue(ctx, removeBlobsJob, companyId, blobIds, timestamp(ctx.clock, minutes(1)));
    await Promise.all(blobIds.map((id) => ctx.blobs.remove(id)));
  },
});

/** As a job, so that a rollback keeps the bytes and a crash does not. */
export const discardBlobs = (ctx: Context, companyId: string, blobIds: string[]): Promise<void> =>
  enqueue(ctx, removeBlobsJob, companyId, blobIds);

/** Keeps the bytes of files deleted from now on, on every node, so that a backup can still read them. */
export async function holdBlobs(ctx: Context): Promise<string> {
  const hold = ctx.db.insertInto('blobHolds').values({ heldUntil: timestamp(ctx.clock, longestHoldMs) });
  return (await hold.returning('id').executeTakeFirstOrThrow()).id;
}

export async function releaseBlobs(ctx: Context, holdId: string): Promise<void> {
  await ctx.db
    .deleteFrom('blobHolds')
    .where((eb) => eb('id', '=', holdId).or('heldUntil', '<', timestamp(ctx.clock)))
    .execute();
}
