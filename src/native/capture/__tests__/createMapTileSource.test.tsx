import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { mapHandle } from '../../map/__tests__/reactNativeMaps';
import { CaptureHost } from '../CaptureHost';
import { CaptureSurface } from '../CaptureSurface';
import { createMapTileSource } from '../createMapTileSource';

jest.mock('react-native-maps', () => require('../../map/__tests__/reactNativeMaps'));

const REGION = { center: { lat: 47, lon: 8 }, mercatorWidth: 0.0001 };
const CAPTURE = { uri: 'file:///map.png', width: 600, height: 680 };

const queryMap = () => screen.queryByTestId('map', { includeHiddenElements: true });
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

function setUpTileSource({ hasKey = true, isBlank = false, networkType = 'wifi' } = {}) {
  const surface = new CaptureSurface();
  const releaseFile = jest.fn();
  const tileSource = createMapTileSource(
    { hasMapsKey: () => hasKey, captureMapView: async () => ({ ...CAPTURE, isBlank }) },
    surface,
    { getNetworkType: async () => networkType },
    { releaseFile },
  );
  render(<CaptureHost surface={surface} />);
  const startCapture = (style = 'muted') =>
    tileSource.captureMap(REGION, style, { width: 600, height: 600 }).catch(error => error.code);
  return { startCapture, releaseFile };
}

async function loadTiles(zoomChange = 0) {
  await advanceTime(0);
  mapHandle.getCamera.mockResolvedValue({ zoom: queryMap().props.initialCamera.zoom + zoomChange });
  fireEvent(queryMap(), 'mapLoaded');
  await advanceTime(500);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('captures the loaded map with a strip for the logo, then unmounts it', async () => {
  const result = setUpTileSource().startCapture();

  await loadTiles();

  expect(await result).toEqual({
    uri: CAPTURE.uri,
    size: { width: 600, height: 680 },
    regionRect: { x: 0, y: 0, width: 600, height: 600 },
    attributionRect: { x: 0, y: 600, width: 240, height: 80 },
  });
  expect(queryMap()).toBeNull();
});

it('mounts the next map only after the first has timed out', async () => {
  const { startCapture } = setUpTileSource();
  const firstResult = startCapture('muted');
  startCapture('satellite');

  await advanceTime(7000);
  expect(queryMap().props.mapType).toBe('standard');

  await advanceTime(2000);
  expect(await firstResult).toBe('timeout');
  expect(queryMap().props.mapType).toBe('satellite');
});

it('rejects a blank capture and removes its file', async () => {
  const { startCapture, releaseFile } = setUpTileSource({ isBlank: true });
  const result = startCapture();

  await loadTiles();

  expect(await result).toBe('unavailable');
  expect(releaseFile).toHaveBeenCalledWith(CAPTURE.uri);
});

it('rejects a map whose zoom was clamped', async () => {
  const result = setUpTileSource().startCapture();

  await loadTiles(-1);

  expect(await result).toBe('unavailable');
});

it.each([
  [{ hasKey: false }, 'unavailable'],
  [{ networkType: 'offline' }, 'offline'],
])('mounts no map with %j', async (options, expectedCode) => {
  expect(await setUpTileSource(options).startCapture()).toBe(expectedCode);
  expect(queryMap()).toBeNull();
});
