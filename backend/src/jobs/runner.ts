import { mapValues } from 'es-toolkit';
import { parseCronItems, run } from 'graphile-worker';
import { createWorkerLogger, LoggableError, serializeError } from '../logging';
import type { Services } from '../services';
import { schedule, tasks } from './tasks';

/** Works through the job queue in PostgreSQL. However many servers run, each job is taken by one. */
export async function startJobs(services: Services) {
  const runner = await run({
    pgPool: services.pool,
    concurrency: 3,
    noHandleSignals: true,
    // Only when batched is a job's outcome stored before `stop` returns.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(services.log),
    taskList: mapValues(tasks, (task, name) => async (payload: unknown) => {
      await task(services, payload).catch(cause => {
        const error = serializeError(cause);
        services.log.error({ task: name, error }, 'job failed');
        // The runner logs the thrown message and stores it with the job.
        throw new Error(error.message ?? error.type);
      });
    }),
    parsedCronItems: parseCronItems(schedule),
  });

  // Catches up after downtime.
  for (const { task } of schedule) {
    await runner.addJob(task, {}, { jobKey: task });
  }

  let stopping = false;
  // The runner gives up after a long loss of the database. A server that went on without it would silently send no mail.
  void runner.promise.then(() => {
    if (!stopping) {
      throw new LoggableError('The job runner has stopped.');
    }
  });

  return {
    stop() {
      stopping = true;
      return runner.stop();
    },
  };
}
