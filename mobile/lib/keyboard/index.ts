/** A phone's system moves the focus, presses controls and takes Escape for Back by itself. */
export const onNextEscape = (_handle: () => void): void => {};
