import BackgroundFetch from 'react-native-background-fetch';
import { recheckNetwork } from './network';

// In minutes. Neither system allows less, and both may wait much longer.
const SHORTEST_INTERVAL = 15;

export function registerBackgroundFetch(sync: () => Promise<void>): void {
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);

  // The system punishes a task that is left unfinished. What failed stays queued for the next one.
  async function run(taskId: string) {
    await recheckNetwork();
    await sync().catch(() => undefined);
    finish(taskId);
  }

  // Android only: runs with no screen, after the app was closed or the phone restarted.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );

  const schedule = {
    minimumFetchInterval: SHORTEST_INTERVAL,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  };
  // iOS refuses when the user has turned Background App Refresh off. The app then syncs when opened.
  BackgroundFetch.configure(schedule, run, finish).catch(() => undefined);
}
