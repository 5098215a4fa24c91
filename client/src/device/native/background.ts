import { noop } from 'es-toolkit';
import type { AppState } from 'react-native';
import type BackgroundFetch from 'react-native-background-fetch';
import type { Background } from '../types';

export function createBackground(
  backgroundFetch: typeof BackgroundFetch,
  appState: AppState,
  /** Starts the app without its screens, which is when its tasks begin to listen. */
  holdApp: () => { starting: Promise<unknown>; release(): void },
): Background {
  const tasks = new Set<() => Promise<unknown>>();
  const runTasks = () =>
    Promise.allSettled([...tasks].map(async task => task()));
  // The system wakes an app less often once it has failed to say that it is done.
  const finish = (taskId: string) => backgroundFetch.finish(taskId);

  backgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (!timeout) {
      const { starting, release } = holdApp();
      await starting.then(runTasks, noop);
      release();
    }
    finish(taskId);
  });
  backgroundFetch
    .configure(
      {
        minimumFetchInterval: 15,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTasks().then(() => finish(taskId)),
      finish,
    )
    // iOS refuses while Background App Refresh is off.
    .catch(noop);

  return {
    isInFront: () => appState.currentState === 'active',
    onWake(task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
  };
}
