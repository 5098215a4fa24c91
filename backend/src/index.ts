import { config } from 'dotenv';
import { pino } from 'pino';
import { createPool } from './db/pool';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './server';
import { readSettings } from './settings';

config({ quiet: true });
const settings = readSettings(process.env);
const log = pino({ level: settings.LOG_LEVEL });
const pool = createPool(settings.DATABASE_URL, log);

const server = await startServer(
  {
    pool,
    log,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    now: () => new Date(),
    tokenSecret: settings.TOKEN_SECRET,
    proxyHops: settings.PROXY_HOPS,
  },
  { port: settings.PORT },
);
log.info({ port: server.port }, 'listening');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await server.stop();
    await pool.end();
  });
}
