import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { answerErrors, Refusal } from './http/errors';
import type { Context } from './http/route';
import { routes } from './routes';

export function createApp(context: Context) {
  const app = express();

  app.set('trust proxy', context.proxyHops);
  app.set('etag', false);
  app.use(
    pinoHttp({
      logger: context.log,
      // Headers and bodies hold tokens and PINs, so only these few fields are logged.
      serializers: {
        req: ({ method, url }) => ({ method, url }),
        res: ({ statusCode }) => ({ statusCode }),
      },
    }),
    helmet(),
    express.json({ limit: '128kb' }),
  );

  for (const { endpoint, handlerFor } of routes) {
    app[endpoint.method](endpoint.path, handlerFor(context));
  }
  app.use(() => {
    throw new Refusal(404, 'not_found');
  });
  app.use(answerErrors);
  return app;
}
