import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { refuse } from '@contract/core/refusals';
import { limits } from '@contract/limits';
import type { Caller } from '../caller';
import type { Context } from '../context';
import { requireRoomFor } from './allowance';
import { discardBlobs, storeBlobs } from './discard-blobs';
import { getOwnUpload, type Media } from './media.queries';
import { readMediaBytes } from './media.service';

const fullEdge = 2048;
const thumbnailEdge = 480;
const imageTypes = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/gif']);

// One at a time bounds the memory that decoding takes.
const decoding = pLimit(1);
sharp.cache(false);

export type PreparedImage = Media & { width: number; height: number };

const fitInside = (image: Sharp, edge: number) => image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

async function encode(original: Buffer) {
  const image = sharp(original, { autoOrient: true, limitInputPixels: false });
  const { width, height, hasAlpha } = await image.metadata();
  if (width * height > limits.imagePixels) return undefined;
  const format = hasAlpha ? 'webp' : 'jpeg';
  const full = await fitInside(image, fullEdge).toFormat(format, { quality: 82 }).toBuffer({ resolveWithObject: true });
  const thumbnail = await fitInside(sharp(full.data), thumbnailEdge).toFormat(format, { quality: 72 }).toBuffer();
  return { format, full, thumbnail };
}

/**
 * Turns the caller's upload into a picture that is safe to show: upright, shrunk, without location or
 * other metadata, and with a thumbnail. It takes a while, so call it before the transaction that attaches it.
 */
export async function prepareImage(ctx: Context, caller: Caller, key: string): Promise<PreparedImage> {
  const media = await getOwnUpload(ctx, caller, key);
  if (media.width !== null) return media as PreparedImage;
  // Rewriting a file that a record already holds, such as a document, would change that record.
  if (!imageTypes.has(media.mimeType) || !media.unattachedSince) throw refuse('not-an-image');

  const encoded = await decoding(async () =>
    encode(await readMediaBytes(ctx, media)).catch(() => {
      throw refuse('not-an-image');
    }),
  );
  if (!encoded) throw refuse('image-too-large', { megapixels: limits.imagePixels / 1e6 });

  const { format, full, thumbnail } = encoded;
  const [blobId, thumbnailBlobId] = [randomUUID(), randomUUID()];
  const { width, height, size } = full.info;
  const addedBytes = size + thumbnail.length - Math.max(media.sizeBytes, limits.leastCountedFileBytes);
  if (addedBytes > 0) await requireRoomFor(ctx, caller, addedBytes);
  const name = media.name.replace(/(\.\w+)?$/, format === 'jpeg' ? '.jpg' : '.webp');
  const contents = { [blobId]: full.data, [thumbnailBlobId]: thumbnail };
  const prepared = await storeBlobs(ctx, media.companyId, contents, async (ctx) => {
    const row = await ctx.db
      .updateTable('media')
      .set({
        blobId,
        thumbnailBlobId,
        thumbnailBytes: thumbnail.length,
        name,
        mimeType: `image/${format}`,
        sizeBytes: size,
        width,
        height,
      })
      .where('key', '=', key)
      .where('blobId', '=', media.blobId)
      .where('unattachedSince', 'is not', null)
      .returningAll()
      .executeTakeFirst();
    if (row) await discardBlobs(ctx, media.companyId, [media.blobId]);
    return row;
  });
  // Meanwhile a retry may have prepared the same upload, or a record may have taken it as it was.
  return (prepared as PreparedImage | undefined) ?? prepareImage(ctx, caller, key);
}
