import { sql } from 'kysely';
import type { Context } from '../context';
import type { PersonChange, PersonState } from '../part';

/** By how much each count moves, as a table `step` of `key` and `value`. */
function stepsOf(changes: PersonChange[], countedIn: (person: PersonState) => string[]) {
  const steps = new Map<string, number>();
  const count = (person: PersonState | null, step: number) => {
    if (person?.status !== 'active') return;
    for (const key of new Set(countedIn(person))) steps.set(key, (steps.get(key) ?? 0) + step);
  };
  for (const { before, after } of changes) {
    count(before, -1);
    count(after, 1);
  }
  const moved = [...steps].filter(([, step]) => step !== 0);
  return moved.length > 0 && sql`jsonb_each(${JSON.stringify(Object.fromEntries(moved))}::text::jsonb) step`;
}

/** Keeps the number of active people of each group and module. It runs under the company's lock, in `changePeople`. */
export async function moveHeadCounts(ctx: Context, companyId: string, changes: PersonChange[]): Promise<void> {
  const groupSteps = stepsOf(changes, ({ groupIds }) => groupIds);
  if (groupSteps)
    await sql`
      update groups set member_count = member_count + step.value::integer from ${groupSteps}
      where company_id = ${companyId} and id = step.key::uuid`.execute(ctx.db);
  const moduleSteps = stepsOf(changes, ({ modules }) => modules);
  if (moduleSteps)
    await sql`
      update company_modules set people_count = people_count + step.value::integer from ${moduleSteps}
      where company_id = ${companyId} and module_id = step.key`.execute(ctx.db);
}
