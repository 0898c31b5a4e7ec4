import { sql, type SqlBool } from 'kysely';
import type { ImpactFigure } from '@contract/core/modules';
import type { Context } from '@server/core/context';
import { selectPeople } from '@server/core/people/people.queries';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { countRows } from '@server/platform/database/count-rows';
import { isAddressee } from './audiences';
import { hasConfirmedFrom } from './reading.queries';

/** Binned items count too: restoring one must not find its audience emptied. */
export async function groupUses(ctx: Context, companyId: string, groupId: string): Promise<string[]> {
  const using = (table: 'documents' | 'documentFolders') =>
    ctx.db
      .selectFrom(table)
      .select(sql<string>`name || case when bin_id is null then '' else ' 🗑' end`.as('name'))
      .where('companyId', '=', companyId)
      .where('targetGroupIds', '@>', uuidArray([groupId]));
  const rows = await using('documentFolders').unionAll(using('documents')).limit(20).execute();
  return rows.map(({ name }) => name);
}

export async function impactOfLosing(ctx: Context, companyId: string, userIds: string[]): Promise<ImpactFigure[]> {
  const people = selectPeople(ctx, companyId).where(isAnyOf('users.id', userIds));
  const editors = people.where(sql<SqlBool>`users.id in (
    select unnest(editor_ids) from document_folders
    where company_id = ${companyId} and editor_ids <> '{}' and bin_id is null)`);

  const missing = people
    .select(sql`count(*)`.as('count'))
    .where(isAddressee({ folderId: sql`documents.folder_id`, targetGroupIds: sql`documents.target_group_ids` }))
    .where(sql<SqlBool>`not ${hasConfirmedFrom(sql`documents.id`, sql`documents.confirm_from_version`)}`);
  const open = await ctx.db
    .selectFrom('documents')
    .select(sql<number>`coalesce(sum(${missing}), 0)`.as('count'))
    .where('companyId', '=', companyId)
    .where('requiresReading', '=', true)
    .where('binId', 'is', null)
    .executeTakeFirstOrThrow();

  return [
    { kind: 'open-confirmations', count: open.count },
    { kind: 'folder-editors', count: await countRows(editors) },
  ];
}
