import { z } from 'zod';
import { idSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { limits } from '@contract/limits';
import { refuse } from './refusals';

export const refuseLargeFile = () => refuse('file-too-large', { megabytes: limits.uploadBytes / 2 ** 20 });

export const fileNameSchema = z.string().normalize('NFC').trim().min(1).max(limits.fileNameLength);

export const mediaRoutes = defineRoutes(null, {
  upload: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a file, to attach it to a record next; `name` overrides the multipart file name',
    access: 'person',
    upload: true,
    query: z.object({ name: fileNameSchema.optional() }),
    response: z.object({ mediaKey: idSchema, name: z.string(), mimeType: z.string(), sizeBytes: z.number() }),
  },
  read: {
    method: 'GET',
    path: '/media/:key',
    summary: 'Read a file through a record that holds it; answers range requests',
    access: 'person',
    download: true,
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
  },
});
