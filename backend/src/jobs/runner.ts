import { mapValues } from 'es-toolkit';
import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Services } from '../services';
import { schedule, tasks } from './tasks';

/** Works through the job queue in PostgreSQL. However many servers run, each job is taken by one. */
export async function startJobs(services: Services) {
  const runner = await run({
    pgPool: services.pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) =>
        services.log[level === 'warning' ? 'warn' : level](message),
    ),
    taskList: mapValues(tasks, task => async (payload: unknown) => {
      await task(services, payload);
    }),
    parsedCronItems: parseCronItems(schedule),
  });

  // Catches up after downtime.
  for (const { task } of schedule) {
    await runner.addJob(task, {}, { jobKey: task });
  }
  return runner;
}
