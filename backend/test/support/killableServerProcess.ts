import { pino } from 'pino';
import { startBackend } from '../../../dev/server/backend';

let nowMs = Number(process.argv[3]);
const backend = await startBackend(process.argv[2], 0, {
  now: () => new Date(nowMs),
  log: pino({ level: 'silent' }),
  proxyHops: 1,
});

process.on('message', timeMs => {
  nowMs = timeMs;
  process.send('time set');
});
process.once('disconnect', () => process.exit());
process.send(backend.url);
