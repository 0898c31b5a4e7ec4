import { AppState } from 'react-native';

/** Resolves once the work of this moment is done. Android runs no timers while the app is in the background. */
export const nextTurn = (): Promise<void> =>
  AppState.currentState === 'background' ? Promise.resolve() : new Promise((resolve) => setTimeout(resolve));
