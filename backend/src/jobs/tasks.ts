import type { CronItem } from 'graphile-worker';
import type { Services } from '../services';
import { cleanUp } from './cleanUp';
import { makeReports } from './makeReports';
import { mailCode } from './mailCode';

/** One that throws is tried again later, so it must be safe to repeat. */
type Task = (services: Services, payload: unknown) => Promise<unknown>;

export const tasks: Record<string, Task> = {
  clean_up: cleanUp,
  make_reports: makeReports,
  mail_code: mailCode,
};

/** Times are UTC. Each of these also runs when a server starts. */
export const schedule: CronItem[] = [
  { task: 'clean_up', match: '40 19 * * *' },
  // Time zones are whole quarters of an hour apart.
  { task: 'make_reports', match: '*/15 * * * *' },
];
