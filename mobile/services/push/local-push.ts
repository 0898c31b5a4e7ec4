import { createStore } from 'zustand/vanilla';
import { createSignal } from '../signal';
import type { Workspace } from '../workspace/workspace';
import type { Push, PushNotification } from './push';
import { systemTray } from './system-tray';

export type StaleTest = (notification: PushNotification) => boolean;

/** Push without a vendor: parts raise notifications from what their socket and their catch-up bring. */
function createLocalPush({ me }: Workspace) {
  const raised = createSignal<PushNotification>();
  const withdrawn = createSignal<StaleTest>();
  const push: Push = { register: systemTray.requestPermission, onNotification: raised.on };

  return {
    ...push,
    /** What waits for the person, by whoever counts it. The app's badge is the sum. */
    counts: createStore<Record<string, number>>(() => ({})),

    raise(notification: PushNotification): void {
      if (notification.module === null || me.getState().modules.includes(notification.module))
        raised.emit(notification);
    },

    /** What the system shows, also from an earlier start. */
    inTray: (): Promise<PushNotification[]> => systemTray.list().catch(() => []),

    /** Takes back those that still show although they are read, deleted or hidden. */
    withdraw: withdrawn.emit,
    onWithdrawal: withdrawn.on,
  };
}

export const pushOf = (workspace: Workspace) => workspace.instance(createLocalPush);
