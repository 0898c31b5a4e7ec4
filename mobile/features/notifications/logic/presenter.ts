import pLimit from 'p-limit';
import { pushOf, type StaleTest } from '@/services/push/local-push';
import type { PushNotification } from '@/services/push/push';
import { systemTray } from '@/services/push/system-tray';
import type { Workspace } from '@/services/workspace/workspace';
import { sourceName } from './describe';
import { inboxOf } from './inbox';
import { isQuiet } from './quiet-hours';

/** Shows a banner in the app, and returns how to hide it early. */
export type ShowBanner = (notification: PushNotification) => () => void;

/** Leaves nothing of a person outside the app. */
export async function clearTray(): Promise<void> {
  for (const { id } of await systemTray.list()) await systemTray.dismiss(id);
  await systemTray.setBadge(0);
}

/** The one path of every notification: to a banner, to the system, or nowhere. */
function createPresenter(workspace: Workspace) {
  const { me, inFront } = workspace;
  const push = pushOf(workspace);
  const inbox = inboxOf(workspace);
  const banners = new Map<string, { notification: PushNotification; hide(): void }>();
  const inTray = new Map<string, PushNotification>();
  const inTurn = pLimit(1);
  let isRunning = false;
  let badge: number | undefined;

  // A system that refuses notifications must not disturb the app.
  const enqueue = (work: () => Promise<unknown>) => inTurn(() => isRunning && work()).catch(() => undefined);

  async function present(notification: PushNotification, showBanner: ShowBanner): Promise<void> {
    const { id, module, wasMissed } = notification;
    // The preferences may have changed while this device was away.
    if (wasMissed) await inbox.settled();
    const { mutedModules = [], quietHours = null } = inbox.state.getState().preferences ?? {};
    if (!isRunning || (module && mutedModules.includes(module))) return;

    if (inFront.getState()) {
      if (wasMissed) return;
      banners.get(id)?.hide();
      banners.set(id, { notification, hide: showBanner(notification) });
    } else if (!isQuiet(quietHours, new Date())) {
      inTray.set(id, notification);
      await systemTray.show(notification, sourceName(module, me.getState()));
    }
  }

  async function withdraw(isStale: StaleTest): Promise<void> {
    for (const [id, { notification, hide }] of banners) {
      if (!isStale(notification)) continue;
      banners.delete(id);
      hide();
    }
    for (const [id, notification] of inTray) {
      if (!isStale(notification)) continue;
      inTray.delete(id);
      await systemTray.dismiss(id);
    }
    await showBadge();
  }

  async function showBadge(): Promise<void> {
    const total = Object.values(push.counts.getState()).reduce((sum, count) => sum + count, 0);
    // Android empties the tray on a badge of 0, which is also the count while the app is still starting.
    if (total !== badge && (total > 0 || inTray.size === 0)) await systemTray.setBadge((badge = total));
  }

  const withdrawHidden = () =>
    enqueue(() => withdraw(({ module }) => module !== null && !me.getState().modules.includes(module)));

  return {
    /** Resolves when all that was raised so far is shown. */
    settled: () => inTurn(() => undefined),

    start(showBanner: ShowBanner): () => void {
      isRunning = true;
      void enqueue(async () => (await systemTray.list()).forEach((shown) => inTray.set(shown.id, shown)));
      const stoppers = [
        push.onNotification((notification) => enqueue(() => present(notification, showBanner))),
        push.onWithdrawal((isStale) => enqueue(() => withdraw(isStale))),
        push.counts.subscribe(() => enqueue(showBadge)),
        me.subscribe(withdrawHidden),
      ];
      return () => {
        isRunning = false;
        stoppers.forEach((stop) => stop());
        inTurn(clearTray).catch(() => undefined);
      };
    },
  };
}

export const presenterOf = (workspace: Workspace) => workspace.instance(createPresenter);
