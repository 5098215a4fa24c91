import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import { createViteLogger } from '../../dev/server/viteLogger';

const configFile = fileURLToPath(
  new URL('../../dev/vite.config.ts', import.meta.url),
);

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
    customLogger: createViteLogger('error'),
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
