import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, ListenOptions } from 'node:net';
import { createApp } from './app';
import { startJobs } from './jobs/runner';
import { migrate } from './migrate';
import type { Services } from './services';

export async function startServer(services: Services, address: ListenOptions) {
  await migrate(services);
  const jobs = await startJobs(services);
  const server = createServer(await createApp(services)).listen(address);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** Lets the requests under way finish. */
    async stop() {
      await once(server.close(), 'close');
      await jobs.stop();
    },
  };
}
