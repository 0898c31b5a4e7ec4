import { z } from 'zod';
import { idListSchema, idSchema, nameSchema, pageQuerySchema, pageSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { limits } from '@contract/limits';
import { moduleIdSchema } from '@contract/module-ids';

const groupSummarySchema = z.object({ id: idSchema, name: z.string(), memberCount: z.number() });
export type GroupSummary = z.infer<typeof groupSummarySchema>;

const groupSchema = z.object({ id: idSchema, companyId: idSchema, name: z.string(), memberIds: z.array(idSchema) });
export type Group = z.infer<typeof groupSchema>;

const memberIdsSchema = idListSchema(limits.peoplePerRequest);

const groupChangesSchema = z
  .object({
    name: nameSchema,
    memberIds: memberIdsSchema,
    addMemberIds: memberIdsSchema,
    removeMemberIds: memberIdsSchema,
  })
  .partial();
export type GroupChanges = z.infer<typeof groupChangesSchema>;

const groupUseSchema = z.object({
  module: moduleIdSchema,
  /** Whether the module itself is given to this group. */
  isAudience: z.boolean(),
  /** The module's records that name the group. */
  titles: z.array(z.string()),
});
export type GroupUse = z.infer<typeof groupUseSchema>;

export const groupRoutes = defineRoutes(null, {
  list: {
    method: 'GET',
    path: '/groups',
    summary: 'Group names for pickers',
    access: 'person',
    query: pageQuerySchema,
    response: pageSchema(groupSummarySchema),
  },
  get: {
    method: 'GET',
    path: '/admin/groups/:id',
    summary: 'A group with its members',
    access: 'admin',
    response: groupSchema,
  },
  create: {
    method: 'POST',
    path: '/admin/groups',
    summary: 'Create a group',
    access: 'admin',
    body: z.object({ name: nameSchema, memberIds: memberIdsSchema.default([]) }),
    response: groupSchema,
  },
  update: {
    method: 'PATCH',
    path: '/admin/groups/:id',
    summary: 'Rename a group, or set, add or remove members',
    access: 'admin',
    body: groupChangesSchema,
    response: groupSchema,
  },
  uses: {
    method: 'GET',
    path: '/admin/groups/:id/uses',
    summary: 'Where a group is in use, by module',
    access: 'admin',
    response: z.object({ items: z.array(groupUseSchema) }),
  },
  remove: {
    method: 'DELETE',
    path: '/admin/groups/:id',
    summary: 'Delete a group that no audience uses',
    access: 'admin',
  },
});
