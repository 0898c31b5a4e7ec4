/** Service workers exist only on HTTPS and loopback. A new release takes over once the old one's tabs are closed. */
export function enableOfflineStart(): void {
  if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js');
}
