import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, createLogger, preview } from 'vite';

const configFile = fileURLToPath(
  new URL('../../dev/vite.config.ts', import.meta.url),
);

/** Omits the WebSocket proxy errors that a closing browser causes. */
function createFilteredLogger() {
  const logger = createLogger('error');
  return {
    ...logger,
    error(message, options) {
      const isSocketReset =
        message.includes('ws proxy') &&
        ['ECONNRESET', 'EPIPE'].includes(options?.error?.code);
      if (!isSocketReset) {
        logger.error(message, options);
      }
    },
  };
}

/** Serves a production build of the browser preview on a free port. */
export async function servePreview(plugins = []) {
  const outDir = await mkdtemp(join(tmpdir(), 'unaga-preview-'));
  const config = {
    configFile,
    logLevel: 'error',
    build: { outDir, emptyOutDir: true, reportCompressedSize: false },
  } as const;
  await build(config);
  const server = await preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0 },
    customLogger: createFilteredLogger(),
    plugins,
  });

  return {
    url: server.resolvedUrls.local[0],
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
