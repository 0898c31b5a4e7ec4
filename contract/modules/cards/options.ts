import { z } from 'zod';

export const cardOptionsSchema = z.object({
  wall: z.boolean().default(true),
  groupCards: z.boolean().default(true),
  wholeGroups: z.boolean().default(true),
});
export type CardOptions = z.infer<typeof cardOptionsSchema>;
