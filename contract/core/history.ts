import { z } from 'zod';
import { idSchema, pageQuerySchema, pageSchema, timeSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';

const valueSchema = z.union([z.string(), z.boolean(), z.array(z.string())]).nullable();

/** `field` is a record's field, or an entry of one: `enabled`, `options.voice`, `labels.de`. */
export const fieldChangeSchema = z.object({ field: z.string(), before: valueSchema, after: valueSchema });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const historyEntrySchema = z.object({
  id: idSchema,
  /** `<area>.<verb>`, such as `module.changed`. */
  action: z.string(),
  subject: z.string(),
  /** `null` for the operator's commands. */
  actorName: z.string().nullable(),
  createdAt: timeSchema,
  changes: z.array(fieldChangeSchema),
  isUndo: z.boolean(),
  canUndo: z.boolean(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyRoutes = defineRoutes(null, {
  list: {
    method: 'GET',
    path: '/admin/history',
    summary: 'What admins did, newest first; `undoable` keeps the changes to modules and company settings',
    access: 'admin',
    query: pageQuerySchema.extend({ kind: z.enum(['all', 'undoable']).default('all') }),
    response: pageSchema(historyEntrySchema),
  },
  undo: {
    method: 'POST',
    path: '/admin/history/:id/undo',
    summary: 'Put back what this entry changed, unless that has been changed again since',
    access: 'admin',
  },
});
