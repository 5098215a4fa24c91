import { rows, type Db } from './pool';

/** Adds no second job while one for `task` is waiting. */
export const enqueueTask = (db: Db, task: string) =>
  rows(db, 'SELECT FROM graphile_worker.add_job($1, job_key => $1)', task);

/** Only for a runner that has stopped. Its jobs would otherwise stay locked for four hours. */
export const unlockJobs = (db: Db, workerPoolId: string) =>
  rows(db, 'SELECT graphile_worker.force_unlock_workers($1)', [workerPoolId]);
