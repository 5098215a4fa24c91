import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';
import { Client } from 'pg';
import { createWorkerLogger } from './logging';
import type { Services } from './services';

/**
 * One advisory lock covers both schemas: a job runner stops when it is notified of
 * another process's queue migration, so none may start until all are applied.
 */
export async function migrateDatabase({
  pool,
  log,
}: Pick<Services, 'pool' | 'log'>) {
  // Outside the pool, whose statement timeout would cancel a long migration.
  const client = new Client(pool.options.connectionString);
  // A lost connection also rejects the current or next query, which reports it.
  client.on('error', noop);
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('unaga migrations'))");
    await migrateJobQueue({ pgPool: pool, logger: createWorkerLogger(log) });
    await migrateSchema({
      dbClient: client,
      // The same path serves this file in src/ and the bundle in dist/.
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: message => log.debug(message),
    });
  } finally {
    // Ending the session releases the lock.
    await client.end();
  }
}
