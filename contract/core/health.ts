import { z } from 'zod';
import { defineRoutes } from '@contract/kit/route';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthRoutes = defineRoutes(null, {
  ready: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the node can serve',
    access: 'public',
    response: healthSchema,
  },
  live: {
    method: 'GET',
    path: '/health/live',
    summary: 'Answers 200 while the process runs, even without its database',
    access: 'public',
    response: healthSchema,
  },
});
