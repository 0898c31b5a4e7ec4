import type { ServerModule } from '@server/core/part';

export const surveys: ServerModule = { id: 'surveys', routes: [] };
