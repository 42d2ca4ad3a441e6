export default function tearDownPreviewServer() {
  globalThis.stopPreviewServer();
}
