import type { ServerModule } from '@server/core/part';

export const cards: ServerModule = { id: 'cards', routes: [] };
