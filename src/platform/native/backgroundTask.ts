import { AppRegistry } from 'react-native';

/** MainActivity.kt starts the task by this name. */
const TASK_NAME = 'FinishPendingWork';
const TASK_DURATION_MS = 20_000;

/**
 * Android stops JavaScript timers when the activity pauses, unless a headless
 * task is running. A scheduled save and every `fetch` response need a timer.
 */
export function registerBackgroundTask(): void {
  AppRegistry.registerHeadlessTask(
    TASK_NAME,
    () => () => new Promise(resolve => setTimeout(resolve, TASK_DURATION_MS)),
  );
}
