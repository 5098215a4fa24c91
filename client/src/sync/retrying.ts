import { noop } from 'es-toolkit';
import { ApiError } from '../api/ApiError';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Runs `task` when asked, one run at a time, and again after a failure, waiting longer each time. */
export function retrying(task: () => Promise<void>) {
  let underWay: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let toldToWait = false;
  let stopped = false;

  function retryLater(error: unknown) {
    const askedMs = error instanceof ApiError ? error.retryAfterMs : 0;
    toldToWait = askedMs > 0;
    // The random part keeps every phone from coming back at once after an outage.
    const waitMs =
      Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS) *
      (0.5 + Math.random() / 2);
    timer = setTimeout(
      () => {
        toldToWait = false;
        request();
      },
      Math.max(askedMs, waitMs),
    );
  }

  async function runOnce() {
    next = null;
    clearTimeout(timer);
    toldToWait = false;
    try {
      await task();
      failures = 0;
    } catch (error) {
      if (!stopped) {
        retryLater(error);
      }
      throw error;
    }
  }

  /** Settles with a run that begins after this call. */
  function run() {
    next ??= underWay.then(runOnce);
    underWay = next.catch(noop);
    return next;
  }

  function request() {
    if (!toldToWait && !stopped) {
      run().catch(noop);
    }
  }

  function stop() {
    stopped = true;
    clearTimeout(timer);
  }

  return { run, request, stop };
}
