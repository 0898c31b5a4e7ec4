import { z } from 'zod';
import { defineRoutes } from '@contract/kit/route';

// Apart from the other routes, because the app needs it before it loads the module's screens.
export const surveySummaryRoutes = defineRoutes('surveys', {
  get: {
    method: 'GET',
    path: '/surveys/summary',
    summary: 'How many open surveys the person has not answered',
    access: 'person',
    response: z.object({ waiting: z.number() }),
  },
});
