import { isDeepStrictEqual } from 'node:util';
import { refuse } from '@contract/core/refusals';
import type { Booking, BookingDraft, Reply } from '@contract/modules/planner/schemas';
import { foldText } from '@contract/rules/matcher';
import { announceChange } from '@server/core/announce';
import type { Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { notify, settleNotifications, withdrawNotifications } from '@server/core/notifications/notify';
import type { PersonChange } from '@server/core/part';
import { requireReachable } from '@server/core/people/people.queries';
import { timestamp } from '@server/platform/clock';
import { isAnyOf } from '@server/platform/database/conditions';
import { asSeenBy, companyBookings, getBooking, lockBooking } from './bookings.queries';
import { holdResources } from './resources.queries';

const columnsOf = ({ title, start, end }: BookingDraft) => ({ title, start, end, searchText: foldText(title) });
const inviteeIdsOf = ({ invitees }: Booking) => invitees.map(({ userId }) => userId);

function tell(
  ctx: Context,
  from: Caller,
  userIds: string[],
  kind: string,
  { id, title }: { id?: string; title: string },
) {
  announceChange(ctx, [from.id, ...userIds], 'planner');
  return notify(ctx, from.companyId, userIds, {
    module: 'planner',
    kind,
    params: { name: from.displayName, title },
    recordId: id,
  });
}

/** Without a record, since these people can no longer see one. */
const tellCancelled = (ctx: Context, from: Caller, userIds: string[], { title, end }: Booking) =>
  end > timestamp(ctx.clock)
    ? tell(ctx, from, userIds, 'cancelled', { title })
    : announceChange(ctx, [from.id, ...userIds], 'planner');

async function invite(ctx: Context, organizer: Caller, bookingId: string, title: string, ids: string[]): Promise<void> {
  const { companyId } = organizer;
  const userIds = ids.filter((id) => id !== organizer.id);
  await requireReachable(ctx, companyId, 'planner', userIds);
  if (userIds.length > 0)
    await ctx.db
      .insertInto('bookingInvitees')
      .values(userIds.map((userId) => ({ companyId, bookingId, userId })))
      .execute();
  await tell(ctx, organizer, userIds, 'invited', { id: bookingId, title });
}

export function createBooking(
  ctx: Context,
  caller: Caller,
  { clientId, ...draft }: BookingDraft & { clientId?: string },
): Promise<Booking> {
  const { companyId } = caller;
  return transact(ctx, async (ctx) => {
    const created = await ctx.db
      .insertInto('bookings')
      .values({ ...columnsOf(draft), companyId, organizerId: caller.id, clientId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) {
      const earlier = companyBookings(ctx, companyId)
        .where('organizerId', '=', caller.id)
        .where('clientId', '=', clientId!);
      return asSeenBy(caller, earlier).executeTakeFirstOrThrow();
    }
    await holdResources(ctx, companyId, created.id, draft);
    await invite(ctx, caller, created.id, draft.title, draft.inviteeIds);
    return getBooking(ctx, caller, created.id);
  });
}

async function lockOwnBooking(ctx: Context, caller: Caller, bookingId: string): Promise<Booking> {
  const booking = await lockBooking(ctx, caller, bookingId);
  if (!booking.canChange) throw refuse('not-allowed');
  return booking;
}

export function updateBooking(ctx: Context, caller: Caller, bookingId: string, draft: BookingDraft): Promise<Booking> {
  return transact(ctx, async (ctx) => {
    const before = await lockOwnBooking(ctx, caller, bookingId);
    await holdResources(ctx, caller.companyId, bookingId, draft);
    await ctx.db.updateTable('bookings').set(columnsOf(draft)).where('id', '=', bookingId).execute();

    const keptIds = inviteeIdsOf(before).filter((id) => draft.inviteeIds.includes(id));
    const droppedIds = inviteeIdsOf(before).filter((id) => !keptIds.includes(id));
    await ctx.db
      .deleteFrom('bookingInvitees')
      .where('bookingId', '=', bookingId)
      .where(isAnyOf('userId', droppedIds))
      .execute();
    await tellCancelled(ctx, caller, droppedIds, before);

    const hasMoved = draft.start !== before.start || draft.end !== before.end;
    if (hasMoved)
      await ctx.db
        .updateTable('bookingInvitees')
        .set({ response: 'pending' })
        .where('bookingId', '=', bookingId)
        .execute();
    if (hasMoved || !isDeepStrictEqual(new Set(draft.resourceIds), new Set(before.resourceIds)))
      await tell(ctx, caller, keptIds, 'changed', { id: bookingId, title: draft.title });
    else announceChange(ctx, keptIds, 'planner');

    await invite(
      ctx,
      caller,
      bookingId,
      draft.title,
      draft.inviteeIds.filter((id) => !keptIds.includes(id)),
    );
    return getBooking(ctx, caller, bookingId);
  });
}

export function cancelBooking(ctx: Context, caller: Caller, bookingId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const booking = await lockOwnBooking(ctx, caller, bookingId);
    await ctx.db.deleteFrom('bookings').where('id', '=', bookingId).execute();
    await withdrawNotifications(ctx, [bookingId]);
    await tellCancelled(ctx, caller, inviteeIdsOf(booking), booking);
  });
}

export function reply(ctx: Context, caller: Caller, bookingId: string, response: Reply): Promise<void> {
  return transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, caller, bookingId);
    if (booking.response === null) throw refuse('not-allowed');
    if (booking.response === response) return;
    await ctx.db
      .updateTable('bookingInvitees')
      .set({ response })
      .where('bookingId', '=', bookingId)
      .where('userId', '=', caller.id)
      .execute();
    await settleNotifications(ctx, caller.id, bookingId);
    await tell(ctx, caller, [booking.organizerId], response, booking);
  });
}

/** A leaver's future bookings are cancelled and running ones end now, since nobody else could free their resources. */
export async function releaseLeavers(ctx: Context, companyId: string, changes: PersonChange[]): Promise<void> {
  const now = timestamp(ctx.clock);
  const unfinished = companyBookings(ctx, companyId).where('end', '>', now);
  for (const { before, after: leaver } of changes) {
    if (before?.status !== 'active' || leaver.status === 'active') continue;
    for (const booking of await asSeenBy(leaver, unfinished.where('organizerId', '=', leaver.id)).execute()) {
      if (booking.start >= now) await cancelBooking(ctx, leaver, booking.id);
      else {
        await ctx.db.updateTable('bookings').set({ end: now }).where('id', '=', booking.id).execute();
        await ctx.db.updateTable('bookingResources').set({ end: now }).where('bookingId', '=', booking.id).execute();
        announceChange(ctx, inviteeIdsOf(booking), 'planner');
      }
    }
    await ctx.db
      .deleteFrom('bookingInvitees')
      .where('userId', '=', leaver.id)
      .where('bookingId', 'in', unfinished.select('id'))
      .execute();
  }
}
