import type { ImpactFigure, ListedModule, ModuleAccess, ModuleChanges, moduleRoutes } from '@contract/core/modules';
import type { ResponseOf } from '@contract/kit/route';
import type { ModuleId } from '@contract/module-ids';
import { isInAudience } from '@contract/rules/audience';
import { found } from '../caller';
import type { Context } from '../context';
import { selectActivePeople, selectPeople } from '../people/people.queries';
import { getModuleSettings, listModuleSettings } from './modules.queries';

const moduleById = (ctx: Context, moduleId: ModuleId) => ctx.modules.find(({ id }) => id === moduleId);

export async function listModules(ctx: Context, companyId: string): Promise<ListedModule[]> {
  const counts = await ctx.db
    .selectFrom('companyModules')
    .select(['moduleId', 'peopleCount'])
    .where('companyId', '=', companyId)
    .execute();
  return Promise.all(
    (await listModuleSettings(ctx, companyId)).map(async (settings) => ({
      ...settings,
      peopleCount: counts.find(({ moduleId }) => moduleId === settings.id)!.peopleCount,
      missingSetup: (await moduleById(ctx, settings.id)?.missingSetup?.(ctx)) ?? null,
    })),
  );
}

async function figuresOf(ctx: Context, companyId: string, id: ModuleId, userIds: string[]): Promise<ImpactFigure[]> {
  if (userIds.length === 0) return [];
  const figures = await moduleById(ctx, id)?.impactOfLosing?.(ctx, companyId, userIds);
  return figures?.filter(({ count }) => count > 0) ?? [];
}

export async function impactOfChange(
  ctx: Context,
  companyId: string,
  moduleId: ModuleId,
  wanted: ModuleChanges,
): Promise<ResponseOf<typeof moduleRoutes.impact>> {
  const before = await getModuleSettings(ctx, companyId, moduleId);
  const { enabled, targetGroupIds } = { ...before, ...wanted };
  const people = await selectActivePeople(ctx, companyId, null).select(['id', 'groupIds', 'modules']).execute();
  const outside = people.filter(({ groupIds }) => !isInAudience(targetGroupIds, groupIds));
  const losing = (enabled ? outside : people).filter(({ modules }) => modules.includes(moduleId));
  // Nobody loses a module that is off, but its approvers and editors can still lie outside the audience.
  const concerned = (before.enabled ? losing : outside).map(({ id }) => id);
  return { people: losing.length, figures: await figuresOf(ctx, companyId, moduleId, concerned) };
}

const getPerson = async (ctx: Context, companyId: string, userId: string) =>
  found(
    await selectPeople(ctx, companyId)
      .select(['modules', 'groupIds', 'status', 'isAdmin'])
      .where('id', '=', userId)
      .executeTakeFirst(),
  );

export async function impactOfLeaving(
  ctx: Context,
  companyId: string,
  userId: string,
): Promise<ResponseOf<typeof moduleRoutes.impactOfLeaving>> {
  const { modules } = await getPerson(ctx, companyId, userId);
  const items = await Promise.all(
    modules.map(async (id) => ({ id, figures: await figuresOf(ctx, companyId, id, [userId]) })),
  );
  return { items: items.filter(({ figures }) => figures.length > 0) };
}

export async function previewModules(
  ctx: Context,
  companyId: string,
  userId: string,
): Promise<ResponseOf<typeof moduleRoutes.preview>> {
  const person = await getPerson(ctx, companyId, userId);
  const items = (await listModuleSettings(ctx, companyId)).map(({ id, enabled, targetGroupIds }): ModuleAccess => {
    const isOn = person.modules.includes(id);
    if (person.status === 'deactivated') return { id, isOn, reason: 'deactivated', groupIds: [] };
    if (!enabled) return { id, isOn, reason: 'switched-off', groupIds: [] };
    if (!isOn) return { id, isOn, reason: 'not-in-group', groupIds: targetGroupIds };
    const groupIds = targetGroupIds.filter((groupId) => person.groupIds.includes(groupId));
    return { id, isOn, reason: groupIds.length > 0 ? 'in-group' : 'everyone', groupIds };
  });
  return { ...person, items };
}
