import { EventEmitter } from 'node:events';
import { delay, mapValues } from 'es-toolkit';
import { parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import { enqueueTask, unlockJobs } from '../db/jobs';
import { createWorkerLogger, serializeError } from '../logging';
import type { Services } from '../services';
import { schedule, tasks } from './tasks';

const RESTART_DELAY_MS = 2000;

const createTaskList = (services: Services) =>
  mapValues(tasks, (task, name) => async (payload: unknown) => {
    await task(services, payload).catch(cause => {
      const error = serializeError(cause);
      services.log.error({ task: name, error }, 'job failed');
      // The runner logs the thrown message and stores it with the job.
      throw new Error(error.message ?? error.type);
    });
  });

async function startRunner(services: Services) {
  // Catches up after downtime.
  for (const { task } of schedule) {
    await enqueueTask(services.pool, task);
  }

  const events: WorkerEvents = new EventEmitter();
  let workerPoolId = '';
  let isRunning = true;
  events.once(
    'pool:create',
    ({ workerPool }) => (workerPoolId = workerPool.id),
  );
  events.once('stop', () => (isRunning = false));

  const runner = await run({
    pgPool: services.pool,
    events,
    concurrency: 3,
    noHandleSignals: true,
    // Only when batched is a job's outcome stored before `stop` returns.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(services.log),
    taskList: createTaskList(services),
    parsedCronItems: parseCronItems(schedule),
  });

  async function stop() {
    if (isRunning) {
      await runner.stop();
    }
  }
  // The failed query may have locked a job that no worker received.
  events.once('worker:getJob:error', stop);

  return { workerPoolId, stop, stopped: runner.promise };
}

/** Works through the job queue in PostgreSQL. However many servers run, each job is taken by one. */
export async function startJobs(services: Services) {
  let runner = await startRunner(services);
  let isStopping = false;

  async function restartRunner() {
    await unlockJobs(services.pool, runner.workerPoolId);
    runner = await startRunner(services);
    if (isStopping) {
      await runner.stop();
    }
  }

  // A runner stops on its first failure to fetch a job or to store an outcome.
  async function superviseRunner() {
    await runner.stopped;
    while (!isStopping) {
      await delay(RESTART_DELAY_MS);
      await restartRunner().catch(error =>
        services.log.warn(
          { error: serializeError(error) },
          'job runner not restarted',
        ),
      );
      await runner.stopped;
    }
  }
  const supervision = superviseRunner();

  return {
    async stop() {
      isStopping = true;
      await runner.stop();
      await supervision;
    },
  };
}
