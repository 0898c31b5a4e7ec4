import { sql, type SqlBool } from 'kysely';
import { refuse } from '@contract/core/refusals';
import type { Page } from '@contract/kit/fields';
import { parseInput } from '@contract/kit/validation';
import { refusePlanner } from '@contract/modules/planner/refusals';
import type { PeriodQuery } from '@contract/modules/planner/routes';
import {
  daysOf,
  periodSchema,
  type Availability,
  type BookingDraft,
  type Period,
} from '@contract/modules/planner/schemas';
import { wallClockOf } from '@contract/rules/wall-clock';
import type { Caller } from '@server/core/caller';
import { getCompany } from '@server/core/companies/companies.queries';
import type { Context } from '@server/core/context';
import { days, timestamp } from '@server/platform/clock';
import { isAnyOf, matchesWords } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { visibleBookings } from './bookings.queries';

const companyResources = (ctx: Context, companyId: string) =>
  ctx.db.selectFrom('resources').where('companyId', '=', companyId);

// From the resources, since the index behind the clash rule takes one id at a time.
const selectHolds = (ctx: Context, resourceIds: string[], { start, end }: Period) =>
  ctx.db
    .selectFrom('resources')
    .innerJoin('bookingResources', 'resourceId', 'resources.id')
    .select(['resourceId', 'name', 'start', 'end'])
    .where(isAnyOf('resources.id', resourceIds))
    .where(sql<SqlBool>`tstzrange(start, "end") && tstzrange(${start}, ${end})`)
    .orderBy('start');

export async function listResources(
  ctx: Context,
  caller: Caller,
  { q = '', start = timestamp(ctx.clock), end, ...query }: PeriodQuery & { q?: string },
): Promise<Page<Availability>> {
  const period = parseInput(periodSchema, { start, end: end ?? new Date(Date.parse(start) + days(1)).toISOString() });
  const resources = companyResources(ctx, caller.companyId)
    .select(['id', 'companyId', 'name', 'type'])
    .where('isRemoved', '=', false)
    .where(matchesWords('searchText', q));
  const page = await paginate(resources, { by: ['name', 'id'], direction: 'asc' }, query);

  const busy = new Map<string, Availability['busy']>(page.items.map(({ id }) => [id, []]));
  const holds = await selectHolds(ctx, [...busy.keys()], period)
    .select(
      sql<
        string | null
      >`case when booking_id in ${visibleBookings(ctx, caller).select('bookings.id')} then booking_id end`.as(
        'bookingId',
      ),
    )
    .execute();
  for (const hold of holds) busy.get(hold.resourceId)!.push(hold);
  return mapPage(page, (resource) => ({ ...resource, busy: busy.get(resource.id)! }));
}

async function refuseClash(
  ctx: Context,
  companyId: string,
  { name, ...clash }: Period & { name: string },
): Promise<never> {
  const { timeZone } = await getCompany(ctx, companyId);
  const word = (instant: string) => {
    const { date, time } = wallClockOf(instant, timeZone);
    // Times alone would not tell how long a booking of a day or more lasts.
    return daysOf(clash) < 1 ? time : `${date.slice(8)}.${date.slice(5, 7)}. ${time}`;
  };
  throw refusePlanner('resource-booked', { name, start: word(clash.start), end: word(clash.end) });
}

/** Gives a booking exactly these resources, or refuses. Call it in the booking's transaction. */
export async function holdResources(
  ctx: Context,
  companyId: string,
  bookingId: string,
  { resourceIds, start, end }: BookingDraft,
): Promise<void> {
  // The database's constraint alone would let two bookings deadlock, and cannot name what is in the way.
  const resources = await companyResources(ctx, companyId)
    .select(['name', 'isRemoved'])
    .where(isAnyOf('id', resourceIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (resources.length < resourceIds.length) throw refuse('not-found');
  const removed = resources.find(({ isRemoved }) => isRemoved);
  if (removed) throw refusePlanner('resource-removed', { name: removed.name });

  await ctx.db.deleteFrom('bookingResources').where('bookingId', '=', bookingId).execute();
  if (resourceIds.length === 0) return;
  const clash = await selectHolds(ctx, resourceIds, { start, end }).limit(1).executeTakeFirst();
  if (clash) await refuseClash(ctx, companyId, clash);
  await ctx.db
    .insertInto('bookingResources')
    .values(resourceIds.map((resourceId) => ({ companyId, bookingId, resourceId, start, end })))
    .execute();
}
