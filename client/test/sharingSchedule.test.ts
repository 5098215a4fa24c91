import { MINUTE_MS } from '@unaga/core';
import { isStale } from '../src/screens/parent/map/places';
import { scheduleReports } from '../src/sharing/schedule';
import { testLocator } from './support/locator';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** The first `failureCount` reports fail. `reportSeconds` collects the time of every report. */
function startSchedule({ isForeground = true, failureCount = 0 } = {}) {
  const reportSeconds = [];
  const { stop } = scheduleReports(
    {
      clock: { now: () => new Date() },
      locator: testLocator(),
      background: { isInFront: () => isForeground, onWake: () => () => {} },
    },
    async () => {
      reportSeconds.push(Date.now() / 1000);
      return reportSeconds.length > failureCount;
    },
  );
  return { reportSeconds, stop };
}

it('reports immediately and then every 5 minutes in the foreground', async () => {
  const { reportSeconds } = startSchedule();
  await jest.advanceTimersByTimeAsync(16 * MINUTE_MS);
  expect(reportSeconds).toEqual([0, 300, 600, 900]);
});

it('reports every 15 minutes in the background', async () => {
  const { reportSeconds } = startSchedule({ isForeground: false });
  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);
  expect(reportSeconds).toEqual([0, 900, 1800]);
});

it('retries a failed report twice within the first minute', async () => {
  const { reportSeconds } = startSchedule({ failureCount: 2 });
  await jest.advanceTimersByTimeAsync(7 * MINUTE_MS);
  expect(reportSeconds).toEqual([0, 20, 60, 360]);
});

it('reports nothing after stop()', async () => {
  const { reportSeconds, stop } = startSchedule();
  stop();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(reportSeconds).toEqual([0]);
});

it('treats a point as stale only when it is older than 60 minutes', () => {
  const point = { recordedAt: new Date(0).toISOString() };
  expect(isStale(point, new Date(60 * MINUTE_MS))).toBe(false);
  expect(isStale(point, new Date(60 * MINUTE_MS + 1))).toBe(true);
});
