import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Client } from 'pg';
import {
  configuredDatabaseUrl,
  dropDatabase,
  withDatabase,
} from '../../../dev/server/database';

const lockIds = { insert: 7001, commit: 7002 };

const createPauseTriggers = table => `
  CREATE TRIGGER pause_after_insert AFTER INSERT ON ${table}
    FOR EACH ROW EXECUTE FUNCTION wait_for_lock(${lockIds.insert});
  CREATE CONSTRAINT TRIGGER pause_at_commit AFTER INSERT ON ${table} INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION wait_for_lock(${lockIds.commit});`;

/** Records the order of arrival, and lets the test pause a transaction by holding an advisory lock. */
const INSTRUMENTATION = `
  ALTER TABLE attempts ADD arrival_order bigserial;
  CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN PERFORM pg_advisory_xact_lock_shared(TG_ARGV[0]::bigint); RETURN NULL; END';
  ${createPauseTriggers('attempts')}
  ${createPauseTriggers('messages')}`;

/** The real server in a child process, on a temporary database and a clock that the test sets. */
export async function startKillableServer() {
  const databaseUrl = withDatabase(
    configuredDatabaseUrl(),
    `unaga_test_${randomBytes(6).toString('hex')}`,
  );
  let nowMs = Date.now();
  let url = null;
  let serverProcess;

  async function spawnProcess() {
    serverProcess = fork(
      `${__dirname}/../../../backend/test/support/killableServerProcess.ts`,
      [databaseUrl, String(nowMs)],
      {
        execArgv: ['--import', 'tsx'],
        // PostgreSQL itself is never killed, so waiting for its disk tests nothing.
        env: { ...process.env, PGOPTIONS: '-c synchronous_commit=off' },
      },
    );
    url = await new Promise((resolve, reject) =>
      serverProcess
        .once('message', resolve)
        .once('exit', code =>
          reject(new Error(`Server exited with code ${code}`)),
        ),
    );
  }

  async function killProcess() {
    url = null;
    serverProcess.kill('SIGKILL');
    await once(serverProcess, 'exit');
  }

  await spawnProcess();
  const database = new Client({ connectionString: databaseUrl });
  await database.connect();
  await database.query(INSTRUMENTATION);
  const query = async (text, ...values) =>
    (await database.query(text, values)).rows;

  return {
    query,
    spawnProcess,
    killProcess,
    /** Null while no process is running. */
    getUrl: () => url,
    getTime: () => new Date(nowMs),
    async setTime(time) {
      nowMs = time.getTime();
      serverProcess.send(nowMs);
      await once(serverProcess, 'message');
    },

    pauseWrites: phase => query('SELECT pg_advisory_lock($1)', lockIds[phase]),
    resumeWrites: () => query('SELECT pg_advisory_unlock_all()'),
    findPausedConnections: () =>
      query(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
      ),
    terminateConnection: ({ pid }) =>
      query('SELECT pg_terminate_backend($1)', pid),

    async stop() {
      await killProcess();
      await database.end();
      await dropDatabase(databaseUrl);
    },
  };
}
