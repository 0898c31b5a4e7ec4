import { sql, type Generated } from 'kysely';
import type { Group, GroupSummary } from '@contract/core/groups';
import { refuse } from '@contract/core/refusals';
import type { Page, PageQuery } from '@contract/kit/fields';
import { isAnyOf } from '@server/platform/database/conditions';
import { paginate } from '@server/platform/database/paginate';
import { found } from '../caller';
import type { Context } from '../context';

declare module '@server/platform/database/tables' {
  interface Tables {
    groups: { id: Generated<string>; companyId: string; name: string; memberCount: Generated<number> };
  }
}

const selectGroups = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('groups').where('groups.companyId', '=', companyId);

export function listGroups(ctx: Context, companyId: string, page: PageQuery): Promise<Page<GroupSummary>> {
  const groups = selectGroups(ctx, companyId).select(['id', 'name', 'memberCount']);
  return paginate(groups, { by: ['groups.name', 'groups.id'], direction: 'asc' }, page);
}

export async function getGroup(ctx: Context, companyId: string, groupId: string): Promise<Group> {
  const memberIds = sql<string[]>`array(
    select users.id from users where users.group_ids @> array[groups.id] and users.status = 'active'
    order by users.display_name)`;
  return found(
    await selectGroups(ctx, companyId)
      .selectAll()
      .select(memberIds.as('memberIds'))
      .where('id', '=', groupId)
      .executeTakeFirst(),
  );
}

/** Call it in the transaction that stores an audience: it also keeps these groups from being deleted meanwhile. */
export async function requireGroups(ctx: Context, companyId: string, groupIds: readonly string[]): Promise<void> {
  const ids = [...new Set(groupIds)];
  if (ids.length === 0) return;
  const groups = await selectGroups(ctx, companyId).select('id').where(isAnyOf('id', ids)).forKeyShare().execute();
  if (groups.length < ids.length) throw refuse('not-found');
}
