import type { Updateable } from 'kysely';
import { refuseCard } from '@contract/modules/cards/refusals';
import { cardNotices, type AppreciationCard } from '@contract/modules/cards/schemas';
import { announceChange } from '@server/core/announce';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { notify, settleNotifications } from '@server/core/notifications/notify';
import { adminIds } from '@server/core/people/people.queries';
import { timestamp } from '@server/platform/clock';
import type { Tables } from '@server/platform/database/tables';
import { getReceivedCard, selectOwnCopy } from './cards.queries';
import { authorIds } from './faces.queries';
import { refreshWall, requireWall } from './wall.service';

// What a recipient does with a card.

/** Locks the letter, as everything does that touches it, and only then reads the copy. */
async function lockCopy(ctx: Context, caller: Caller, id: string) {
  const copy = selectOwnCopy(ctx, caller, id).selectAll('cards').select('letters.wall');
  await copy.forUpdate('letters').execute();
  return found(await copy.executeTakeFirst());
}
type Copy = Awaited<ReturnType<typeof lockCopy>>;

async function updateCopy(ctx: Context, copy: Copy, changes: Updateable<Tables['cards']>): Promise<void> {
  await ctx.db.updateTable('cards').set(changes).where('id', '=', copy.id).execute();
  if (changes.agreedAt !== undefined && changes.agreedAt !== copy.agreedAt)
    await refreshWall(ctx, copy.companyId, copy.letterId);
  announceChange(ctx, [copy.toId], 'cards');
}

async function markOpened(ctx: Context, copy: Copy): Promise<void> {
  if (copy.readAt) return;
  await updateCopy(ctx, copy, { readAt: timestamp(ctx.clock) });
  await ctx.db
    .updateTable('cardLetters')
    .set((eb) => ({ openedCount: eb('openedCount', '+', 1) }))
    .where('id', '=', copy.letterId)
    .execute();
  await settleNotifications(ctx, copy.toId, copy.letterId);
  announceChange(ctx, await authorIds(ctx, copy.letterId), 'cards');
}

function changeCopy(
  ctx: Context,
  caller: Caller,
  id: string,
  change: (ctx: Context, copy: Copy) => Promise<void>,
): Promise<AppreciationCard> {
  return transact(ctx, async (ctx) => {
    await change(ctx, await lockCopy(ctx, caller, id));
    return getReceivedCard(ctx, caller, id);
  });
}

export const openCard = (ctx: Context, caller: Caller, id: string): Promise<void> =>
  transact(ctx, async (ctx) => markOpened(ctx, await lockCopy(ctx, caller, id)));

/** A line may follow the one-tap thanks; only the first thanks raises a notification. */
export const thankForCard = (ctx: Context, caller: Caller, id: string, text: string): Promise<AppreciationCard> =>
  changeCopy(ctx, caller, id, async (ctx, copy) => {
    await markOpened(ctx, copy);
    await updateCopy(ctx, copy, { thanks: text || (copy.thanks ?? '') });
    const authors = await authorIds(ctx, copy.letterId);
    announceChange(ctx, authors, 'cards');
    if (copy.thanks === null)
      await notify(ctx, caller.companyId, authors, {
        module: 'cards',
        kind: cardNotices.thanked,
        params: { name: caller.displayName },
        recordId: copy.letterId,
      });
  });

export const consentToWall = (ctx: Context, caller: Caller, id: string, agreed: boolean): Promise<AppreciationCard> =>
  changeCopy(ctx, caller, id, async (ctx, copy) => {
    if (agreed) {
      await requireWall(ctx, caller.companyId);
      if (copy.wall !== 'offered') throw refuseCard(copy.wall === 'private' ? 'card-not-offered' : 'card-taken-down');
    }
    await updateCopy(ctx, copy, { agreedAt: agreed ? (copy.agreedAt ?? timestamp(ctx.clock)) : null });
  });

export const reportCard = (ctx: Context, caller: Caller, id: string, reason: string): Promise<AppreciationCard> =>
  changeCopy(ctx, caller, id, async (ctx, copy) => {
    const authors = await authorIds(ctx, copy.letterId);
    const reviewerIds = (await adminIds(ctx, caller.companyId)).filter((adminId) => !authors.includes(adminId));
    if (reviewerIds.length === 0) throw refuseCard('card-nobody-to-review');
    const reportedAt = copy.reportedAt ?? timestamp(ctx.clock);
    await updateCopy(ctx, copy, { reportedAt, reportReason: reason, agreedAt: null });

    announceChange(ctx, reviewerIds, 'cards');
    if (!copy.reportedAt)
      await notify(ctx, caller.companyId, reviewerIds, {
        module: 'cards',
        kind: cardNotices.reported,
        params: {},
        recordId: copy.letterId,
      });
  });

/** An open report stays with the admins. */
export const removeCard = (ctx: Context, caller: Caller, id: string): Promise<void> =>
  transact(ctx, async (ctx) => {
    const copy = await lockCopy(ctx, caller, id);
    await updateCopy(ctx, copy, { isRemoved: true, agreedAt: null });
    await settleNotifications(ctx, caller.id, copy.letterId);
  });
