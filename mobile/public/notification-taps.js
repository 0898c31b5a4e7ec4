// Part of the service worker: a tap on a notification brings the app to the front, at the notification's place.
self.addEventListener('notificationclick', (event) => {
  const tapped = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([app]) => {
      if (!app) return self.clients.openWindow(tapped.href);
      app.postMessage({ tapped });
      return app.focus();
    }),
  );
});
