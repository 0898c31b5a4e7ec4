import type { ServerModule } from '@server/core/part';

export const directory: ServerModule = { id: 'directory', routes: [] };
