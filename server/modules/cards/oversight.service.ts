import type { ImpactFigure } from '@contract/core/modules';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { CardReport } from '@contract/modules/cards/schemas';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { settleNotifications } from '@server/core/notifications/notify';
import { isAnyOf } from '@server/platform/database/conditions';
import { countRows } from '@server/platform/database/count-rows';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { selectCompanyLetters, selectReported } from './access';
import { faceColumns, listSigners, loadPeople } from './faces.queries';
import { setWallState } from './wall.service';

// What admins get to see: reported cards, and how many are scheduled.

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

/** Counts by sender only: a figure by recipient could give a surprise away to an admin. */
export async function countScheduled(ctx: Context, companyId: string, userIds: string[]): Promise<ImpactFigure[]> {
  const scheduled = selectCompanyLetters(ctx, companyId)
    .where('status', '=', 'scheduled')
    .where(isAnyOf('fromId', userIds));
  return [{ kind: 'scheduled-cards', count: await countRows(scheduled) }];
}
