import { notificationRoutes } from '@contract/core/notifications';
import { days } from '@server/platform/clock';
import type { Part } from '../part';
import { handle } from '../route-handler';
import { listNotifications, listUnread, markRead, removeOldNotifications } from './notifications.service';
import { mailingJob } from './notify';
import { changePreferences, getPreferences } from './preferences.service';

export const notifications: Part = {
  id: null,
  routes: [
    handle(notificationRoutes.list, ({ ctx, caller, query }) => listNotifications(ctx, caller, query)),
    handle(notificationRoutes.unread, ({ ctx, caller }) => listUnread(ctx, caller)),
    handle(notificationRoutes.markRead, ({ ctx, caller, body }) => markRead(ctx, caller, body.ids)),
    handle(notificationRoutes.preferences, ({ ctx, caller }) => getPreferences(ctx, caller)),
    handle(notificationRoutes.changePreferences, ({ ctx, caller, body }) => changePreferences(ctx, caller, body)),
  ],
  jobs: [mailingJob],
  chores: [{ name: 'remove-old-notifications', everyMs: days(1), run: removeOldNotifications }],
};
