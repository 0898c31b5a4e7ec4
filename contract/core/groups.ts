import { z } from 'zod';
import { idListSchema, idSchema, nameSchema, pageQuerySchema, pageSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { limits } from '@contract/limits';

const groupSummarySchema = z.object({ id: idSchema, name: z.string(), memberCount: z.number() });
export type GroupSummary = z.infer<typeof groupSummarySchema>;

const groupSchema = z.object({ id: idSchema, companyId: idSchema, name: z.string(), memberIds: z.array(idSchema) });
export type Group = z.infer<typeof groupSchema>;

const memberIdsSchema = idListSchema(limits.peoplePerRequest);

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
    summary: 'Rename a group or set its members',
    access: 'admin',
    body: z.object({ name: nameSchema, memberIds: memberIdsSchema }).partial(),
    response: groupSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/groups/:id',
    summary: 'Delete a group that no audience uses',
    access: 'admin',
  },
});
