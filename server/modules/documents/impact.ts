import { sql, type SqlBool } from 'kysely';
import type { ImpactFigure } from '@contract/core/modules';
import type { Context } from '@server/core/context';
import { selectPeople } from '@server/core/people/people.queries';
import { isAnyOf, uuidArray } from '@server/platform/database/conditions';
import { readersOf } from './reading.queries';

const count = sql<number>`count(*)`.as('count');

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
  const editors = await selectPeople(ctx, companyId)
    .select(count)
    .where(isAnyOf('users.id', userIds))
    .where(
      sql<SqlBool>`users.id in (select unnest(editor_ids) from document_folders where company_id = ${companyId} and bin_id is null)`,
    )
    .executeTakeFirstOrThrow();

  const required = await ctx.db
    .selectFrom('documents')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('requiresReading', '=', true)
    .where('binId', 'is', null)
    .execute();
  let openConfirmations = 0;
  for (const document of required) {
    const { missing } = await readersOf(ctx, document);
    openConfirmations += (await missing.select(count).where(isAnyOf('users.id', userIds)).executeTakeFirstOrThrow())
      .count;
  }

  return [
    { kind: 'open-confirmations', count: openConfirmations },
    { kind: 'folder-editors', count: editors.count },
  ].filter((figure) => figure.count > 0);
}
