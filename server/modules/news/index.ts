import type { ServerModule } from '@server/core/part';

export const news: ServerModule = { id: 'news', routes: [] };
