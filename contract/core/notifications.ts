import { z } from 'zod';
import { defineServerEvents } from '@contract/kit/event';
import { idListSchema, idSchema, pageQuerySchema, pageSchema, timeSchema } from '@contract/kit/fields';
import { defineRefusals } from '@contract/kit/refusal';
import { defineRoutes } from '@contract/kit/route';
import { because } from '@contract/kit/validation';
import { moduleIdSchema } from '@contract/module-ids';

export const notificationLimits = {
  /** The unread list, and so the bell's count, stops here. */
  unread: 100,
  keptPerPerson: 500,
  keptDays: 90,
  /** Notices about the account are evidence, so no flood of others pushes them out. */
  accountNoticeDays: 365,
} as const;

export const refuseNotifications = defineRefusals({
  'quiet-hours-empty': [400, 'Quiet hours cannot start and end at the same time'],
});

const notificationSchema = z.object({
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

const wallTimeSchema = z.iso.time({ precision: -1 });

/** On the device's clock. An `until` before `from` lies on the next day. */
export const quietHoursSchema = z
  .object({ from: wallTimeSchema, until: wallTimeSchema })
  .refine(({ from, until }) => from !== until, because(refuseNotifications('quiet-hours-empty'), ['until']));
export type QuietHours = z.infer<typeof quietHoursSchema>;

const preferencesSchema = z.object({
  /** These raise no banner and no system notification. The bell still lists them. */
  mutedModules: z.array(moduleIdSchema),
  quietHours: quietHoursSchema.nullable(),
});
export type NotificationPreferences = z.infer<typeof preferencesSchema>;

export const notificationRoutes = defineRoutes(null, {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'The person’s notifications about what they may still see, the newest first',
    access: 'person',
    query: pageQuerySchema,
    response: pageSchema(notificationSchema),
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'The unread ones and their count: notices about the account first, then the newest',
    access: 'person',
    response: z.object({ count: z.number(), items: z.array(notificationSchema) }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark these as read, or without `ids`, all but the notices about the account',
    access: 'person',
    body: z.object({ ids: idListSchema(notificationLimits.unread).optional() }),
  },
  preferences: {
    method: 'GET',
    path: '/notifications/preferences',
    summary: 'The person’s switches and quiet hours',
    access: 'person',
    response: preferencesSchema,
  },
  changePreferences: {
    method: 'PATCH',
    path: '/notifications/preferences',
    summary: 'Switch the named modules on or off, or set quiet hours; the rest stays',
    access: 'person',
    body: z
      .object({ modules: z.partialRecord(moduleIdSchema, z.boolean()), quietHours: quietHoursSchema.nullable() })
      .partial(),
    response: preferencesSchema,
  },
});

export const notificationEvents = defineServerEvents({
  created: {
    name: 'notification:new',
    summary: 'A notification was stored for this person',
    payload: notificationSchema,
  },
});
