import { moduleRoutes } from '@contract/core/modules';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { impactOfChange, impactOfLeaving, listModules, previewModules } from './insight.service';
import { orderModules, updateModule } from './modules.service';

export const moduleSwitches: Part = {
  id: null,
  routes: [
    handle(moduleRoutes.list, async ({ ctx, caller }) => ({
      items: await listModules(ctx, caller.companyId),
      nextCursor: null,
    })),
    handle(moduleRoutes.update, ({ ctx, caller, params, body }) => updateModule(ctx, caller, params.id, body)),
    handle(moduleRoutes.order, ({ ctx, caller, body }) => orderModules(ctx, caller, body.ids)),
    handle(moduleRoutes.impact, ({ ctx, caller, params, body }) =>
      impactOfChange(ctx, caller.companyId, params.id, body),
    ),
    handle(moduleRoutes.impactOfLeaving, ({ ctx, caller, params }) =>
      impactOfLeaving(ctx, caller.companyId, params.id),
    ),
    handle(moduleRoutes.preview, ({ ctx, caller, params }) => previewModules(ctx, caller.companyId, params.id)),
  ],
};
