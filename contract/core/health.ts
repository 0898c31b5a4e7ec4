import { z } from 'zod';
import { defineRoutes } from '@contract/kit/route';

export const healthRoutes = defineRoutes(null, {
  ready: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the node can serve',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
});
