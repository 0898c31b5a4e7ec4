/** A phone's app cannot ask before it is closed. */
export const guardUnload = (_hasUnsavedChanges: () => boolean): (() => void) | undefined => undefined;
