import type { PushNotification, PushPermission, SystemTray } from './push';

// Browsers on phones show notifications only through a service worker, which plain HTTP does not have.
const worker = async () => navigator.serviceWorker?.getRegistration();

async function permission(): Promise<PushPermission> {
  if (!('Notification' in globalThis) || !('serviceWorker' in navigator)) return 'unavailable';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

const shown = async (tag?: string) =>
  (await permission()) === 'granted' ? ((await (await worker())?.getNotifications({ tag })) ?? []) : [];

export const systemTray: SystemTray = {
  asksOnlyAfterTap: true,
  permission,

  async requestPermission() {
    if ('Notification' in globalThis) await Notification.requestPermission();
    return permission();
  },

  async show(notification) {
    if ((await permission()) !== 'granted') return;
    const { id, title, body, isSilent } = notification;
    const options = { tag: id, renotify: !isSilent, silent: isSilent, body, icon: '/icon-192.png', data: notification };
    await (await worker())?.showNotification(title, options);
  },

  list: async () => (await shown()).map(({ data }) => data as PushNotification),
  dismiss: async (id) => (await shown(id)).forEach((notification) => notification.close()),
  setBadge: async (count) => navigator.setAppBadge?.(count),

  onTap(listener) {
    navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<{ tapped?: PushNotification }>) => {
      if (data.tapped) listener(data.tapped);
    });
  },
};
