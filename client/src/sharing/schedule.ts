import { MINUTE_MS } from '@unaga/core';
import type { Device } from '../device/types';

const IN_FRONT_MS = 5 * MINUTE_MS;
const BEHIND_MS = 15 * MINUTE_MS;
const FIRST_RETRY_MS = 20_000;
const TICK_MS = 10_000;

/** Runs `report` at once, then every 5 minutes in front and every 15 behind. It answers whether a point was sent. */
export function scheduleReports(
  {
    background,
    clock,
    locator,
  }: Pick<Device, 'background' | 'clock' | 'locator'>,
  report: () => Promise<boolean>,
) {
  let triedAtMs = -Infinity;
  let failures = 0;
  let underWay: Promise<void> | null = null;

  /** Also waits for a report that is under way, so that a background run does not end before it. */
  async function reportAfter(gapMs: number) {
    const nowMs = clock.now().getTime();
    // Either way round, since the clock may have been set back.
    if (!underWay && Math.abs(nowMs - triedAtMs) > gapMs - TICK_MS / 2) {
      triedAtMs = nowMs;
      underWay = report().then(sent => {
        failures = sent ? 0 : failures + 1;
        underWay = null;
      });
    }
    await underWay;
  }

  function reportIfDue() {
    const inFrontMs =
      failures > 0
        ? Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), IN_FRONT_MS)
        : IN_FRONT_MS;
    return reportAfter(background.isInFront() ? inFrontMs : BEHIND_MS);
  }

  const timer = setInterval(reportIfDue, TICK_MS);
  const subscriptions = [
    () => clearInterval(timer),
    locator.stayAwake(),
    // The system spaces its wake-ups, and the next may be a long time coming.
    background.onWake(() => reportAfter(IN_FRONT_MS)),
  ];
  void reportIfDue();

  return {
    /** For when the app or the network is back. */
    catchUp: () => reportAfter(failures > 0 ? 0 : IN_FRONT_MS),
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
