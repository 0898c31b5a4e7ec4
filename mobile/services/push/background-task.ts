import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

const name = 'catch-up';
// The shortest that Android allows. Both systems wait longer as they see fit.
const everyMinutes = 15;

/** Must be called while the app's code loads, since the system may start it without any screen. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export async function scheduleBackgroundTask(isWanted: boolean): Promise<void> {
  if (isWanted === (await isTaskRegisteredAsync(name))) return;
  await (isWanted ? registerTaskAsync(name, { minimumInterval: everyMinutes }) : unregisterTaskAsync(name));
}
