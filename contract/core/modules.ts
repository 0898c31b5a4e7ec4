import { z } from 'zod';
import { defineServerEvents } from '@contract/kit/event';
import { audienceSchema, languageSchema, pageSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { limits } from '@contract/limits';
import { moduleIds, moduleIdSchema } from '@contract/module-ids';

const optionsSchema = z.record(z.string(), z.unknown());

/** How a company has set a module up, as far as its people need to know. */
export const moduleViewSchema = z.object({
  options: optionsSchema,
  /** The company's own name for the module, by language. */
  labels: z.record(z.string(), z.string()),
});

/** An empty name puts the module's own back. */
export const moduleLabelsSchema = z.record(
  languageSchema,
  z.string().normalize('NFC').trim().max(limits.moduleLabelLength),
);

const moduleChangesSchema = z
  .object({ enabled: z.boolean(), targetGroupIds: audienceSchema, options: optionsSchema, labels: moduleLabelsSchema })
  .partial();
export type ModuleChanges = z.infer<typeof moduleChangesSchema>;

const moduleSettingsSchema = moduleViewSchema.extend({
  id: moduleIdSchema,
  enabled: z.boolean(),
  targetGroupIds: audienceSchema,
});
export type ModuleSettings = z.infer<typeof moduleSettingsSchema>;

/** One figure of what a change touches, such as `{kind: 'waiting-requests', count: 3}`. Its module words it. */
export const impactFigureSchema = z.object({ kind: z.string(), count: z.number() });
export type ImpactFigure = z.infer<typeof impactFigureSchema>;

const listedModuleSchema = moduleSettingsSchema.extend({
  /** How many have it now. */
  peopleCount: z.number(),
  /** What the operator must still do before it works. */
  missingSetup: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type ListedModule = z.infer<typeof listedModuleSchema>;

const moduleAccessSchema = z.object({
  id: moduleIdSchema,
  isOn: z.boolean(),
  reason: z.enum(['everyone', 'in-group', 'not-in-group', 'switched-off', 'deactivated']),
  /** The person's groups that bring the module, or else those that would. */
  groupIds: audienceSchema,
});
export type ModuleAccess = z.infer<typeof moduleAccessSchema>;

const moduleParamsSchema = z.object({ id: moduleIdSchema });

export const moduleRoutes = defineRoutes(null, {
  list: {
    method: 'GET',
    path: '/admin/modules',
    summary: 'Every module with its settings, in the drawer’s order',
    access: 'admin',
    response: pageSchema(listedModuleSchema),
  },
  update: {
    method: 'PUT',
    path: '/admin/modules/:id',
    summary: 'Switch a module; what is left out stays as it is',
    access: 'admin',
    params: moduleParamsSchema,
    body: moduleChangesSchema,
    response: moduleSettingsSchema,
  },
  order: {
    method: 'PUT',
    path: '/admin/modules',
    summary: 'Order the drawer; modules that are left out follow in their present order',
    access: 'admin',
    body: z.object({ ids: z.array(moduleIdSchema).max(moduleIds.length) }),
  },
  impact: {
    method: 'POST',
    path: '/admin/modules/:id/impact',
    summary: 'How many would lose the module through this change, and the module’s own figures; changes nothing',
    access: 'admin',
    params: moduleParamsSchema,
    body: moduleChangesSchema.pick({ enabled: true, targetGroupIds: true }),
    response: z.object({ people: z.number(), figures: z.array(impactFigureSchema) }),
  },
  impactOfLeaving: {
    method: 'GET',
    path: '/admin/users/:id/impact',
    summary: 'What deactivating a person would touch, in each module’s own figures',
    access: 'admin',
    response: z.object({ items: z.array(z.object({ id: moduleIdSchema, figures: z.array(impactFigureSchema) })) }),
  },
  preview: {
    method: 'GET',
    path: '/admin/users/:id/modules',
    summary: 'Which modules a person gets, and why',
    access: 'admin',
    response: z.object({ isAdmin: z.boolean(), items: z.array(moduleAccessSchema) }),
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
