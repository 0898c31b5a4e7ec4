import { sql } from 'kysely';
import type { Group } from '@contract/core/groups';
import { refuse } from '@contract/core/refusals';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { violates } from '@server/platform/database/errors';
import { announceToCompany } from '../announce';
import { recordAction } from '../audit/audit';
import type { Caller } from '../caller';
import type { Context } from '../context';
import { changePeople } from '../people/change-people';
import { lookUpPeople } from '../people/people.queries';
import { getGroup } from './groups.queries';

const usesNamed = 5;

const refuseTakenName = (name: string) => (error: unknown) => {
  throw violates(error, 'groups_name_unique') ? refuse('group-name-taken', { name }).onField('name') : error;
};

const updateUsers = (ctx: Context, companyId: string) => ctx.db.updateTable('users').where('companyId', '=', companyId);

const removeMembers = (ctx: Context, companyId: string, groupId: string) =>
  updateUsers(ctx, companyId)
    .set({ groupIds: sql`array_remove(group_ids, ${groupId}::uuid)` })
    .where('groupIds', '@>', uuidArray([groupId]));

/** Leavers are not listed as members, so they keep their groups for the day they return. */
async function setMembers(ctx: Context, companyId: string, groupId: string, memberIds: string[]): Promise<void> {
  if ((await lookUpPeople(ctx, companyId, memberIds)).length < memberIds.length) throw refuse('not-found');
  await removeMembers(ctx, companyId, groupId)
    .where('status', '=', 'active')
    .where((eb) => eb.not(isAnyOf('id', memberIds)))
    .execute();
  await updateUsers(ctx, companyId)
    .set({ groupIds: sql`array_append(group_ids, ${groupId}::uuid)` })
    .where(isAnyOf('id', memberIds))
    .where((eb) => eb.not(eb('groupIds', '@>', uuidArray([groupId]))))
    .execute();
}

export function createGroup(
  ctx: Context,
  admin: Caller,
  { name, memberIds }: Pick<Group, 'name' | 'memberIds'>,
): Promise<Group> {
  const { companyId } = admin;
  return changePeople(ctx, companyId, memberIds, async (ctx) => {
    const { id } = await ctx.db
      .insertInto('groups')
      .values({ companyId, name })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(refuseTakenName(name));
    await setMembers(ctx, companyId, id, memberIds);
    await recordAction(ctx, admin, 'group.created', name);
    announceToCompany(ctx, companyId, 'groups');
    return getGroup(ctx, companyId, id);
  });
}

export function updateGroup(
  ctx: Context,
  admin: Caller,
  groupId: string,
  { name, memberIds }: Partial<Pick<Group, 'name' | 'memberIds'>>,
): Promise<Group> {
  const { companyId } = admin;
  return changePeople(ctx, companyId, 'everyone', async (ctx) => {
    const group = await getGroup(ctx, companyId, groupId);
    if (name)
      await ctx.db.updateTable('groups').set({ name }).where('id', '=', groupId).execute().catch(refuseTakenName(name));
    if (memberIds) await setMembers(ctx, companyId, groupId, memberIds);
    await recordAction(ctx, admin, 'group.changed', name ?? group.name);
    announceToCompany(ctx, companyId, 'groups');
    return getGroup(ctx, companyId, groupId);
  });
}

/** An empty audience means everyone, so a group that any audience names must stay. */
export function deleteGroup(ctx: Context, admin: Caller, groupId: string): Promise<void> {
  const { companyId } = admin;
  return changePeople(ctx, companyId, 'everyone', async (ctx) => {
    const { name } = await getGroup(ctx, companyId, groupId);
    // Waits for whoever is storing an audience with this group, so that their record is seen below.
    await ctx.db.selectFrom('groups').select('id').where('id', '=', groupId).forUpdate().execute();

    const uses: string[] = [];
    for (const part of ctx.parts) uses.push(...((await part.groupUses?.(ctx, companyId, groupId)) ?? []));
    if (uses.length > 0)
      throw refuse('group-in-use', {
        uses: uses.slice(0, usesNamed).join(', ') + (uses.length > usesNamed ? ', …' : ''),
      });

    await removeMembers(ctx, companyId, groupId).execute();
    await ctx.db.deleteFrom('groups').where('id', '=', groupId).execute();
    await recordAction(ctx, admin, 'group.deleted', name);
    announceToCompany(ctx, companyId, 'groups');
  });
}
