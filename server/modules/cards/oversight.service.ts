import { sql } from 'kysely';
import type { ImpactFigure } from '@contract/core/modules';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { CardTotal } from '@contract/modules/cards/routes';
import type { CardReport } from '@contract/modules/cards/schemas';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { getCompany } from '@server/core/companies/companies.queries';
import { transact, type Context } from '@server/core/context';
import { settleNotifications } from '@server/core/notifications/notify';
import { timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { selectCompanyLetters, selectReported } from './access';
import { faceColumns, listSigners, loadPeople } from './faces.queries';
import { setWallState } from './wall.service';

// What admins get to see: reported cards, and totals that name nobody.

export async function listReports(ctx: Context, admin: Caller, query: PageQuery): Promise<Page<CardReport>> {
  const reports = selectReported(ctx, admin)
    .select(faceColumns)
    .select(['cards.id', 'cards.letterId', 'cards.toId', 'cards.reportedAt', 'cards.reportReason as reason'])
    .$narrowType<{ reportedAt: string; reason: string }>();
  const page = await paginate(reports, { by: ['cards.reportedAt', 'cards.id'], direction: 'asc' }, query);
  const person = await loadPeople(
    ctx,
    admin.companyId,
    page.items.flatMap(({ fromId, toId }) => [fromId, toId]),
  );
  const signatures = await listSigners(
    ctx,
    page.items.map(({ letterId }) => letterId),
  );
  return mapPage(page, (report) => ({
    ...report,
    from: person(report.fromId),
    to: person(report.toId),
    signatures: signatures.filter(({ letterId }) => letterId === report.letterId),
  }));
}

export function closeReport(ctx: Context, admin: Caller, cardId: string, removeCard: boolean): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { letterId, toId } = found(
      await selectReported(ctx, admin)
        .select(['cards.letterId', 'cards.toId'])
        .where('cards.id', '=', cardId)
        .forUpdate('letters')
        .executeTakeFirst(),
    );
    await ctx.db
      .updateTable('cards')
      .set({ reportedAt: null, reportReason: null, ...(removeCard && { isRemoved: true }) })
      .where('id', '=', cardId)
      .execute();
    if (removeCard) await setWallState(ctx, admin.companyId, letterId, 'taken-down');
    await settleNotifications(ctx, admin.id, letterId);
    announceChange(ctx, [toId, admin.id], 'cards');
    // The history names nobody: the card's sender may be an admin too.
    await recordAction(ctx, admin, removeCard ? 'cards.card-removed' : 'cards.report-dismissed', '');
  });
}

const monthsShown = 12;

export async function readTotals(ctx: Context, companyId: string): Promise<{ months: string[]; totals: CardTotal[] }> {
  const { timeZone } = await getCompany(ctx, companyId);
  const { rows } = await sql<{ month: string }>`
    select to_char((${timestamp(ctx.clock)}::timestamptz at time zone ${timeZone}) - make_interval(months => back), 'YYYY-MM') as month
    from generate_series(0, ${sql.lit(monthsShown - 1)}) as back order by month`.execute(ctx.db);
  const months = rows.map(({ month }) => month);

  const starts = sql`array(select (month || '-01')::timestamp at time zone ${timeZone} from unnest(${months}::text[]) as month)`;
  const totals = await selectCompanyLetters(ctx, companyId)
    .select(['occasion', 'value', sql<number>`width_bucket(deliver_at, ${starts})`.as('bucket')])
    .select(ctx.db.fn.countAll<number>().as('count'))
    .where('status', '=', 'delivered')
    .where('deliverAt', '>=', sql<string>`(${starts})[1]`)
    .groupBy(['bucket', 'occasion', 'value'])
    .execute();
  return { months, totals: totals.map(({ bucket, ...total }) => ({ ...total, month: months[bucket - 1]! })) };
}

/** Counts by sender only: a figure by recipient could give a surprise away to an admin. */
export async function countScheduled(ctx: Context, companyId: string, userIds: string[]): Promise<ImpactFigure[]> {
  const { count } = await selectCompanyLetters(ctx, companyId)
    .select(ctx.db.fn.countAll<number>().as('count'))
    .where('status', '=', 'scheduled')
    .where(isAnyOf('fromId', userIds))
    .executeTakeFirstOrThrow();
  return [{ kind: 'scheduled-cards', count }];
}
