import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const MISSING_DATABASE = '3D000';

export function configuredDatabaseUrl() {
  const connectionString =
    process.env.DATABASE_URL || 'postgres://localhost:5432/unaga_dev';
  if (new Client({ connectionString }).user) {
    return connectionString;
  }
  // pg's default user is $USER, which containers often leave unset.
  const url = new URL(connectionString);
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

/** The address of another database on the same server. */
export const withDatabase = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

async function runOn(connectionString: string, statement: string) {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const nameIn = (connectionString: string) =>
  escapeIdentifier(new Client({ connectionString }).database ?? '');

/** Creates the database if it is missing. With no server to reach, says what to set and exits. */
export async function ensureDatabase(url: string) {
  try {
    await runOn(url, 'SELECT 1').catch(error => {
      if (error.code !== MISSING_DATABASE) {
        throw error;
      }
      return runOn(
        withDatabase(url, 'postgres'),
        `CREATE DATABASE ${nameIn(url)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot use PostgreSQL (${message || code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/unaga_dev`,
    );
    process.exit(1);
  }
}

export const dropDatabase = (url: string) =>
  runOn(
    withDatabase(url, 'postgres'),
    `DROP DATABASE ${nameIn(url)} WITH (FORCE)`,
  );
