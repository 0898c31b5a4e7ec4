import { groupRoutes } from '@contract/core/groups';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { getGroup, listGroups } from './groups.queries';
import { createGroup, deleteGroup, listGroupUses, updateGroup } from './groups.service';

export const groups: Part = {
  id: null,
  routes: [
    handle(groupRoutes.list, ({ ctx, caller, query }) => listGroups(ctx, caller.companyId, query)),
    handle(groupRoutes.get, ({ ctx, caller, params }) => getGroup(ctx, caller.companyId, params.id)),
    handle(groupRoutes.create, ({ ctx, caller, body }) => createGroup(ctx, caller, body)),
    handle(groupRoutes.update, ({ ctx, caller, params, body }) => updateGroup(ctx, caller, params.id, body)),
    handle(groupRoutes.uses, async ({ ctx, caller, params }) => {
      const { id } = await getGroup(ctx, caller.companyId, params.id);
      return { items: await listGroupUses(ctx, caller.companyId, id) };
    }),
    handle(groupRoutes.remove, ({ ctx, caller, params }) => deleteGroup(ctx, caller, params.id)),
  ],
};
