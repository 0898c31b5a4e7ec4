import type { PartLogic } from '@/services/workspace/workspace';
import { inboxOf } from './inbox';
import { presenterOf, type ShowBanner } from './presenter';

export const notificationLogic = (showBanner: ShowBanner): PartLogic => ({
  id: null,
  start(workspace) {
    const stoppers = [presenterOf(workspace).start(showBanner), inboxOf(workspace).start()];
    return () => stoppers.forEach((stop) => stop());
  },
  catchUp: (workspace) => inboxOf(workspace).refresh(),
});
