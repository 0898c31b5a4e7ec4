import { sql } from 'kysely';
import type { ModuleChanges, ModuleSettings } from '@contract/core/modules';
import { parseInput } from '@contract/kit/validation';
import type { ModuleId } from '@contract/module-ids';
import { announceAccess } from '../announce';
import { recordAction } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import type { Caller } from '../caller';
import { transact, type Context } from '../context';
import { requireGroups } from '../groups/groups.queries';
import { changePeople } from '../people/change-people';
import { getModuleSettings, listModuleSettings, optionsSchemaOf } from './modules.queries';

/** The announcement comes last, so that each socket already holds its person's new modules. */
function changeModules<Result>(
  ctx: Context,
  companyId: string,
  scope: 'everyone' | string[],
  write: (ctx: Context) => Promise<Result>,
) {
  return transact(ctx, async (ctx) => {
    const result = await changePeople(ctx, companyId, scope, write);
    announceAccess(ctx, { callers: [], wholeCompanyId: companyId });
    return result;
  });
}

export function updateModule(
  ctx: Context,
  admin: Caller,
  moduleId: ModuleId,
  wanted: ModuleChanges,
  details: Record<string, unknown> = {},
): Promise<ModuleSettings> {
  const { companyId } = admin;
  // Names and options change nobody's modules, which spares reading every account.
  const scope = wanted.enabled === undefined && wanted.targetGroupIds === undefined ? [] : 'everyone';
  return changeModules(ctx, companyId, scope, async (ctx) => {
    const before = await getModuleSettings(ctx, companyId, moduleId);
    const options = parseInput(optionsSchemaOf(ctx, moduleId).strict(), { ...before.options, ...wanted.options });
    const labels = Object.fromEntries(
      Object.entries({ ...before.labels, ...wanted.labels }).filter(([, name]) => name),
    );
    const after = { ...before, ...wanted, options, labels };
    const changes = changesBetween(before, after);
    if (changes.length === 0) return before;

    const { enabled, targetGroupIds } = after;
    await requireGroups(ctx, companyId, targetGroupIds);
    await ctx.db
      .updateTable('companyModules')
      .set({ enabled, targetGroupIds, options: JSON.stringify(options), labels: JSON.stringify(labels) })
      .where('companyId', '=', companyId)
      .where('moduleId', '=', moduleId)
      .execute();
    await recordAction(ctx, admin, 'module.changed', moduleId, { changes, ...details });
    return after;
  });
}

export function orderModules(
  ctx: Context,
  admin: Caller,
  ids: ModuleId[],
  details: Record<string, unknown> = {},
): Promise<void> {
  const { companyId } = admin;
  return changeModules(ctx, companyId, 'everyone', async (ctx) => {
    const before = (await listModuleSettings(ctx, companyId)).map(({ id }) => id);
    const order = [...new Set([...ids, ...before])];
    const changes = changesBetween({ order: before }, { order });
    if (changes.length === 0) return;
    await ctx.db
      .updateTable('companyModules')
      .set({ position: sql`array_position(${order}::text[], module_id)` })
      .where('companyId', '=', companyId)
      .execute();
    await recordAction(ctx, admin, 'module.ordered', '', { changes, ...details });
  });
}
