import { randomBytes } from 'node:crypto';
import { retry } from 'es-toolkit';
import { escapeIdentifier, Pool } from 'pg';
import {
  configuredDatabaseUrl,
  dropDatabase,
  ensureDatabase,
  withDatabase,
} from '../../../dev/server/database';

export const waitUntil = assertion =>
  retry(async () => assertion(), { retries: 1500, delay: 30 });

export async function createEmptyDatabase() {
  const url = withDatabase(
    configuredDatabaseUrl(),
    `unaga_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(url);
  // Dropping the database ends connections that are still closing.
  const pool = new Pool({ connectionString: url }).on('error', () => {});

  return {
    url,
    pool,
    sql: async (text, ...values) => (await pool.query(text, values)).rows,
    async drop() {
      await pool.end();
      await dropDatabase(url);
    },
  };
}

export const waitForBlockedQuery = sql =>
  waitUntil(async () =>
    expect(
      await sql(
        `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    ).not.toEqual([]),
  );

/** Maps each domain table to a checksum of its rows, or to null if it is empty. */
export async function getTableChecksums(sql) {
  const tables = await sql(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('rate_limits', 'socket_io_attachments')`,
  );
  const columns = tables
    .map(({ tablename }) => escapeIdentifier(tablename))
    .map(
      name =>
        `(SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${name} t) AS ${name}`,
    );
  return (await sql(`SELECT ${columns.join(', ')}`))[0];
}
