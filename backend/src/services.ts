import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Mailer } from './mail/mailer';

/** What an entry point hands to the server. */
export interface Services {
  pool: Pool;
  log: Logger;
  mailer: Mailer;
  now(): Date;
  tokenSecret: string;
  /** The number of trusted proxies. With zero, X-Forwarded-For is ignored. */
  proxyHops: number;
  /** The limit for one sign-in on one process. */
  requestsPerMinute: number;
  /** The limit on new sockets from one network. */
  connectionsPerMinute: number;
}
