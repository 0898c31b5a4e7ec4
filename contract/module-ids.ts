import { z } from 'zod';

/** In the drawer's default order. */
export const moduleIds = [
  'news',
  'chat',
  'directory',
  'documents',
  'cards',
  'surveys',
  'forms',
  'planner',
  'translation',
] as const;

export const moduleIdSchema = z.enum(moduleIds);
export type ModuleId = z.infer<typeof moduleIdSchema>;
