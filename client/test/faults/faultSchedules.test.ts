import { createRandom } from '@unaga/core';
import { range } from 'es-toolkit';
import { networkFaults, startFaultProxy } from './proxy';
import { runSchedule } from './runSchedule';
import { generateSchedule } from './schedule';
import { startKillableServer } from './server';

const { FAULT_SEED, LONG_RUN } = process.env;
const seedRange = FAULT_SEED ?? (LONG_RUN ? '1-1000' : '1-16');
const [firstSeed, lastSeed = firstSeed] = seedRange.split('-').map(Number);
const seeds = range(firstSeed, lastSeed + 1);

const nativeRandom = Math.random;
const faultCounts = {};
const recordCounts = { attempts: 0, messages: 0 };
let server, proxy;

function onFault(fault) {
  faultCounts[fault] = (faultCounts[fault] ?? 0) + 1;
}

beforeAll(async () => {
  server = await startKillableServer();
  proxy = await startFaultProxy(server.getUrl, onFault);
  // The apps' timeouts and backoff run only when a schedule advances them.
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
    ],
  });
});

afterAll(async () => {
  jest.useRealTimers();
  proxy.stop();
  await server.stop();
  if (LONG_RUN) {
    console.table({ ...recordCounts, ...faultCounts });
  }
});

it.each(seeds)('delivers everything exactly once with seed %d', async seed => {
  const schedule = generateSchedule(seed);
  if (seeds.length === 1) {
    const lines = [schedule.clockOffsetsMs, ...schedule.steps];
    console.log(lines.map(line => JSON.stringify(line)).join('\n'));
  }
  // The jitter of retries and reconnections must replay too.
  const random = createRandom(seed);
  Math.random = () => random.real(0, 1);

  try {
    const history = await runSchedule({ server, proxy, onFault }, schedule);
    recordCounts.attempts += history.attempts.length;
    recordCounts.messages += history.messages.length;
  } catch (error) {
    process.stderr.write(
      `Replay: FAULT_SEED=${seed} npx jest faultSchedules\n`,
    );
    throw error;
  } finally {
    Math.random = nativeRandom;
  }
});

if (!FAULT_SEED) {
  it('injected every kind of fault', () => {
    expect(Object.keys(faultCounts).sort()).toEqual(
      [
        ...networkFaults,
        'clockJump',
        'expiredToken',
        'interruptedWrite',
        'sigkill',
        'terminateConnection',
      ].sort(),
    );
  });
}
