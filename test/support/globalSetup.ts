import { startTestBackend } from '../../backend/test/support/server';
import { backendForPreview } from '../../dev/server/previewPlugin';
import { servePreview } from './preview';

/** Starts the real server and the preview, and returns the way to stop them. */
export default async function startEverything() {
  const backend = await startTestBackend();
  const preview = await servePreview([backendForPreview(backend)]).catch(
    async error => {
      await backend.stop();
      throw error;
    },
  );
  process.env.API_URL = backend.url;
  process.env.API_DATABASE_URL = backend.databaseUrl;
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    await preview.stop();
    await backend.stop();
  };
}
