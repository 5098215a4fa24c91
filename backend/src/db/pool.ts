import { hash } from 'node:crypto';
import { memoize } from 'es-toolkit';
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
  const noteLoss = ({ message }: Error) =>
    log.warn({ message }, 'database connection lost');
  // Unheard, the error of a dropped connection would end the process.
  return new Pool({
    connectionString,
    types: apiTypes,
    connectionTimeoutMillis: 10_000,
  })
    .on('error', noteLoss)
    .on('connect', client => client.on('error', noteLoss));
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
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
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
