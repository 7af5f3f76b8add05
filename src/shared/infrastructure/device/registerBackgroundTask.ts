import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that Android and iOS allow. Both can run the task much less often. */
const INTERVAL_MINUTES = 15;

/** Runs `runTask` periodically while the app is not in the foreground. Call it from `index.js`. */
export function registerBackgroundTask(runTask: () => Promise<void>): void {
  function finishTask(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  // A failed run is retried at the next interval.
  async function handleTask(taskId: string): Promise<void> {
    await Promise.allSettled([runTask()]);
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : handleTask(taskId),
  );

  const config = {
    minimumFetchInterval: INTERVAL_MINUTES,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  };
  BackgroundFetch.configure(config, handleTask, finishTask).catch(status =>
    console.warn(`Background fetch is unavailable, status: ${status}`),
  );
}
