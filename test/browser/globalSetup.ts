import { startPreviewServer } from './previewServer';

export default async function setUpPreviewServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  globalThis.stopPreviewServer = server.stop;
}
