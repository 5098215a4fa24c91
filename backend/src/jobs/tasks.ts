import type { CronItem } from 'graphile-worker';
import type { Services } from '../services';
import { cleanUp } from './cleanUp';

/** One that throws is tried again later, so it must be safe to repeat. */
type Task = (services: Services, payload: unknown) => Promise<unknown>;

export const tasks: Record<string, Task> = {
  clean_up: cleanUp,
};

/** Times are UTC. Each of these also runs when a server starts. */
export const schedule: CronItem[] = [
  { task: 'clean_up', match: '40 19 * * *' },
];
