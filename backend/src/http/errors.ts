import {
  errorMessages,
  fields as rules,
  isErrorCode,
  type ErrorCode,
  type ErrorDetail,
} from '@unaga/core';
import type { ErrorRequestHandler, Request } from 'express';
import { ZodError } from 'zod';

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
  // Express marks a body or an address that it cannot read with a status of its own.
  if (error.status && error.status < 500) {
    return new Refusal(
      error.status,
      error.status === 413 ? 'too_large' : 'invalid_request',
    );
  }
  return new Refusal(500, 'server_fault');
}

export const answerErrors: ErrorRequestHandler = (
  error: Error,
  request,
  response,
  _next,
) => {
  const { status, detail, retryAfterMs } = refusalFor(error);
  if (status >= 500) {
    // Only the stack: a database error's other fields quote the row.
    request.log.error({ stack: error.stack }, 'request failed');
  }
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
