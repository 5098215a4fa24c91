import { createBackground } from '../../src/device/native/background';
import { holdRuntime } from '../../src/holdRuntime';
import { testPhone } from '../support/phone';

function createBackgroundFetchMock({ isRefreshDisabled = false } = {}) {
  const library = {
    finished: [],
    finish: taskId => library.finished.push(taskId),
    registerHeadlessTask: task => (library.runHeadless = task),
    async configure(config, onEvent, onTimeout) {
      Object.assign(library, { config, onEvent, onTimeout });
      if (isRefreshDisabled) {
        throw new Error('Background fetch is denied');
      }
    },
  };
  return library;
}

const backgroundAppState = { currentState: 'background' };

test('background fetch is configured to survive termination and reboot', () => {
  const library = createBackgroundFetchMock({ isRefreshDisabled: true });
  createBackground(library, backgroundAppState);
  expect(library.config).toEqual({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('a fetch event is finished once every task has settled, also if one fails', async () => {
  const library = createBackgroundFetchMock();
  const background = createBackground(library, backgroundAppState);
  const unsubscribedTask = jest.fn();
  background.onWake(() => Promise.reject(new Error('offline')));
  background.onWake(async () => library.finished.push(await 'work'));
  background.onWake(unsubscribedTask)();

  await library.onEvent('first');
  library.onTimeout('second');
  expect(library.finished).toEqual(['work', 'first', 'second']);
  expect(unsubscribedTask).not.toHaveBeenCalled();
});

test('a headless task starts the runtime, runs its tasks and releases it', async () => {
  const library = createBackgroundFetchMock();
  const steps = library.finished;
  const background = createBackground(library, backgroundAppState, () => ({
    starting: Promise.resolve().then(() =>
      background.onWake(async () => steps.push('work')),
    ),
    release: () => steps.push('release'),
  }));

  await library.runHeadless({ taskId: 'first', timeout: false });
  await library.runHeadless({ taskId: 'second', timeout: true });
  expect(steps).toEqual(['work', 'release', 'first', 'second']);
});

test('a headless task is finished even if the runtime cannot start', async () => {
  const library = createBackgroundFetchMock();
  createBackground(library, backgroundAppState, () => ({
    starting: Promise.reject(new Error('storage is locked')),
    release: () => {},
  }));
  await library.runHeadless({ taskId: 'first', timeout: false });
  expect(library.finished).toEqual(['first']);
});

test('the UI reuses the runtime of a running headless task', async () => {
  const { device } = testPhone('', () => new Date());
  const headlessHandle = holdRuntime(device);
  const uiHandle = holdRuntime(device);
  const runtime = await headlessHandle.starting;
  const stop = jest.spyOn(runtime, 'stop');

  headlessHandle.release();
  expect(await uiHandle.starting).toBe(runtime);
  expect(stop).not.toHaveBeenCalled();
  uiHandle.release();
  await uiHandle.starting;
  expect(stop).toHaveBeenCalledTimes(1);
});
