import { createRandom, DAY_MS, MINUTE_MS } from '@unaga/core';
import { range } from 'es-toolkit';
import { networkFaults } from './proxy';

/** `phone` and `tablet` belong to one child. */
export const childDeviceNames = ['phone', 'tablet', 'sibling'];
export const deviceNames = [...childDeviceNames, 'parent'];

const STEP_COUNT = 36;
/** Restarting the server takes seconds, so only one schedule in this many does it. */
const SIGKILL_INTERVAL = 50;

// Play starts at 09:00, so no offset moves it across midnight.
const clockOffsetsMs = [
  0,
  0,
  0,
  7 * MINUTE_MS,
  -180 * MINUTE_MS,
  40 * DAY_MS,
  -400 * DAY_MS + 90 * MINUTE_MS,
  -9000 * DAY_MS,
];

function createPlay(random) {
  const accuracy = random.pick([0.2, 0.7, 1]);
  return {
    type: 'play',
    device: random.pick(childDeviceNames),
    exercises: range(random.int(1, 3)).map(() => ({
      results: range(6).map(() => random.chance(accuracy)),
      seconds: random.int(120, 420),
    })),
  };
}

const createMessage = random => ({
  type: 'sendMessage',
  device: random.pick(deviceNames),
});

const createAction = random =>
  random.pick([createPlay, createPlay, createMessage])(random);

const createNetworkChange = random => ({
  type: 'setNetworkFault',
  device: random.pick(deviceNames),
  fault: random.chance(0.25) ? null : random.pick(networkFaults),
  path: random.pick(['', '', '', '/sync', '/auth/refresh', '/socket.io']),
});

const createAppKill = random => ({
  type: 'killApp',
  action: createAction(random),
  writeCount: random.int(0, 9),
  reverseWrites: random.chance(0.5),
});

const createServerKill = (random, method = 'terminateConnection') => ({
  type: 'killServer',
  action: createAction(random),
  phase: random.pick(['insert', 'commit']),
  method,
});

const createTimeSkip = random =>
  random.pick([
    { type: 'skipMinutes', minutes: 3 },
    // Longer than an access token lasts.
    { type: 'skipMinutes', minutes: 16 },
    { type: 'skipDays', days: random.pick([1, 1, 1, 2]) },
  ]);

const createTimerAdvance = random => ({
  type: 'advanceTimers',
  ms: random.pick([2000, 11_000, 30_000]),
});

const createForeground = random => ({
  type: 'foreground',
  device: random.pick(deviceNames),
});

const weightedFactories = [
  [12, createAction],
  [7, createNetworkChange],
  [5, createTimeSkip],
  [3, createAppKill],
  [3, createTimerAdvance],
  [1, createForeground],
  [1, createServerKill],
  [1, () => ({ type: 'releaseDelayed' })],
].flatMap(([weight, factory]) => Array(weight).fill(factory));

/** A schedule is plain data, and depends on `seed` alone. */
export function generateSchedule(seed) {
  const random = createRandom(seed);
  const steps = range(STEP_COUNT).map(() =>
    random.pick(weightedFactories)(random),
  );
  const insertStep = step => steps.splice(random.int(0, STEP_COUNT), 0, step);

  range(random.pick([0, 0, 1, 3])).forEach(() =>
    insertStep({
      type: 'jumpClock',
      device: random.pick(childDeviceNames),
      offsetMs: random.pick(clockOffsetsMs),
    }),
  );
  if (seed % SIGKILL_INTERVAL === 1) {
    insertStep(createServerKill(random, 'sigkill'));
  }
  return {
    clockOffsetsMs: Object.fromEntries(
      deviceNames.map(name => [name, random.pick(clockOffsetsMs)]),
    ),
    steps,
  };
}
