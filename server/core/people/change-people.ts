import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { refuse } from '@contract/core/refusals';
import { isAnyOf } from '@server/platform/database/conditions';
import { announceAccess } from '../announce';
import { callerColumns } from '../caller';
import { lockCompany } from '../companies/companies.queries';
import { transact, type Context } from '../context';
import type { PersonChange, PersonState } from '../part';
import { moveHeadCounts } from './head-counts';
import { adminIds, selectPeople } from './people.queries';

type Scope = readonly string[] | 'everyone';

const inScope = (scope: Scope) => (scope === 'everyone' ? sql<boolean>`true` : isAnyOf('users.id', scope));

const stateFields = [...callerColumns, 'users.status'].flatMap((column) => [
  sql.lit(column.replace('users.', '')),
  sql.ref(column),
]);

/** As one value, which for a whole company costs far less than a row for each person. */
async function readStates(ctx: Context, companyId: string, scope: Scope): Promise<PersonState[]> {
  const { states } = await selectPeople(ctx, companyId)
    .select(sql<PersonState[]>`coalesce(json_agg(json_build_object(${sql.join(stateFields)})), '[]')`.as('states'))
    .where(inScope(scope))
    .executeTakeFirstOrThrow();
  return states;
}

/** The one place that decides which modules a person has. */
async function deriveModules(ctx: Context, companyId: string, scope: Scope): Promise<void> {
  const granted = sql`array(
    select m.module_id from company_modules m
    where m.company_id = users.company_id and m.enabled and users.status = 'active'
      and (m.target_group_ids = '{}' or m.target_group_ids && users.group_ids)
    order by m.position)`;
  await sql`update users set modules = ${granted} where company_id = ${companyId} and ${inScope(scope)} and modules <> ${granted}`.execute(
    ctx.db,
  );
}

/**
 * Wraps every write to people's status, name, groups or rights, or to a company's modules. It derives their
 * modules anew, lets every part react in the same transaction, and then tells their open devices.
 */
export function changePeople<Result>(
  ctx: Context,
  companyId: string,
  scope: Scope,
  write: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (ctx) => {
    await lockCompany(ctx, companyId);
    const before = new Map((await readStates(ctx, companyId, scope)).map((state) => [state.id, state]));
    const result = await write(ctx);
    await deriveModules(ctx, companyId, scope);

    if ((await adminIds(ctx, companyId)).length === 0) throw refuse('last-admin');

    const changes: PersonChange[] = (await readStates(ctx, companyId, scope))
      .map((after) => ({ before: before.get(after.id) ?? null, after }))
      .filter((change) => !isDeepStrictEqual(change.before, change.after));
    if (changes.length > 0) {
      await moveHeadCounts(ctx, companyId, changes);
      announceAccess(ctx, { callers: changes.filter((change) => change.before).map((change) => change.after) });
      for (const part of ctx.parts) await part.onPeopleChanged?.(ctx, companyId, changes);
    }
    return result;
  });
}
