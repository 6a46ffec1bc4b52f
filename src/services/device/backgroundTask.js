import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'send-outbox';
// Android's minimum. Both systems treat it as a lower bound, and run the task only with a network.
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Must run at module scope, because a headless launch renders nothing. `runTask` resolves to whether it succeeded. */
  define(runTask) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK_NAME, async () => ((await runTask()) ? Success : Failed));
  },

  /** Idempotent. Does nothing where background tasks are restricted, as in Expo Go and the iOS simulator. */
  async setRegistered(isRegistered) {
    if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await (isRegistered
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME));
  },
};
