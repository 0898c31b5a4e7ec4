import { z } from 'zod';
import { idSchema } from '@contract/kit/fields';
import { moduleIdSchema } from '@contract/module-ids';

export const companySchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  enabledModules: z.array(moduleIdSchema),
  defaultLanguage: z.string(),
  timeZone: z.string(),
  country: z.string(),
  accentColor: z.string().nullable(),
  logoKey: idSchema.nullable(),
});
export type Company = z.infer<typeof companySchema>;
