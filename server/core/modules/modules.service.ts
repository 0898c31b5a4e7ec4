import type { moduleRoutes, ModuleSettings } from '@contract/core/modules';
import type { BodyOf } from '@contract/kit/route';
import { parseInput } from '@contract/kit/validation';
import type { ModuleId } from '@contract/module-ids';
import { announceAccess } from '../announce';
import { recordAction } from '../audit/audit';
import { found, type Caller } from '../caller';
import { transact, type Context } from '../context';
import { requireGroups } from '../groups/groups.queries';
import { changePeople } from '../people/change-people';
import { listModuleSettings, optionsSchemaOf } from './modules.queries';

export function updateModule(
  ctx: Context,
  admin: Caller,
  moduleId: ModuleId,
  changes: BodyOf<typeof moduleRoutes.update>,
): Promise<ModuleSettings> {
  const { companyId } = admin;
  return transact(ctx, async (ctx) => {
    const settings = await changePeople(ctx, companyId, 'everyone', async (ctx) => {
      const before = found((await listModuleSettings(ctx, companyId)).find(({ id }) => id === moduleId));
      const options = parseInput(optionsSchemaOf(ctx, moduleId).strict(), { ...before.options, ...changes.options });
      const after = { ...before, ...changes, options };
      await requireGroups(ctx, companyId, after.targetGroupIds);
      await ctx.db
        .updateTable('companyModules')
        .set({ enabled: after.enabled, targetGroupIds: after.targetGroupIds, options: JSON.stringify(options) })
        .where('companyId', '=', companyId)
        .where('moduleId', '=', moduleId)
        .execute();
      await recordAction(ctx, admin, 'module.changed', moduleId, { before, after });
      return after;
    });
    announceAccess(ctx, { callers: [], wholeCompanyId: companyId });
    return settings;
  });
}
