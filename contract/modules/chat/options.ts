import { z } from 'zod';

/** The app reads them from `moduleViews.chat.options` of `/me`. */
export const chatOptionsSchema = z.object({
  voice: z.boolean().default(true),
  photos: z.boolean().default(true),
  readReceipts: z.boolean().default(true),
  groupCreation: z.enum(['everyone', 'admins']).default('everyone'),
});
export type ChatOptions = z.infer<typeof chatOptionsSchema>;

export const canCreateGroups = (options: ChatOptions, person: { isAdmin: boolean }): boolean =>
  options.groupCreation === 'everyone' || person.isAdmin;
