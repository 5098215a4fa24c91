import { hash } from 'node:crypto';
import { memoize, noop } from 'es-toolkit';
import {
  Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type QueryResultRow,
} from 'pg';
import type { Logger } from 'pino';

/** The pool, or one connection inside a transaction. */
export type Db = Pool | PoolClient;

// Dates and instants are read as the API sends them.
const parseInstant = types.getTypeParser(types.builtins.TIMESTAMPTZ);
const apiTypes = new TypeOverrides();
apiTypes.setTypeParser(types.builtins.DATE, String);
apiTypes.setTypeParser(types.builtins.INT8, Number);
apiTypes.setTypeParser(types.builtins.TIMESTAMPTZ, text =>
  parseInstant(text).toISOString(),
);

export function createPool(connectionString: string, log: Logger) {
  const pool = new Pool({
    connectionString,
    types: apiTypes,
    // JIT compilation takes far longer than any of these statements runs.
    options: '-c jit=off',
    connectionTimeoutMillis: 10_000,
    // A new connection plans every statement again, so the default of 10 s slows a quiet server.
    idleTimeoutMillis: 120_000,
    statement_timeout: 30_000,
    // Enforced by the client, for a server that has stopped responding.
    query_timeout: 35_000,
    // Releases the row locks of a process that has lost its network.
    idle_in_transaction_session_timeout: 60_000,
  });
  // An 'error' event without a listener ends the process. The pool re-emits those of its idle clients.
  return pool
    .on('error', noop)
    .on('connect', client =>
      client.on('error', ({ message }) =>
        log.warn({ message }, 'database connection lost'),
      ),
    );
}

const statementName = memoize((text: string) => hash('sha1', text));

/** Runs a fixed statement. It is named, so each connection plans it once. */
export async function rows<Row extends QueryResultRow>(
  db: Db,
  text: string,
  ...values: unknown[]
) {
  return (await db.query<Row>({ name: statementName(text), text, values }))
    .rows;
}

export const firstRow = async <Row extends QueryResultRow>(
  db: Db,
  text: string,
  ...values: unknown[]
) => (await rows<Row>(db, text, ...values)).at(0);

export async function inTransaction<Result>(
  pool: Pool,
  work: (db: PoolClient) => Promise<Result>,
) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error destroys the connection, which may still be inside the transaction.
    await client.query('ROLLBACK').then(
      () => client.release(),
      rollbackError => client.release(rollbackError),
    );
    throw error;
  }
}

/** Inside a transaction, lets `work` fail without failing the rest. */
export async function inSavepoint(db: Db, work: () => Promise<unknown>) {
  await db.query('SAVEPOINT work');
  await work().catch(async error => {
    await db.query('ROLLBACK TO SAVEPOINT work');
    throw error;
  });
}
