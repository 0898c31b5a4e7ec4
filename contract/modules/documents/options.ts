import { z } from 'zod';

export const documentOptionsSchema = z.object({
  allowSharing: z.boolean().default(true),
  notifyOnNew: z.boolean().default(false),
});
