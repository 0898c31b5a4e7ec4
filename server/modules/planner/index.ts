import type { ServerModule } from '@server/core/part';

export const planner: ServerModule = { id: 'planner', routes: [] };
