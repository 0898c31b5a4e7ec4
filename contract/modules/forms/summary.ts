import { z } from 'zod';
import { defineRoutes } from '@contract/kit/route';

// Apart from the other routes, because the app needs it before it loads the module's screens.
export const formSummaryRoutes = defineRoutes('forms', {
  get: {
    method: 'GET',
    path: '/forms/summary',
    summary: 'How many requests wait for the person’s decision',
    access: 'person',
    response: z.object({ waiting: z.number() }),
  },
});
