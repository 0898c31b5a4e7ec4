import type { StoreApi } from 'zustand/vanilla';
import type { Workspace } from '@/services/workspace/workspace';
import { presenterOf } from './presenter';

// iOS grants about 30 seconds in all.
const stepMs = 8_000;

/** Resolves when the store's state passes the test, or when it has taken too long. */
function until<State>(store: StoreApi<State>, test: (state: State) => boolean): Promise<void> {
  return new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(finish, stepMs);
    const unsubscribe = store.subscribe((state) => test(state) && finish());
    if (test(store.getState())) finish();
  });
}

/** The system suspends the app as soon as this resolves, so it waits for receipts, the outbox and the tray. */
export async function catchUpInBackground(workspace: Workspace): Promise<void> {
  const { connection, outbox, people } = workspace;
  // A suspended app's socket is dead without knowing it.
  connection.reconnect();
  await until(connection.status, (status) => status === 'online');
  await workspace.catchUp();
  // A notification waits for its sender's name.
  await Promise.all([people.refresh(), until(outbox.items, (items) => items.every(({ failure }) => failure))]);
  await presenterOf(workspace).settled();
}
