import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { ensureSampleFamily } from '../sample/family';
import { SAMPLE_PIN, sampleChildren, sampleParent } from '../sample/logins';
import { startBackend } from './backend';
import { configuredDatabaseUrl } from './database';
import { createDevClock } from './devClock';
import { backendForPreview } from './previewPlugin';
import { createViteLogger } from './viteLogger';

const clock = createDevClock();
const backend = await startBackend(
  configuredDatabaseUrl(),
  Number(process.env.PORT ?? 3000),
  { now: clock.now },
).catch(error => {
  if (error.code !== 'EADDRINUSE') {
    throw error;
  }
  console.error(
    `Port ${error.port} is in use: stop what is using it, or set PORT.`,
  );
  process.exit(1);
});
await clock.loadOffset(backend.pool);
await ensureSampleFamily(backend);

const preview = await createServer({
  configFile: fileURLToPath(new URL('../vite.config.ts', import.meta.url)),
  plugins: [backendForPreview(backend), clock.createPlugin(backend.pool)],
  customLogger: createViteLogger('warn'),
});
await preview.listen();
const address = preview.resolvedUrls?.local[0];

console.log(`
Unaga is running. Ctrl-C stops it.

  Both phones    ${address}
  Parent alone   ${address}phone.html?phone=parent
  Child alone    ${address}phone.html?phone=child
  Exercises      ${address}gallery.html
  API            ${backend.url}
  Mail           ${backend.inbox.url}, shown beside the phones

  Parent         ${sampleParent.email}  password ${sampleParent.password}`);
for (const { nickname, age, code, daysOfHistory } of sampleChildren) {
  console.log(
    `  ${`${nickname}, ${age}`.padEnd(15)}code ${code}  PIN ${SAMPLE_PIN}${daysOfHistory > 0 ? '' : '  (yet to take the test)'}`,
  );
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await preview.close();
    await backend.stop();
    process.exit();
  });
}
