/** Makes a change of state show in the frame that is under way, where the platform can. */
export const beforePaint = (change: () => void): void => change();
