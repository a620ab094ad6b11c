import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh';
// Phones keep the interval that they first registered, until the task is unregistered.
const MINUTES_BETWEEN = 3 * 60;

/**
 * Runs `refresh` now and then while the app is not in use, when the system allows. Call this as the
 * bundle loads: the system may start the app for the task alone, without a screen.
 */
export function refreshInBackground({ log }, refresh) {
  defineTask(TASK, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      log.caught('background refresh', BackgroundTaskResult.Failed),
    ),
  );
  // Where background work is refused, the app still refreshes on opening.
  registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN }).catch(
    log.caught('background refresh'),
  );
}
