import { z } from 'zod';
import { defineServerEvents } from '@contract/kit/event';
import { idSchema, timeSchema } from '@contract/kit/fields';
import { moduleIdSchema } from '@contract/module-ids';

export const notificationSchema = z.object({
  id: idSchema,
  /** `null` for notices about the account. */
  module: moduleIdSchema.nullable(),
  /** With `params`, what the module words in the reader's language. */
  kind: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  recordId: idSchema.nullable(),
  createdAt: timeSchema,
  readAt: timeSchema.nullable(),
});
export type StoredNotification = z.infer<typeof notificationSchema>;

export const notificationEvents = defineServerEvents({
  created: {
    name: 'notification:new',
    summary: 'A notification was stored for this person',
    payload: notificationSchema,
  },
});
