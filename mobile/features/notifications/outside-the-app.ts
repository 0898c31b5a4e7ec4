import { startSession, useSession } from '@/lib/session/session';
import { defineBackgroundTask, scheduleBackgroundTask } from '@/services/push/background-task';
import { pushOf } from '@/services/push/local-push';
import { systemTray } from '@/services/push/system-tray';
import { catchUpInBackground } from './logic/background';
import { clearTray } from './logic/presenter';
import { useTapped } from './taps';

/** Connects the system's tray and its background task to whoever is signed in. Call it once, as the app loads. */
export function followSessionOutsideTheApp(): void {
  systemTray.onTap((tapped) => useTapped.setState({ tapped }));

  defineBackgroundTask(async () => {
    await startSession();
    const session = useSession.getState();
    if (session.phase === 'signed-in') await catchUpInBackground(session.workspace);
  });

  // The system may refuse any of these, and the app works without them.
  useSession.subscribe((session) => {
    if (session.phase === 'signed-out') {
      useTapped.setState({ tapped: undefined });
      void Promise.allSettled([clearTray(), scheduleBackgroundTask(false)]);
    } else if (session.phase === 'signed-in') {
      const mayAsk = !systemTray.asksOnlyAfterTap && session.workspace.inFront.getState();
      void Promise.allSettled([scheduleBackgroundTask(true), mayAsk && pushOf(session.workspace).register()]);
    }
  });
}
