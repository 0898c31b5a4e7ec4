import { refusePlanner } from '@contract/modules/planner/refusals';
import type { Resource, ResourceDraft } from '@contract/modules/planner/schemas';
import { foldText } from '@contract/rules/matcher';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { notify } from '@server/core/notifications/notify';
import { audienceIds } from '@server/core/people/people.queries';
import { timestamp } from '@server/platform/clock';
import { violates } from '@server/platform/database/errors';

const changeResource = (ctx: Context, admin: Caller, resourceId: string) =>
  ctx.db
    .updateTable('resources')
    .where('companyId', '=', admin.companyId)
    .where('id', '=', resourceId)
    .where('isRemoved', '=', false)
    .returningAll();

async function publishChange(ctx: Context, admin: Caller, action: string, name: string): Promise<void> {
  await recordAction(ctx, admin, action, name);
  announceChange(ctx, await audienceIds(ctx, admin.companyId, 'planner', []), 'planner');
}

/** Without a `resourceId` it creates one. */
export function saveResource(
  ctx: Context,
  admin: Caller,
  draft: ResourceDraft,
  resourceId?: string,
): Promise<Resource> {
  const columns = { ...draft, companyId: admin.companyId, searchText: foldText(draft.name) };
  return transact(ctx, async (ctx) => {
    const write = resourceId
      ? changeResource(ctx, admin, resourceId).set(columns)
      : ctx.db.insertInto('resources').values(columns).returningAll();
    const resource = await write.executeTakeFirst().catch((error: unknown) => {
      throw violates(error, 'resources_name_unique') ? refusePlanner('resource-name-taken').onField('name') : error;
    });
    await publishChange(ctx, admin, resourceId ? 'resource.changed' : 'resource.created', draft.name);
    return found(resource);
  });
}

export function removeResource(ctx: Context, admin: Caller, resourceId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { name } = found(await changeResource(ctx, admin, resourceId).set({ isRemoved: true }).executeTakeFirst());
    const affected = await ctx.db
      .deleteFrom('bookingResources')
      .using('bookings')
      .whereRef('bookings.id', '=', 'bookingId')
      .where('resourceId', '=', resourceId)
      .where('bookings.end', '>', timestamp(ctx.clock))
      .returning(['bookingId', 'organizerId', 'title'])
      .execute();
    for (const { bookingId, organizerId, title } of affected)
      await notify(ctx, admin.companyId, [organizerId], {
        module: 'planner',
        kind: 'resource-removed',
        params: { name, title },
        recordId: bookingId,
      });
    await publishChange(ctx, admin, 'resource.deleted', name);
  });
}
