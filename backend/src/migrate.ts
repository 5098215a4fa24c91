import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Services } from './services';

export async function migrate({ pool, log }: Pick<Services, 'pool' | 'log'>) {
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      // The same path serves this file in src/ and the bundle in dist/.
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: message => log.debug(message),
    });
  } finally {
    dbClient.release();
  }
}
