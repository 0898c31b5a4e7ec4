import type { Generated, Selectable } from 'kysely';
import { refuse } from '@contract/core/refusals';
import type { Caller } from '../caller';
import type { Context } from '../context';

interface MediaTable {
  key: Generated<string>;
  companyId: string;
  uploaderId: string;
  blobId: string;
  thumbnailBlobId: string | null;
  thumbnailBytes: number | null;
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** Set by `prepareImage`. */
  width: number | null;
  height: number | null;
  unattachedSince: string | null;
}

declare module '@server/platform/database/tables' {
  interface Tables {
    media: MediaTable;
    mediaLinks: { companyId: string; mediaKey: string; kind: string; recordId: string };
  }
}

export type Media = Selectable<MediaTable>;

export const selectMedia = (ctx: Context, companyId: string, key: string) =>
  ctx.db.selectFrom('media').selectAll().where('companyId', '=', companyId).where('key', '=', key);

/** Only its uploader can attach a file, so knowing a key is no way to someone else's. */
export async function getOwnUpload(ctx: Context, caller: Caller, key: string): Promise<Media> {
  const media = await selectMedia(ctx, caller.companyId, key).where('uploaderId', '=', caller.id).executeTakeFirst();
  if (!media) throw refuse('upload-not-found');
  return media;
}
