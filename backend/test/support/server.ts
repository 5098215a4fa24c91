import { randomBytes } from 'node:crypto';
import { startBackend } from '../../../dev/server/backend';
import {
  configuredDatabaseUrl,
  dropDatabase,
  withDatabase,
} from '../../../dev/server/database';

/** The real server on a throw-away database. It believes X-Forwarded-For, so that tests do not share a rate limit. */
export async function startTestBackend(standIns = {}) {
  const databaseUrl = withDatabase(
    configuredDatabaseUrl(),
    `unaga_test_${randomBytes(6).toString('hex')}`,
  );
  const backend = await startBackend(databaseUrl, 0, {
    proxyHops: 1,
    ...standIns,
  });

  return {
    ...backend,
    databaseUrl,
    async stop() {
      await backend.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
