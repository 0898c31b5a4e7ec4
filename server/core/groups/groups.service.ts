import { sql } from 'kysely';
import type { Group, GroupChanges, GroupUse } from '@contract/core/groups';
import { refuse } from '@contract/core/refusals';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { violates } from '@server/platform/database/errors';
import { announceToCompany } from '../announce';
import { recordAction } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import type { Caller } from '../caller';
import type { Context } from '../context';
import { listModuleSettings } from '../modules/modules.queries';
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
  { name, memberIds, addMemberIds = [], removeMemberIds = [] }: GroupChanges,
): Promise<Group> {
  const { companyId } = admin;
  const scope = memberIds ? 'everyone' : [...addMemberIds, ...removeMemberIds];
  return changePeople(ctx, companyId, scope, async (ctx) => {
    const group = await getGroup(ctx, companyId, groupId);
    if (name)
      await ctx.db.updateTable('groups').set({ name }).where('id', '=', groupId).execute().catch(refuseTakenName(name));
    const members = new Set([...(memberIds ?? group.memberIds), ...addMemberIds]);
    for (const id of removeMemberIds) members.delete(id);
    await setMembers(ctx, companyId, groupId, [...members]);

    const after = await getGroup(ctx, companyId, groupId);
    const namesOnlyIn = async (one: Group, other: Group) => {
      const others = new Set(other.memberIds);
      const people = await lookUpPeople(
        ctx,
        companyId,
        one.memberIds.filter((id) => !others.has(id)),
      );
      return people.map(({ displayName }) => displayName);
    };
    const changes = changesBetween(
      { name: group.name, members: await namesOnlyIn(group, after) },
      { name: after.name, members: await namesOnlyIn(after, group) },
    );
    if (changes.length > 0) await recordAction(ctx, admin, 'group.changed', after.name, { changes });
    announceToCompany(ctx, companyId, 'groups');
    return after;
  });
}

export async function listGroupUses(ctx: Context, companyId: string, groupId: string): Promise<GroupUse[]> {
  const uses: GroupUse[] = [];
  for (const { id, targetGroupIds } of await listModuleSettings(ctx, companyId)) {
    const titles = await ctx.modules.find((module) => module.id === id)?.groupUses?.(ctx, companyId, groupId);
    uses.push({ module: id, isAudience: targetGroupIds.includes(groupId), titles: titles ?? [] });
  }
  return uses.filter(({ isAudience, titles }) => isAudience || titles.length > 0);
}

/** An empty audience means everyone, so a group that any audience names must stay. */
export function deleteGroup(ctx: Context, admin: Caller, groupId: string): Promise<void> {
  const { companyId } = admin;
  return changePeople(ctx, companyId, 'everyone', async (ctx) => {
    const { name } = await getGroup(ctx, companyId, groupId);
    // Waits for whoever is storing an audience with this group, so that their record is seen below.
    await ctx.db.selectFrom('groups').select('id').where('id', '=', groupId).forUpdate().execute();

    const uses = (await listGroupUses(ctx, companyId, groupId)).flatMap(({ module, isAudience, titles }) =>
      isAudience ? [`${module} (module)`, ...titles] : titles,
    );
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
