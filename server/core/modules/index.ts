import { moduleRoutes } from '@contract/core/modules';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { listModuleSettings } from './modules.queries';
import { updateModule } from './modules.service';

export const moduleSwitches: Part = {
  id: null,
  routes: [
    handle(moduleRoutes.list, async ({ ctx, caller }) => ({
      items: await listModuleSettings(ctx, caller.companyId),
      nextCursor: null,
    })),
    handle(moduleRoutes.update, ({ ctx, caller, params, body }) => updateModule(ctx, caller, params.id, body)),
  ],
  async groupUses(ctx, companyId, groupId) {
    const settings = await listModuleSettings(ctx, companyId);
    return settings.filter(({ targetGroupIds }) => targetGroupIds.includes(groupId)).map(({ id }) => id);
  },
};
