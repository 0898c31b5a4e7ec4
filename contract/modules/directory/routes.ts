import { z } from 'zod';
import { userSchema } from '@contract/core/people';
import { pageQuerySchema, pageSchema, searchTextSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';

export const directoryRoutes = defineRoutes('directory', {
  list: {
    method: 'GET',
    path: '/directory',
    summary: 'Active colleagues by name; `q` matches name, department, role or phone number',
    access: 'person',
    query: pageQuerySchema.extend({ q: searchTextSchema.optional() }),
    response: pageSchema(userSchema),
  },
  version: {
    method: 'GET',
    path: '/directory/version',
    summary:
      'A token that changes when anyone joins, leaves or gets new contact details, so that a device can keep its copy',
    access: 'person',
    response: z.object({ version: z.string() }),
  },
  get: {
    method: 'GET',
    path: '/directory/:id',
    summary: 'An active colleague',
    access: 'person',
    response: userSchema,
  },
});
