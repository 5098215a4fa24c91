import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { createLimits } from './auth/limits';
import { createTokens } from './auth/tokens';
import { answerErrors, Refusal } from './http/errors';
import { routes } from './routes';
import type { Services } from './services';

export async function createApp(services: Services) {
  const context = {
    ...services,
    tokens: await createTokens(services),
    limits: createLimits(services.pool),
  };
  const app = express();

  app.set('trust proxy', services.proxyHops);
  app.set('etag', false);
  app.use(
    pinoHttp({
      logger: services.log,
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
