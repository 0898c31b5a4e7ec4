import { sql } from 'kysely';
import type { CardTotal } from '@contract/modules/cards/routes';
import type { Context } from '@server/core/context';
import { timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';

const monthsShown = 12;

/** Call it in the transaction that delivers these letters. A delivery is never undone, so totals only grow. */
export async function addToTotals(ctx: Context, letterIds: string[]): Promise<void> {
  await sql`
    insert into card_totals (company_id, month, occasion, value, count)
    select company_id, to_char(deliver_at at time zone time_zone, 'YYYY-MM'), occasion, value, count(*)
    from card_letters letters join companies on companies.id = company_id
    where ${isAnyOf('letters.id', letterIds)} group by 1, 2, 3, 4
    on conflict (company_id, month, occasion, value)
    do update set count = card_totals.count + excluded.count`.execute(ctx.db);
}

/** They name nobody. */
export async function readTotals(ctx: Context, companyId: string): Promise<{ months: string[]; totals: CardTotal[] }> {
  const today = sql`(${timestamp(ctx.clock)}::timestamptz at time zone time_zone)`;
  const { rows } = await sql<{ month: string }>`
    select to_char(${today} - make_interval(months => back), 'YYYY-MM') as month
    from companies, generate_series(0, ${sql.lit(monthsShown - 1)}) as back
    where id = ${companyId} order by month`.execute(ctx.db);
  const months = rows.map(({ month }) => month);
  const totals = await ctx.db
    .selectFrom('cardTotals')
    .select(['month', 'occasion', 'value', 'count'])
    .where('companyId', '=', companyId)
    .where('month', 'in', months)
    .execute();
  return { months, totals };
}
