import { bookingRoutes, resourceRoutes } from '@contract/modules/planner/routes';
import { plannerSummaryRoutes } from '@contract/modules/planner/summary';
import { handle, type RouteHandler } from '@server/core/route-handler';
import { countRows } from '@server/platform/database/count-rows';
import { getBooking, listBookings, openInvitations, visibleBookings } from './bookings.queries';
import { cancelBooking, createBooking, reply, updateBooking } from './bookings.service';
import { listResources } from './resources.queries';
import { removeResource, saveResource } from './resources.service';

export const routes: RouteHandler[] = [
  handle(plannerSummaryRoutes.get, async ({ ctx, caller }) => ({
    waiting: await countRows(openInvitations(ctx, caller)),
  })),
  handle(bookingRoutes.list, ({ ctx, caller, query }) => listBookings(caller, visibleBookings(ctx, caller), query)),
  handle(bookingRoutes.invitations, ({ ctx, caller, query }) =>
    listBookings(caller, openInvitations(ctx, caller), query),
  ),
  handle(bookingRoutes.get, ({ ctx, caller, params }) => getBooking(ctx, caller, params.id)),
  handle(bookingRoutes.create, ({ ctx, caller, body }) => createBooking(ctx, caller, body)),
  handle(bookingRoutes.update, ({ ctx, caller, params, body }) => updateBooking(ctx, caller, params.id, body)),
  handle(bookingRoutes.cancel, ({ ctx, caller, params }) => cancelBooking(ctx, caller, params.id)),
  handle(bookingRoutes.reply, ({ ctx, caller, params, body }) => reply(ctx, caller, params.id, body.response)),

  handle(resourceRoutes.list, ({ ctx, caller, query }) => listResources(ctx, caller, query)),
  handle(resourceRoutes.create, ({ ctx, caller, body }) => saveResource(ctx, caller, body)),
  handle(resourceRoutes.update, ({ ctx, caller, params, body }) => saveResource(ctx, caller, body, params.id)),
  handle(resourceRoutes.remove, ({ ctx, caller, params }) => removeResource(ctx, caller, params.id)),
];
