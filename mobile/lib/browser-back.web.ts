/** The browser's Back button changes the address before a screen can object. Call this while it is being handled. */
export const undoOfBrowserBack = (): (() => void) | undefined =>
  window.event?.type === 'popstate' ? () => history.forward() : undefined;
