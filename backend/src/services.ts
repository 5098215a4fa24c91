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
  /** Zero means that no forwarded address is believed. */
  proxyHops: number;
}
