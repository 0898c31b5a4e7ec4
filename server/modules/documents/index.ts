import type { ServerModule } from '@server/core/part';

export const documents: ServerModule = { id: 'documents', routes: [] };
