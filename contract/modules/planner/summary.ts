import { z } from 'zod';
import { defineRoutes } from '@contract/kit/route';

// Apart from the other routes, because the app needs it before it loads the module's screens.
export const plannerSummaryRoutes = defineRoutes('planner', {
  get: {
    method: 'GET',
    path: '/bookings/summary',
    summary: 'How many invitations the person has not answered',
    access: 'person',
    response: z.object({ waiting: z.number() }),
  },
});
