import type { Generated } from 'kysely';
import { days, minutes, timestamp } from '@server/platform/clock';
import { transact, type Context } from '../context';
import { defineJob, enqueue, type Job } from '../jobs/job';

declare module '@server/platform/database/tables' {
  interface Tables {
    blobHolds: { id: Generated<string>; heldUntil: string };
  }
}

/** A killed backup never releases its hold. */
const longestHoldMs = days(1);
const longestWriteMs = days(1);

export const removeBlobsJob: Job<string[]> = defineJob({
  module: null,
  kind: 'remove-blobs',
  async run(ctx, companyId, blobIds) {
    const holds = ctx.db.selectFrom('blobHolds').select('id').where('heldUntil', '>', timestamp(ctx.clock));
    if (await holds.executeTakeFirst())
      await enqueue(ctx, removeBlobsJob, companyId, blobIds, timestamp(ctx.clock, minutes(1)));
    else await Promise.all(blobIds.map((id) => ctx.blobs.remove(id)));
  },
});

/** As a job, so that a rollback keeps the bytes and a crash does not. */
export const discardBlobs = (ctx: Context, companyId: string, blobIds: string[]): Promise<unknown> =>
  enqueue(ctx, removeBlobsJob, companyId, blobIds);

/**
 * Writes blobs by id, and then the row that names them. Their removal is stored first and withdrawn with that row,
 * so no failure or crash in between leaves bytes that nothing names. Without a row from `storeRow`, they go too.
 */
export async function storeBlobs<Row>(
  ctx: Context,
  companyId: string,
  contents: Record<string, Uint8Array>,
  storeRow: (ctx: Context) => Promise<Row>,
): Promise<Row> {
  const blobIds = Object.keys(contents);
  const removalId = await enqueue(ctx, removeBlobsJob, companyId, blobIds, timestamp(ctx.clock, longestWriteMs));
  await Promise.all(blobIds.map((id) => ctx.blobs.write(id, contents[id]!)));
  return transact(ctx, async (ctx) => {
    const row = await storeRow(ctx);
    if (row) await ctx.db.deleteFrom('jobs').where('id', '=', removalId).execute();
    else
      await ctx.db
        .updateTable('jobs')
        .set({ runAt: timestamp(ctx.clock) })
        .where('id', '=', removalId)
        .execute();
    return row;
  });
}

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
