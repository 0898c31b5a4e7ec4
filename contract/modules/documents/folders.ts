import { z } from 'zod';
import { audienceSchema, idListSchema, idSchema, pageQuerySchema, pageSchema, timeSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { documentLimits } from './limits';
import { folderNameSchema } from './names';

const folderSchema = z.object({
  /** The top folder has the company's id. */
  id: idSchema,
  parentId: idSchema.nullable(),
  name: z.string(),
  path: z.string(),
  targetGroupIds: z.array(idSchema),
  editorIds: z.array(idSchema),
  /** Whether the viewer may change what is in it. The folder itself is changed by its parent's editors. */
  canEdit: z.boolean(),
});
export type Folder = z.infer<typeof folderSchema>;

const binItemSchema = z.object({
  id: idSchema,
  kind: z.enum(['folder', 'document']),
  name: z.string(),
  mimeType: z.string(),
  folderPath: z.string(),
  binnedAt: timeSchema,
});
export type BinItem = z.infer<typeof binItemSchema>;

export const folderRoutes = defineRoutes('documents', {
  list: {
    method: 'GET',
    path: '/document-folders',
    summary: 'Every folder that the person sees, by name',
    access: 'person-or-admin',
    query: pageQuerySchema,
    response: pageSchema(folderSchema),
  },
  create: {
    method: 'POST',
    path: '/document-folders',
    summary: 'Create a folder, at the top unless a parent is given',
    access: 'person-or-admin',
    body: z.object({
      parentId: idSchema.optional(),
      name: folderNameSchema,
      targetGroupIds: audienceSchema.default([]),
    }),
    response: folderSchema,
  },
  update: {
    method: 'PATCH',
    path: '/document-folders/:id',
    summary: 'Rename or move a folder, or change its audience or (admins only) its editors',
    access: 'person-or-admin',
    body: z
      .object({
        name: folderNameSchema,
        parentId: idSchema,
        allowWidening: z.boolean(),
        targetGroupIds: audienceSchema,
        editorIds: idListSchema(documentLimits.editorsPerFolder),
      })
      .partial(),
    response: folderSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/document-folders/:id',
    summary: 'Put a folder in the bin with all that it holds',
    access: 'person-or-admin',
  },
});

export const binRoutes = defineRoutes('documents', {
  list: {
    method: 'GET',
    path: '/document-bin',
    summary: 'The deleted folders and documents that the person could edit, newest first',
    access: 'person-or-admin',
    query: pageQuerySchema,
    response: pageSchema(binItemSchema),
  },
  restore: {
    method: 'POST',
    path: '/document-bin/:id/restore',
    summary: 'Put an item back where it was; a name that was taken meanwhile gets a number',
    access: 'person-or-admin',
  },
  purge: {
    method: 'DELETE',
    path: '/document-bin/:id',
    summary: 'Delete an item for good; confirmations stay',
    access: 'admin',
  },
});
