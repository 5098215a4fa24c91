import { config } from 'dotenv';
import { once } from 'es-toolkit';
import { pino } from 'pino';
import { z } from 'zod';
import { createPool } from './db/pool';
import { serializeError } from './logging';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './server';
import { parseSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

config({ path: new URL('../.env', import.meta.url), quiet: true });
const { data: settings, error: settingsError } = parseSettings(process.env);
if (settingsError) {
  console.error(
    `The server cannot start with these settings:\n${z.prettifyError(settingsError)}`,
  );
  process.exit(1);
}

const log = pino({ level: settings.LOG_LEVEL });

// Node's default handler prints every property of the error, including a database error's row values.
process.on('uncaughtException', error => {
  log.fatal({ error: serializeError(error) }, 'uncaught exception');
  process.exit(1);
});

const pool = createPool(settings.DATABASE_URL, log);
const server = await startServer(
  {
    pool,
    log,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    now: () => new Date(),
    tokenSecret: settings.TOKEN_SECRET,
    proxyHops: settings.PROXY_HOPS,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    connectionsPerMinute: settings.CONNECTIONS_PER_MINUTE,
  },
  { port: settings.PORT, host: settings.LISTEN_ADDRESS },
).catch(({ code, message }: NodeJS.ErrnoException) => {
  // No request has been read yet, so the message cannot quote one.
  log.fatal({ error: { code, message } }, 'startup failed');
  process.exit(1);
});

// Runs once because Ctrl-C under npm delivers SIGINT twice.
const shutDown = once(async () => {
  log.info('shutting down');
  setTimeout(() => {
    log.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  await pool.end();
  process.exit(0);
});
process.on('SIGINT', shutDown).on('SIGTERM', shutDown);

log.info({ port: server.port }, 'listening');
