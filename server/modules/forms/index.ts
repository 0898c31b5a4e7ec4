import type { ServerModule } from '@server/core/part';

export const forms: ServerModule = { id: 'forms', routes: [] };
