import { AppState } from 'react-native';
import { onNetworkChange } from '@/services/network-changes';
import type { Workspace } from '@/services/workspace/workspace';

/** Tells a workspace when the app comes to the front and when the network changes. */
export function followDevice({ inFront, connection, outbox }: Workspace): () => void {
  inFront.setState(AppState.currentState === 'active');
  const appState = AppState.addEventListener('change', (state) => {
    inFront.setState(state === 'active');
    if (state !== 'active') return;
    connection.wake();
    void outbox.resume();
  });
  const stopWatchingNetwork = onNetworkChange(() => connection.reconnect());

  return () => {
    appState.remove();
    stopWatchingNetwork();
  };
}
