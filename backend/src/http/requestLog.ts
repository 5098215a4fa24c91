import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line per request. It names the route's pattern, since a client can put anything in a URL, header or body. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.once('close', () => {
      log[response.statusCode >= 500 ? 'error' : 'info'](
        {
          method: request.method,
          route: request.route?.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startedAt),
          error: response.locals.error,
        },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
