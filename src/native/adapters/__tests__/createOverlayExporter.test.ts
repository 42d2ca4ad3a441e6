import { createOverlayExporter } from '../createOverlayExporter';
import { createEmitter } from './createEmitter';

const REQUEST = {
  sourceUri: 'content://media/1',
  mediaType: 'photo',
  plan: { outputSize: { width: 30, height: 40 }, layers: [] },
  outputBaseName: 'Pacepin-1',
  utcOffsetMinutes: 120,
};
const FILE = { uri: 'file:///out.jpg', bytes: 9, usedEncoderFallback: false };

function startExport(controller = new AbortController()) {
  const exportOverlay = jest.fn(async () => ({ ...FILE, width: 30, height: 40 }));
  const module = { exportOverlay, getMaxPhotoPixelCount: () => 5e7, onProgress: createEmitter() };
  const result = createOverlayExporter(module, 'android', {}).exportOverlay(
    { ...REQUEST, captureTime: '2025-06-01T10:30:00+02:00' },
    { signal: controller.signal, onProgress: jest.fn() },
  );
  return { exportOverlay, result };
}

it('sends the capture time in milliseconds', async () => {
  const { exportOverlay, result } = startExport();
  await result;

  expect(JSON.parse(exportOverlay.mock.calls[0][1])).toEqual({
    ...REQUEST,
    captureTimeMs: Date.UTC(2025, 5, 1, 8, 30),
  });
});

it('returns the exported file', async () => {
  expect(await startExport().result).toEqual({
    status: 'completed',
    ...FILE,
    size: { width: 30, height: 40 },
  });
});

it('starts nothing when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const { exportOverlay, result } = startExport(controller);

  expect(await result).toEqual({ status: 'cancelled' });
  expect(exportOverlay).not.toHaveBeenCalled();
});
