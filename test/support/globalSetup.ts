import { servePreview } from './preview';

export default async function globalSetup() {
  const preview = await servePreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
