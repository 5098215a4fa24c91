import { createPool } from '@unaga/backend/db/pool';
import { createSmtpMailer } from '@unaga/backend/mail/mailer';
import { startServer } from '@unaga/backend/server';
import type { Services } from '@unaga/backend/services';
import { pino } from 'pino';
import { ensureDatabase } from './database';
import { startInbox } from './inbox';

/** The real server on this computer, with a local inbox for its mail. */
export async function startBackend(
  databaseUrl: string,
  port: number,
  standIns: Partial<Services> = {},
) {
  await ensureDatabase(databaseUrl);
  const log = pino({ level: 'error' });
  const pool = createPool(databaseUrl, log);
  const inbox = await startInbox();
  const server = await startServer(
    {
      pool,
      log,
      mailer: createSmtpMailer(inbox.url, 'Unaga <unaga@example.com>'),
      now: () => new Date(),
      tokenSecret: 'for development only, never for a real server',
      proxyHops: 0,
      // Sample data, tests and benchmarks send weeks of traffic in seconds, all from one address.
      requestsPerMinute: 1e9,
      connectionsPerMinute: 1e9,
      ...standIns,
    },
    { port, host: '127.0.0.1' },
  );

  return {
    url: `http://127.0.0.1:${server.port}`,
    pool,
    inbox,
    async stop() {
      await server.stop();
      await Promise.all([pool.end(), inbox.stop()]);
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
