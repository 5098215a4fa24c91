import { startBackend } from '../../../dev/server/backend';

const [databaseUrl, time] = process.argv.slice(2);
const backend = await startBackend(databaseUrl, 0, {
  now: () => new Date(time),
});

process.once('disconnect', backend.stop);
process.send(backend.url);
