import { z } from 'zod';
import { defineServerEvents } from '@contract/kit/event';
import { audienceSchema, pageSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { moduleIdSchema } from '@contract/module-ids';

const optionsSchema = z.record(z.string(), z.unknown());

/** How a company has set a module up, as far as its people need to know. */
export const moduleViewSchema = z.object({
  options: optionsSchema,
  /** The company's own name for the module, by language. */
  labels: z.record(z.string(), z.string()),
});

const moduleSettingsSchema = moduleViewSchema.extend({
  id: moduleIdSchema,
  enabled: z.boolean(),
  targetGroupIds: audienceSchema,
});
export type ModuleSettings = z.infer<typeof moduleSettingsSchema>;

/** One figure of what a change touches, such as `{kind: 'waiting-requests', count: 3}`. Its module words it. */
export const impactFigureSchema = z.object({ kind: z.string(), count: z.number() });
export type ImpactFigure = z.infer<typeof impactFigureSchema>;

export const moduleRoutes = defineRoutes(null, {
  list: {
    method: 'GET',
    path: '/admin/modules',
    summary: 'Every module with its settings, in the drawer’s order',
    access: 'admin',
    response: pageSchema(moduleSettingsSchema),
  },
  update: {
    method: 'PUT',
    path: '/admin/modules/:id',
    summary: 'Switch a module; what is left out stays as it is',
    access: 'admin',
    params: z.object({ id: moduleIdSchema }),
    body: z.object({
      enabled: z.boolean(),
      targetGroupIds: audienceSchema.optional(),
      options: optionsSchema.optional(),
    }),
    response: moduleSettingsSchema,
  },
});

export const moduleEvents = defineServerEvents({
  changed: {
    name: 'modules:changed',
    summary: 'The person’s modules, groups or rights, or the company’s settings, have changed',
    payload: z.object({ modules: z.array(moduleIdSchema) }),
  },
  dataChanged: {
    name: 'data:changed',
    summary: 'Something changed in a module (or in a core `topic` such as `people`); fetch it again',
    payload: z.object({ topic: z.string() }),
  },
});
