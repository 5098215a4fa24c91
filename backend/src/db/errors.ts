import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, during a failover
  '25P03', // idle-in-transaction timeout
  '40', // deadlock or serialization failure
  '53', // insufficient resources
  '57', // shutdown, startup or statement timeout
];

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT', // a stopped server removes its Unix socket
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** pg gives these errors no code. */
const DRIVER_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Whether the same query may succeed when it is retried. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException) {
  const { code = '', message } = error;
  if (error instanceof DatabaseError) {
    return TRANSIENT_SQLSTATE_PREFIXES.some(prefix => code.startsWith(prefix));
  }
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PREFIXES.some(prefix => message.startsWith(prefix))
  );
}

export const isForeignKeyViolation = (error: Error) =>
  error instanceof DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
