import { z } from 'zod';
import { idSchema, pageQuerySchema, pageSchema, searchTextSchema } from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { moduleIdSchema } from '@contract/module-ids';

const searchHitSchema = z.object({
  module: moduleIdSchema,
  id: idSchema,
  title: z.string(),
  snippet: z.string(),
  /** Where in the record the match is, such as a chat and `seq` or a page. Its module reads it. */
  place: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const searchRoutes = defineRoutes(null, {
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Search all that the person may see, grouped by module; `module` searches one alone',
    access: 'person',
    query: pageQuerySchema.extend({
      // Three screens of hits. Each costs a snippet, far more than a row of a list.
      limit: pageQuerySchema.shape.limit.default(24),
      q: searchTextSchema.min(1),
      module: moduleIdSchema.optional(),
    }),
    response: pageSchema(searchHitSchema),
  },
});
