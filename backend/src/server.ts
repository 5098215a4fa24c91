import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, ListenOptions } from 'node:net';
import { createApp } from './app';
import { createLimits } from './auth/limits';
import { createTokens } from './auth/tokens';
import { startJobs } from './jobs/runner';
import { createLive } from './live/live';
import { serveSockets } from './live/sockets';
import { migrate } from './migrate';
import type { Services } from './services';

export async function startServer(services: Services, address: ListenOptions) {
  await migrate(services);
  const context = {
    ...services,
    tokens: await createTokens(services),
    limits: createLimits(services.pool),
    live: await createLive(services),
  };
  const jobs = await startJobs(context);
  const server = createServer(createApp(context));
  const sockets = serveSockets(server, context);
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** Lets the requests under way finish. */
    async stop() {
      await sockets.stop();
      await jobs.stop();
    },
  };
}
