/** A phone has no address to put back. */
export const undoOfBrowserBack = (): (() => void) | undefined => undefined;
