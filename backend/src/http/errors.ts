import {
  errorMessages,
  fields as rules,
  isErrorCode,
  type ErrorCode,
  type ErrorDetail,
} from '@unaga/core';
import type { ErrorRequestHandler, Request } from 'express';
import { ZodError } from 'zod';
import { isForeignKeyViolation, isTransientDatabaseError } from '../db/errors';
import { serializeError } from '../logging';

const UNAVAILABLE_RETRY_MS = 5000;

/** A request that is turned down, with the reason that the caller is told. */
export class Refusal extends Error {
  readonly detail: ErrorDetail;

  constructor(
    readonly status: number,
    code: ErrorCode,
    more: Partial<ErrorDetail> = {},
    readonly retryAfterMs?: number,
  ) {
    super(errorMessages[code]);
    this.detail = { code, message: this.message, ...more };
  }
}

export const fieldRefusal = (status: number, field: string, code: ErrorCode) =>
  new Refusal(status, code, { fields: { [field]: code } });

export const createUnavailableRefusal = () =>
  new Refusal(503, 'server_fault', {}, UNAVAILABLE_RETRY_MS);

function invalidInput({ issues }: ZodError) {
  const faults = issues.map(({ path, message }) => {
    const field = path.join('.') || 'body';
    const known = isErrorCode(message);
    return {
      field,
      code: known ? message : ('invalid_request' as const),
      message: `${field}: ${known ? errorMessages[message] : message}`,
    };
  });
  // Reversed, so that each field keeps its first fault.
  const fields = Object.fromEntries(
    faults
      .slice(0, 20)
      .toReversed()
      .map(({ field, code }) => [field, code]),
  );
  return new Refusal(400, faults[0].code, {
    message: faults[0].message,
    fields,
  });
}

export function refusalFor(error: Error & { status?: number }) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof ZodError) {
    return invalidInput(error);
  }
  if (isTransientDatabaseError(error)) {
    return createUnavailableRefusal();
  }
  // A concurrent request deleted the referenced row after this one's access check.
  if (isForeignKeyViolation(error)) {
    return new Refusal(404, 'not_found');
  }
  // Express marks a body or an address that it cannot read with a status of its own.
  if (error.status && error.status < 500) {
    return new Refusal(
      error.status,
      error.status === 413 ? 'too_large' : 'invalid_request',
    );
  }
  return new Refusal(500, 'server_fault');
}

export const sendErrorResponse: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next,
) => {
  const { status, detail, retryAfterMs } = refusalFor(error);
  // Read by logRequests.
  response.locals.error =
    status >= 500 ? serializeError(error) : { code: detail.code };
  response.set('Cache-Control', 'no-store');
  if (retryAfterMs !== undefined) {
    response.set('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
  }
  response.status(status).json({ error: detail });
};

/** For a row that another request may have deleted a moment ago. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw new Refusal(404, 'not_found');
  }
  return row;
}

/** A path whose `:id` is no id leads nowhere. */
export const idIn = ({ params }: Request) =>
  found(rules.id.safeParse(params.id).data);
