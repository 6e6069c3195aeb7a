import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'refresh-profiles';

/** The least time between runs. The system decides when each really comes. */
const INTERVAL_MINUTES = 4 * 60;

/** Call while the app's code loads, since the system may start it only to run `work`. */
export const defineBackgroundTask = (work) =>
  defineTask(NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

export const enableBackgroundTask = () =>
  registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES });
