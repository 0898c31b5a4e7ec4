import type { ServerModule } from '@server/core/part';

export const chat: ServerModule = { id: 'chat', routes: [] };
