import { once } from 'node:events';
import { createServer, type ServerOptions } from 'node:http';
import type { AddressInfo, ListenOptions } from 'node:net';
import stoppable from 'stoppable';
import { createApp } from './app';
import { createLimits } from './auth/limits';
import { createTokens } from './auth/tokens';
import { serveChat } from './chat/serveChat';
import { startJobs } from './jobs/runner';
import { createLive } from './live/live';
import { serveSockets } from './live/sockets';
import { migrateDatabase } from './migrate';
import type { Services } from './services';

const DRAIN_TIMEOUT_MS = 8000;

const httpOptions: ServerOptions = {
  headersTimeout: 20_000,
  requestTimeout: 60_000,
  // Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it closes.
  keepAliveTimeout: 75_000,
};

export async function startServer(services: Services, address: ListenOptions) {
  await migrateDatabase(services);
  const context = {
    ...services,
    tokens: createTokens(services),
    limits: createLimits(services),
    live: await createLive(services),
  };
  const jobs = await startJobs(context);
  const server = stoppable(
    createServer(httpOptions, createApp(context)),
    DRAIN_TIMEOUT_MS,
  );
  const sockets = serveSockets(server, context);
  serveChat(context);
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** Closes sockets and idle connections, and waits for in-flight requests and jobs. */
    async stop() {
      server.stop();
      await Promise.all([sockets.stop(), jobs.stop()]);
    },
  };
}
