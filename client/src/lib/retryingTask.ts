import { noop } from 'es-toolkit';

const FIRST_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 5 * 60_000;
/** A misconfigured proxy must not suspend syncing for days. */
const MAX_RETRY_AFTER_MS = 60 * 60_000;

type RetryAfterError = Error & { retryAfterMs: number };

const hasRetryAfter = (error: unknown): error is RetryAfterError =>
  error instanceof Error &&
  'retryAfterMs' in error &&
  Number(error.retryAfterMs) > 0;

/** Runs `task` on request, one run at a time, and retries a failure with exponential backoff. */
export function createRetryingTask(task: () => Promise<void>) {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  /** Set until the delay of its Retry-After header has passed. */
  let retryAfterError: RetryAfterError | null = null;
  let stopped = false;

  function scheduleRetry(error: unknown) {
    retryAfterError = hasRetryAfter(error) ? error : null;
    const retryAfterMs = Math.min(
      retryAfterError?.retryAfterMs ?? 0,
      MAX_RETRY_AFTER_MS,
    );
    // The jitter keeps every phone from coming back at once after an outage.
    const backoffMs =
      Math.min(FIRST_BACKOFF_MS * 2 ** failureCount++, MAX_BACKOFF_MS) *
      (0.5 + Math.random() / 2);
    timer = setTimeout(
      () => {
        retryAfterError = null;
        request();
      },
      Math.max(retryAfterMs, backoffMs),
    );
  }

  async function runOnce() {
    queuedRun = null;
    if (retryAfterError) {
      throw retryAfterError;
    }
    clearTimeout(timer);
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      if (!stopped) {
        scheduleRetry(error);
      }
      throw error;
    }
  }

  /** Settles with a run that begins after this call. During a Retry-After delay, rejects without running `task`. */
  function run() {
    queuedRun ??= lastRun.then(runOnce);
    lastRun = queuedRun.catch(noop);
    return queuedRun;
  }

  function request() {
    if (!stopped) {
      run().catch(noop);
    }
  }

  function stop() {
    stopped = true;
    clearTimeout(timer);
  }

  return { run, request, stop };
}
