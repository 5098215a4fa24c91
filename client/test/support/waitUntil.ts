import { retry } from 'es-toolkit';

/** Polls `assertion` every 20 ms until it stops throwing. Rejects with its last error after about 30 seconds. */
export const waitUntil = assertion =>
  retry(async () => assertion(), { retries: 1500, delay: 20 });
