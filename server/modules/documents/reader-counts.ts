/**
 * A report adds up cohorts instead of people. The counts depend only on people and confirmations, which each change
 * in one place. Audiences and the version that counts are applied when a report is read.
 */
import { isDeepStrictEqual } from 'node:util';
import { sql, type Expression, type SqlBool } from 'kysely';
import { groupsInReport, type ReadingReport } from '@contract/modules/documents/reading';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import type { PersonChange } from '@server/core/part';
import { selectPeople } from '@server/core/people/people.queries';
import type { DocumentRow } from './tables';

type Counted = Pick<Caller, 'id' | 'groupIds' | 'modules'>;

const cohortOf = ({ groupIds, modules }: Counted) => ({
  groups: groupIds.toSorted(),
  modules: modules.filter((id) => id === 'documents'),
});

/** Adds or removes people with their confirmations. Rows are locked in order, which rules out a deadlock. */
export async function countReaders(
  ctx: Context,
  companyId: string,
  steps: [Counted, 1 | -1][],
  onlyDocumentId?: string,
) {
  const people = JSON.stringify(steps.map(([person, step]) => ({ id: person.id, step, ...cohortOf(person) })));
  await sql`
    insert into document_reader_counts as counts (company_id, document_id, version, cohort, group_ids, modules, count)
    select ${companyId}::uuid, document_id, version, md5(groups::text || modules::text)::uuid, groups, modules, sum(step)
    from jsonb_to_recordset(${people}::text::jsonb) person (id uuid, step integer, groups uuid[], modules text[]),
      lateral (
        select document_id, max(version) as version from document_confirmations where user_id = person.id group by 1
        union all select null, null) latest
    where ${onlyDocumentId ? sql`document_id = ${onlyDocumentId}` : sql`true`}
    group by document_id, version, groups, modules order by 2, 3, 4
    on conflict (company_id, document_id, version, cohort)
    do update set count = counts.count + excluded.count`.execute(ctx.db);
}

export async function moveReaders(ctx: Context, companyId: string, changes: PersonChange[]): Promise<void> {
  const steps = changes.flatMap(({ before, after }): [Counted, 1 | -1][] => {
    if (!before) return [[after, 1]];
    return isDeepStrictEqual(cohortOf(before), cohortOf(after))
      ? []
      : [
          [before, -1],
          [after, 1],
        ];
  });
  if (steps.length === 0) return;
  await countReaders(ctx, companyId, steps);
  await sql`delete from document_reader_counts where company_id = ${companyId} and count = 0`.execute(ctx.db);
}

/** Wraps the storing of a confirmation, in its transaction. The lock keeps the person in their cohort meanwhile. */
export async function recountReader(
  ctx: Context,
  { id, companyId }: Caller,
  documentId: string,
  store: () => Promise<unknown>,
): Promise<void> {
  const person = await selectPeople(ctx, companyId)
    .select(['id', 'groupIds', 'modules'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await countReaders(ctx, companyId, [[person, -1]], documentId);
  await store();
  await countReaders(ctx, companyId, [[person, 1]], documentId);
}

/** Everyone who is asked, and whoever else has confirmed. `isAsked` is a condition on `users`. */
export async function tallyReaders(
  ctx: Context,
  { id, companyId }: DocumentRow,
  fromVersion: number,
  isAsked: Expression<SqlBool>,
  allGroups: boolean,
) {
  const sums = sql`coalesce(sum(total), 0) as total, coalesce(sum(confirmed), 0) as confirmed`;
  const { rows } = await sql<Pick<ReadingReport, 'total' | 'confirmed' | 'groups'>>`
    with cohorts (group_ids, total, confirmed) as (
      select group_ids, count, 0 from document_reader_counts users
      where company_id = ${companyId} and document_id is null and ${isAsked}
      union all
      select group_ids, case when ${isAsked} then 0 else count end, count from document_reader_counts users
      where company_id = ${companyId} and document_id = ${id} and version >= ${fromVersion} and count > 0)
    select ${sums}, (
      select coalesce(json_agg(named order by name), '[]') from (
        select id, name, total, confirmed
        from (select id, ${sums} from cohorts, unnest(group_ids) id group by id) counted join groups using (id)
        where company_id = ${companyId}
        order by confirmed::real / nullif(total, 0), id limit ${allGroups ? null : groupsInReport}) named
    ) as groups
    from cohorts`.execute(ctx.db);
  return rows[0]!;
}
