import express from 'express';
import helmet from 'helmet';
import { parseJsonBody } from './http/body';
import { Refusal, sendErrorResponse } from './http/errors';
import { logRequests } from './http/requestLog';
import type { Context } from './http/route';
import { routes } from './routes';

export function createApp(context: Context) {
  const app = express();

  app.set('etag', false);
  app.use(logRequests(context.log), helmet());

  for (const { endpoint, createHandler } of routes) {
    app[endpoint.method](endpoint.path, parseJsonBody, createHandler(context));
  }
  app.use(() => {
    throw new Refusal(404, 'not_found');
  });
  app.use(sendErrorResponse);
  return app;
}
