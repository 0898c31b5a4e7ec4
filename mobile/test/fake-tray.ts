/** Stands in for the system's tray. */
export const tray = { shown: new Map(), history: [], badge: undefined };

export const systemTray = {
  requestPermission: async () => 'granted',
  async show(notification) {
    tray.shown.set(notification.id, notification);
    tray.history.push(notification.body);
  },
  list: async () => [...tray.shown.values()],
  dismiss: async (id) => void tray.shown.delete(id),
  async setBadge(count) {
    tray.badge = count;
    // As Android does.
    if (count === 0) tray.shown.clear();
  },
};
