import type { ServerModule } from '@server/core/part';

export const translation: ServerModule = { id: 'translation', routes: [] };
