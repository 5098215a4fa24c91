import type { ErrorDetail } from '@unaga/core';

export class ApiError extends Error {
  constructor(
    /** Null when no answer came from Unaga's own server: a timeout, or a Wi-Fi login page. */
    readonly status: number | null,
    readonly detail: ErrorDetail,
    readonly retryAfterMs = 0,
  ) {
    super(detail.message);
  }
}

export const unreachable = (retryAfterMs = 0) =>
  new ApiError(
    null,
    {
      code: 'unreachable',
      message: 'The server could not be reached.',
    },
    retryAfterMs,
  );

export const detailOf = (error: unknown): ErrorDetail =>
  error instanceof ApiError
    ? error.detail
    : { code: 'device_fault', message: String(error) };

export const isUnauthorised = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401;
