import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { fileNameSchema } from '@contract/core/media';
import { refuse } from '@contract/core/refusals';
import { parseInput } from '@contract/kit/validation';
import { timestamp } from '@server/platform/clock';
import type { Download, UploadedFile } from '@server/platform/http/files';
import { found, hasModule, type Caller } from '../caller';
import type { Context } from '../context';
import { requireRoomFor } from './allowance';
import { storeBlobs } from './discard-blobs';
import { selectMedia, type Media } from './media.queries';

const textTypes = new Set(['text/plain', 'text/csv', 'text/markdown']);

/**
 * The content decides. Plain text has no signature and can start like another's (UTF-16 like MP3, "BMW" like a
 * bitmap), so there the name or the sender's word does.
 */
async function mimeTypeOf({ name, claimedType, bytes }: UploadedFile): Promise<string> {
  const claimedText = textTypes.has(claimedType) ? claimedType : undefined;
  if (/\.(txt|csv|md)$/i.test(name)) return claimedText ?? 'text/plain';
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (detected) return detected.mime === 'audio/x-m4a' ? 'audio/mp4' : detected.mime;
  return claimedText ?? 'application/octet-stream';
}

export async function storeUpload(ctx: Context, caller: Caller, file: UploadedFile): Promise<Media> {
  const { name } = parseInput(z.object({ name: fileNameSchema }), { name: file.name });
  await requireRoomFor(ctx, caller, file.bytes.length);
  const mimeType = await mimeTypeOf(file);
  const blobId = randomUUID();
  return storeBlobs(ctx, caller.companyId, { [blobId]: file.bytes }, (ctx) =>
    ctx.db
      .insertInto('media')
      .values({
        companyId: caller.companyId,
        uploaderId: caller.id,
        blobId,
        name,
        mimeType,
        sizeBytes: file.bytes.length,
        unattachedSince: timestamp(ctx.clock),
      })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export const readMediaBytes = async (ctx: Context, media: Pick<Media, 'blobId'>): Promise<Buffer> =>
  buffer(await ctx.blobs.read(media.blobId));

/** A key gives no access by itself: the caller must see a record that holds the file. */
async function requireReadable(ctx: Context, caller: Caller, media: Media): Promise<void> {
  if (media.unattachedSince && media.uploaderId === caller.id) return;
  const links = await ctx.db
    .selectFrom('mediaLinks')
    .select(['kind', 'recordId'])
    .where('mediaKey', '=', media.key)
    .execute();

  let refusal = refuse('not-found');
  for (const part of ctx.parts) {
    for (const [kind, maySee] of Object.entries(part.mediaRules ?? {})) {
      const recordIds = links.filter((link) => link.kind === kind).map(({ recordId }) => recordId);
      if (recordIds.length === 0) continue;
      const isOpen = hasModule(caller, part.id) || (caller.isAdmin && part.preparedByAdmins?.includes(kind));
      if (!isOpen) refusal = refuse('module-off');
      else if (await maySee(ctx, caller, recordIds)) return;
    }
  }
  throw refusal;
}

export async function openMedia(
  ctx: Context,
  caller: Caller,
  key: string,
  size: 'full' | 'thumbnail',
): Promise<Download> {
  const media = found(await selectMedia(ctx, caller.companyId, key).executeTakeFirst());
  await requireReadable(ctx, caller, media);
  const { name, thumbnailBlobId, thumbnailBytes } = media;
  const [blobId, sizeBytes] =
    size === 'thumbnail' && thumbnailBlobId ? [thumbnailBlobId, thumbnailBytes!] : [media.blobId, media.sizeBytes];
  return { name, mimeType: media.mimeType, sizeBytes, open: (range) => ctx.blobs.read(blobId, range) };
}
