import { sql, type SqlBool } from 'kysely';
import type { Page } from '@contract/kit/fields';
import type { PeriodQuery } from '@contract/modules/planner/routes';
import type { Booking } from '@contract/modules/planner/schemas';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { timestamp } from '@server/platform/clock';
import { paginate } from '@server/platform/database/paginate';

export const companyBookings = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('bookings').where('bookings.companyId', '=', companyId);
type Bookings = ReturnType<typeof companyBookings>;

/** The one access rule: the organiser and the invitees. Being an admin opens nothing. */
export const visibleBookings = (ctx: Context, caller: Caller): Bookings =>
  companyBookings(ctx, caller.companyId).where(
    sql<SqlBool>`bookings.id = any(array(
      select own.id from bookings own where own.organizer_id = ${caller.id}
      union all select booking_id from booking_invitees where user_id = ${caller.id}))`,
  );

export const openInvitations = (ctx: Context, caller: Caller): Bookings =>
  companyBookings(ctx, caller.companyId)
    .where('end', '>', timestamp(ctx.clock))
    .where(
      sql<SqlBool>`id in (select booking_id from booking_invitees where user_id = ${caller.id} and response = 'pending')`,
    );

export const asSeenBy = (caller: Caller, bookings: Bookings) =>
  bookings.select(['id', 'organizerId', 'title', 'start', 'end']).select([
    sql<string[]>`array(select resource_id from booking_resources where booking_id = bookings.id order by 1)`.as(
      'resourceIds',
    ),
    sql<Booking['resources']>`(
      select coalesce(jsonb_agg(jsonb_build_object('id', r.id, 'companyId', r.company_id, 'name', name, 'type', type) order by name), '[]')
      from booking_resources join resources r on r.id = resource_id where booking_id = bookings.id)`.as('resources'),
    sql<Booking['invitees']>`(
      select coalesce(jsonb_agg(jsonb_build_object('userId', user_id, 'response', response) order by display_name, user_id), '[]')
      from booking_invitees join users on users.id = user_id where booking_id = bookings.id)`.as('invitees'),
    sql<
      Booking['response']
    >`(select response from booking_invitees where booking_id = bookings.id and user_id = ${caller.id})`.as('response'),
    sql<boolean>`organizer_id = ${caller.id}`.as('canChange'),
  ]);

export function listBookings(
  caller: Caller,
  bookings: Bookings,
  { start, end, ...page }: PeriodQuery,
): Promise<Page<Booking>> {
  const overlapping = bookings.where('end', '>', start ?? '-infinity').where('start', '<', end ?? 'infinity');
  return paginate(asSeenBy(caller, overlapping), { by: ['start', 'id'], direction: 'asc' }, page);
}

export async function getBooking(ctx: Context, caller: Caller, bookingId: string): Promise<Booking> {
  return found(await asSeenBy(caller, visibleBookings(ctx, caller)).where('id', '=', bookingId).executeTakeFirst());
}

/** Changes, replies and cancellations of one booking take turns. */
export async function lockBooking(ctx: Context, caller: Caller, bookingId: string): Promise<Booking> {
  await visibleBookings(ctx, caller).select('id').where('id', '=', bookingId).forUpdate().execute();
  return getBooking(ctx, caller, bookingId);
}
