import { sql } from 'kysely';
import { refuse } from '@contract/core/refusals';
import { limits } from '@contract/limits';
import type { Caller } from '../caller';
import type { Context } from '../context';

/**
 * Refuses bytes that would take a person past what they may store, so that one account cannot fill the disk.
 * Uploads under way do not see each other, so the last few may go beyond it.
 */
export async function requireRoomFor(ctx: Context, caller: Caller, addedBytes: number): Promise<void> {
  const gigabytes = ctx.config.gigabytesPerPerson * (caller.isAdmin ? limits.adminStorageFactor : 1);
  const countedBytes = sql`greatest(size_bytes + coalesce(thumbnail_bytes, 0), ${sql.lit(limits.leastCountedFileBytes)})`;
  const { storedBytes } = await ctx.db
    .selectFrom('media')
    .select(sql<number>`coalesce(sum(${countedBytes}), 0)`.as('storedBytes'))
    .where('uploaderId', '=', caller.id)
    .executeTakeFirstOrThrow();
  if (storedBytes + addedBytes > gigabytes * 2 ** 30) throw refuse('storage-used-up', { gigabytes });
}
