import { mediaRoutes } from '@contract/core/media';
import { minutes } from '@server/platform/clock';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { removeAbandonedUploads } from './attachments';
import { removeBlobsJob } from './discard-blobs';
import { openMedia, storeUpload } from './media.service';

export const media: Part = {
  id: null,
  routes: [
    handle(mediaRoutes.upload, async ({ ctx, caller, query, file }) => {
      const stored = await storeUpload(ctx, caller, { ...file, name: query.name ?? file.name });
      return { ...stored, mediaKey: stored.key };
    }),
    handle(mediaRoutes.read, ({ ctx, caller, params, query }) => openMedia(ctx, caller, params.key, query.size)),
  ],
  jobs: [removeBlobsJob],
  chores: [{ name: 'remove-abandoned-uploads', everyMs: minutes(60), run: removeAbandonedUploads }],
};
