import { z } from 'zod';
import { audienceSchema, idListSchema, idSchema, pageQuerySchema, pageSchema, timeSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { documentLimits } from './limits';
import { documentNameSchema, folderPathSchema } from './names';

/** A day in the company's time zone. */
export const daySchema = z.iso.date().refine((day) => day >= '1900');

const documentSchema = z.object({
  id: idSchema,
  folderId: idSchema,
  folderPath: z.string(),
  name: z.string(),
  mediaKey: idSchema,
  sizeBytes: z.number(),
  mimeType: z.string(),
  targetGroupIds: z.array(idSchema),
  /** Of the current version. */
  uploadedAt: timeSchema,
  version: z.number(),
  versionNote: z.string(),
  validUntil: daySchema.nullable(),
  isExpired: z.boolean(),
  alwaysOnDevice: z.boolean(),
  requiresReading: z.boolean(),
  dueOn: daySchema.nullable(),
  /** The rest is about the viewer. */
  mustConfirm: z.boolean(),
  confirmedAt: timeSchema.nullable(),
  isFavourite: z.boolean(),
  mark: z.enum(['new', 'changed']).nullable(),
  canEdit: z.boolean(),
});
export type StoredDocument = z.infer<typeof documentSchema>;

const versionSchema = z.object({
  id: idSchema,
  version: z.number(),
  mediaKey: idSchema,
  sizeBytes: z.number(),
  mimeType: z.string(),
  note: z.string(),
  restoredFrom: z.number().nullable(),
  uploaderName: z.string(),
  uploadedAt: timeSchema,
});
export type DocumentVersion = z.infer<typeof versionSchema>;

export const sortOrders = ['name', 'date', 'size'] as const;
export type SortOrder = (typeof sortOrders)[number];

const shelfSchema = z.enum(['favourites', 'recent', 'to-read']);
export type Shelf = z.infer<typeof shelfSchema>;

const versionNoteSchema = z.string().trim().max(documentLimits.noteLength);
const versionNumberSchema = z.number().int().min(1).max(1_000_000_000);

const versionDetails = {
  note: versionNoteSchema.default(''),
  /** For required reading: earlier confirmations no longer count. */
  askAgain: z.boolean().default(false),
  /** Left out, they stay as they are. */
  validUntil: daySchema.nullable().optional(),
  dueOn: daySchema.nullable().optional(),
  /** Makes a retry harmless. */
  clientId: idSchema.optional(),
};

export const documentRoutes = defineRoutes('documents', {
  list: {
    method: 'GET',
    path: '/documents',
    summary: 'The documents in a folder, or on one of the person’s shelves. A hidden or missing folder is empty',
    access: 'person-or-admin',
    query: pageQuerySchema.extend({
      folderPath: folderPathSchema.default('/'),
      folderId: idSchema.optional(),
      shelf: shelfSchema.optional(),
      sort: z.enum(sortOrders).default('name'),
    }),
    response: pageSchema(documentSchema),
  },
  get: {
    method: 'GET',
    path: '/documents/:id',
    summary: 'One document; this also resolves a link in a chat',
    access: 'person-or-admin',
    response: documentSchema,
  },
  create: {
    method: 'POST',
    path: '/documents',
    summary: 'Store an upload as a document, making missing folders',
    access: 'person-or-admin',
    body: z.object({
      folderPath: folderPathSchema,
      /** Stands for `folderPath` where it is known, and so survives a rename. */
      folderId: idSchema.optional(),
      name: documentNameSchema,
      mediaKey: idSchema,
      targetGroupIds: audienceSchema.default([]),
      /** A name that is taken gets a number in place of a refusal. */
      keepBoth: z.boolean().default(false),
      clientId: versionDetails.clientId,
    }),
    response: documentSchema,
  },
  update: {
    method: 'PATCH',
    path: '/documents/:id',
    summary: 'Rename or move a document, or change its audience, dates and duties',
    access: 'person-or-admin',
    body: z
      .object({
        name: documentNameSchema,
        folderId: idSchema,
        allowWidening: z.boolean(),
        targetGroupIds: audienceSchema,
        validUntil: daySchema.nullable(),
        alwaysOnDevice: z.boolean(),
        requiresReading: z.boolean(),
        dueOn: daySchema.nullable(),
      })
      .partial(),
    response: documentSchema,
  },
  remove: { method: 'DELETE', path: '/documents/:id', summary: 'Put a document in the bin', access: 'person-or-admin' },
  versions: {
    method: 'GET',
    path: '/documents/:id/versions',
    summary: 'A document’s history, newest first, for its editors',
    access: 'person-or-admin',
    query: pageQuerySchema,
    response: pageSchema(versionSchema),
  },
  replace: {
    method: 'POST',
    path: '/documents/:id/versions',
    summary: 'Replace the file under the same link',
    access: 'person-or-admin',
    body: z.object({ mediaKey: idSchema, ...versionDetails }),
    response: documentSchema,
  },
  restoreVersion: {
    method: 'POST',
    path: '/documents/:id/versions/:versionId/restore',
    summary: 'Publish an earlier file again, as a new version',
    access: 'person-or-admin',
    body: z.object(versionDetails),
    response: documentSchema,
  },
  setFavourite: {
    method: 'PUT',
    path: '/documents/:id/favourite',
    summary: 'Add a document to one’s favourites, or take it out',
    access: 'person-or-admin',
    body: z.object({ isFavourite: z.boolean() }),
  },
  markOpened: {
    method: 'POST',
    path: '/documents/:id/opened',
    summary: 'Note, for this person alone, that they have opened a version',
    access: 'person-or-admin',
    body: z.object({ version: versionNumberSchema }),
  },
  confirm: {
    method: 'POST',
    path: '/documents/:id/confirmations',
    summary: 'Confirm having read a version; repeating it changes nothing',
    access: 'person',
    body: z.object({ version: versionNumberSchema }),
  },
  forDevice: {
    method: 'POST',
    path: '/documents/for-device',
    summary:
      'What a device may hold: of these documents and folders what the person still sees, plus what is always on the device or waits to be read',
    access: 'person',
    query: pageQuerySchema,
    body: z.object({
      documentIds: idListSchema(documentLimits.copiesPerDevice).default([]),
      folderIds: idListSchema(documentLimits.copiesPerDevice).default([]),
    }),
    response: pageSchema(documentSchema.extend({ isInKeptFolder: z.boolean() })),
  },
});
