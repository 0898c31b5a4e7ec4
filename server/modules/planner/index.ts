import { wallClockOf } from '@contract/rules/wall-clock';
import { getCompany } from '@server/core/companies/companies.queries';
import type { ServerModule } from '@server/core/part';
import { timestamp } from '@server/platform/clock';
import { isAnyOf, matchesWords } from '@server/platform/database/conditions';
import { countRows } from '@server/platform/database/count-rows';
import { listIds } from '@server/platform/database/list-ids';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { companyBookings, visibleBookings } from './bookings.queries';
import { releaseLeavers } from './bookings.service';
import { routes } from './planner.routes';
import { addSample } from './sample';

export const planner: ServerModule = {
  id: 'planner',
  routes,
  addSample,
  onPeopleChanged: releaseLeavers,

  visibleRecords: (ctx, caller, ids) => listIds(visibleBookings(ctx, caller).where(isAnyOf('id', ids))),

  async search(ctx, caller, query) {
    const { timeZone } = await getCompany(ctx, caller.companyId);
    const matching = visibleBookings(ctx, caller)
      .select(['id', 'title', 'start'])
      .where(matchesWords('searchText', query.q));
    return mapPage(
      await paginate(matching, { by: ['start', 'id'], direction: 'desc' }, query),
      ({ id, title, start }) => {
        const { date, time } = wallClockOf(start, timeZone);
        return { id, title, snippet: `${date.split('-').reverse().join('.')}, ${time}` };
      },
    );
  },

  async impactOfLosing(ctx, companyId, userIds) {
    const count = await countRows(
      companyBookings(ctx, companyId).where(isAnyOf('organizerId', userIds)).where('end', '>', timestamp(ctx.clock)),
    );
    return [{ kind: 'future-bookings', count }];
  },
};
