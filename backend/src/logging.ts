import { pick } from 'es-toolkit';
import { Logger as WorkerLogger } from 'graphile-worker';
import { DatabaseError } from 'pg';
import type { Logger } from 'pino';
import { isTransientDatabaseError } from './db/errors';

/** An error whose message contains no user data. */
export class LoggableError extends Error {}

/**
 * Returns the parts of `error` that may be logged. A message can quote the value that caused it
 * (`invalid input syntax for type uuid: "…"`) and pg's `detail` quotes whole rows, so both are left out.
 */
export function serializeError(error: NodeJS.ErrnoException) {
  const hasSafeMessage =
    error instanceof LoggableError || isTransientDatabaseError(error);
  return {
    type: error.constructor.name,
    code: error.code,
    message: hasSafeMessage ? error.message : undefined,
    ...(error instanceof DatabaseError &&
      pick(error, ['table', 'column', 'constraint', 'routine'])),
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  };
}

export const createWorkerLogger = (log: Logger) =>
  new WorkerLogger(
    () => (level, message) =>
      log[level === 'warning' ? 'warn' : level](message),
  );
