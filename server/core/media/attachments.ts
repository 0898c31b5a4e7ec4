import { refuse } from '@contract/core/refusals';
import { days, timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import { transact, type Context } from '../context';
import { discardBlobs } from './discard-blobs';
import type { Media } from './media.queries';

const abandonedAfterMs = days(1);

/**
 * Lets a record hold a file, in the record's transaction. Get `media` from `getOwnUpload` or `prepareImage`.
 * From then on the part's `mediaRules[kind]` decides who reads it.
 */
export async function attachMedia(
  ctx: Context,
  { key, companyId }: Pick<Media, 'key' | 'companyId'>,
  kind: string,
  recordId: string,
): Promise<void> {
  const held = await ctx.db
    .updateTable('media')
    .set({ unattachedSince: null })
    .where('key', '=', key)
    .returning('key')
    .executeTakeFirst();
  if (!held) throw refuse('upload-not-found');
  await ctx.db
    .insertInto('mediaLinks')
    .values({ companyId, mediaKey: key, kind, recordId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Lets go of these records' files, but for those to `keep`. A file that no other record holds really goes. */
export async function detachMedia(
  ctx: Context,
  kind: string,
  recordIds: readonly string[],
  keep: readonly string[] = [],
): Promise<void> {
  const released = await ctx.db
    .deleteFrom('mediaLinks')
    .where('kind', '=', kind)
    .where(isAnyOf('recordId', recordIds))
    .where((eb) => eb.not(isAnyOf('mediaKey', keep)))
    .returning('mediaKey')
    .execute();
  if (released.length === 0) return;

  const isReleased = isAnyOf(
    'media.key',
    released.map(({ mediaKey }) => mediaKey),
  );
  // Waits for whoever is attaching or detaching the same files, so that their links are seen below.
  await ctx.db.selectFrom('media').select('key').where(isReleased).orderBy('key').forUpdate().execute();
  const removed = await ctx.db
    .deleteFrom('media')
    .where(isReleased)
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('mediaLinks').select('mediaKey').whereRef('mediaKey', '=', 'media.key'))),
    )
    .returning(['companyId', 'blobId', 'thumbnailBlobId'])
    .execute();
  await removeBlobsOf(ctx, removed);
}

export const removeAbandonedUploads = (ctx: Context): Promise<void> =>
  transact(ctx, async (ctx) => {
    const abandoned = ctx.db.deleteFrom('media').where('unattachedSince', '<', timestamp(ctx.clock, -abandonedAfterMs));
    await removeBlobsOf(ctx, await abandoned.returning(['companyId', 'blobId', 'thumbnailBlobId']).execute());
  });

async function removeBlobsOf(
  ctx: Context,
  files: Pick<Media, 'companyId' | 'blobId' | 'thumbnailBlobId'>[],
): Promise<void> {
  for (const { companyId, blobId, thumbnailBlobId } of files)
    await discardBlobs(ctx, companyId, thumbnailBlobId ? [blobId, thumbnailBlobId] : [blobId]);
}
