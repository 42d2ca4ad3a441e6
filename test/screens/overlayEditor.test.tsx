import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DEVICE_SIZES } from '../../dev/preview/devices';
import { openSettings, openWorkout, pressEnabledButton, readStoredRecords } from '../appFlows';
import { buildPhoto, buildRouteA, buildVideo, toIsoTime } from '../fixtures';
import {
  createOverlay,
  getLastPlan,
  listPreviewTexts,
  openEditor,
  pressControl,
  readPreviewMapFrame,
  renderOverlayApp,
  saveOverlay,
  storeDownloadPolicy,
} from '../overlayFlows';
import { flushUpdates, setWindowSize } from '../renderApp';

const UNCACHED_CLOUD_VIDEO = buildVideo({ isCloudOnly: true, hasCachedPreview: false });

async function fireGesture(testId: string, change: object) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { state: State.ACTIVE, ...change },
      { state: State.END, ...change },
    ]),
  );
  await flushUpdates();
}

describe('preview', () => {
  it('shows the default metrics at the capture time', async () => {
    await openEditor();
    expect(listPreviewTexts()).toEqual(expect.arrayContaining(['2.00', '30:00', '590']));
  });

  it('shows the metrics at the time that a camera clock offset gives', async () => {
    const data = [{ workoutId: 'workout-a', assetIds: ['photo-1'], offsetS: -3780 }];
    await openEditor(buildPhoto({ captureTime: toIsoTime('09:33:00') }), {
      storedValues: { 'clockOffsets/workout-a': JSON.stringify({ version: 1, data }) },
    });
    expect(listPreviewTexts()).toEqual(expect.arrayContaining(['2.00', '30:00', '590']));
  });

  it('adds and removes metrics', async () => {
    await openEditor();
    await pressControl('tab', 'Metrics');
    await pressControl('checkbox', 'Heart rate');
    await pressControl('checkbox', 'Distance');
    expect(listPreviewTexts()).toContain('115');
    expect(listPreviewTexts()).not.toContain('2.00');
  });

  it('follows the playhead without rendering the controls again', async () => {
    await openEditor(buildVideo());
    const sliderProps = screen.getByLabelText('Overlay size').props;
    await pressEnabledButton('Play');
    fireEvent(screen.getByTestId('video'), 'progress', { currentTime: 45.5 });
    expect(listPreviewTexts()).toContain('30:45');
    expect(screen.getByLabelText('Overlay size').props).toBe(sliderProps);
  });

  it('plays from the start again after the end', async () => {
    await openEditor(buildVideo());
    await pressEnabledButton('Play');
    fireEvent(screen.getByTestId('video'), 'end');
    await pressEnabledButton('Play');
    expect(screen.getByText('0:00 / 1:00')).toBeOnTheScreen();
  });

  it('keeps playing when the window rotates', async () => {
    await openEditor(buildVideo());
    await pressEnabledButton('Play');
    setWindowSize(DEVICE_SIZES.landscape);
    expect(await screen.findByRole('switch', { name: 'Hide start and end' })).toBeOnTheScreen();
    expect(screen.getByTestId('video')).toHaveProp('paused', false);
  });

  it('offers a retry when the preview fails', async () => {
    const services = await openEditor(buildPhoto(), {
      prepare: fakes => (fakes.mediaLibrary.errors.getPreview = 'unknown'),
    });
    await screen.findByText(/The preview couldn’t be loaded/);
    delete services.mediaLibrary.errors.getPreview;
    await pressEnabledButton('Try again');
    await waitFor(() => expect(screen.queryAllByText(/couldn’t be loaded/).length).toBe(0));
  });
});

describe('a cloud video with no local preview', () => {
  it.each([
    ['off', 'wifi'],
    ['wifi', 'cellular'],
  ] as const)('uses no network with setting %s on %s', async (policy, networkType) => {
    const storedValues = storeDownloadPolicy(policy);
    const { mediaLibrary } = await openEditor(UNCACHED_CLOUD_VIDEO, { networkType, storedValues });
    expect(mediaLibrary.listCalls('getPreview')).toEqual([['video-1', { allowNetwork: false }]]);
    expect(mediaLibrary.listCalls('requestOriginal')).toEqual([]);
  });

  it('streams a preview, not the original, on Wi-Fi', async () => {
    const { mediaLibrary } = await openEditor(UNCACHED_CLOUD_VIDEO);
    expect(await screen.findByTestId('video')).toBeOnTheScreen();
    expect(mediaLibrary.downloadedAssetIds).toEqual([]);
  });

  it('plays the overlay over a still while offline', async () => {
    await openEditor(UNCACHED_CLOUD_VIDEO, { networkType: 'offline' });
    await pressEnabledButton('Play');
    await waitFor(() => expect(listPreviewTexts()).not.toContain('30:00'));
    expect(screen.getByText(/plays over a still/)).toBeOnTheScreen();
  });
});

describe('placement', () => {
  it('keeps a dragged overlay inside the media', async () => {
    const services = await openEditor();
    await fireGesture('overlay-pan', { translationX: 5000, translationY: -5000 });
    expect(readStoredRecords(services, 'overlayPrefs')).toMatchObject([{ xPct: 100, yPct: 0 }]);
  });

  it.each([
    [1.2, '42%'],
    [9, '60%'],
    [0.1, '15%'],
  ])('resizes by a pinch of %d to %s', async (scale, expected) => {
    await openEditor();
    await fireGesture('overlay-pinch', { scale });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  // The library reports upright sizes. Turning the pixels is the native exporter's job.
  it.each([
    [
      'a 4K clip rotated by 90° or 270°',
      buildVideo({ width: 2160, height: 3840, durationS: 5 }),
      1426,
    ],
    [
      'a 4K clip rotated by 0° or 180°',
      buildVideo({ width: 3840, height: 2160, durationS: 5 }),
      3106,
    ],
    ['a photo with EXIF orientation 5 to 8', buildPhoto({ width: 2160, height: 3840 }), 1426],
    ['a photo with EXIF orientation 1 to 4', buildPhoto({ width: 3840, height: 2160 }), 3106],
  ])('field case 12: %s gets a 648 px map at the top right', async (_name, item, expectedX) => {
    const services = await openEditor(item);
    fireEvent(screen.getByLabelText('Overlay size'), 'valueChange', 30);
    await pressControl('tab', 'Shape');
    await pressControl('radio', 'Top right');
    await saveOverlay();

    const { outputSize, layers } = getLastPlan(services);
    expect(outputSize).toEqual({ width: item.width, height: item.height });
    expect(layers[0].mask?.rect).toEqual({ x: expectedX, y: 86, width: 648, height: 648 });
    const { x, y, size } = readPreviewMapFrame();
    expect([x, y, size].map(length => Math.round(length * 2160))).toEqual([expectedX, 86, 648]);
  });
});

describe('base map', () => {
  it('falls back to the plain background, says so, and reloads', async () => {
    await openEditor(buildPhoto(), {
      prepare: fakes => fakes.mapTileSource.failNextCall('captureMap', 'timeout'),
    });
    expect(screen.getByText(/The map didn’t load/)).toBeOnTheScreen();
    expect(screen.getByTestId('overlay-backdrop')).toBeOnTheScreen();
    await pressEnabledButton('Reload map');
    expect(await screen.findByTestId('overlay-attribution')).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    const services = await openEditor(buildPhoto(), { networkType: 'offline' });
    act(() => services.networkMonitor.setNetworkType('wifi'));
    expect(await screen.findByTestId('overlay-attribution')).toBeOnTheScreen();
  });

  it('captures nothing without a Maps key', async () => {
    const services = await openEditor(buildPhoto(), {
      prepare: fakes => (fakes.mapTileSource.isConfigured = false),
    });
    expect(screen.getByText(/Maps aren’t available/)).toBeOnTheScreen();
    expect(services.mapTileSource.listCalls('captureMap')).toEqual([]);
  });

  it('is restricted to Route only by the configuration', async () => {
    const services = await openEditor(buildPhoto(), { config: { isOverlayBaseMapEnabled: false } });
    expect(screen.queryByRole('radio', { name: 'Satellite' })).toBeNull();
    expect(services.mapTileSource.listCalls('captureMap')).toEqual([]);
  });

  it('exports the images that the preview shows', async () => {
    const services = await openEditor();
    await saveOverlay();
    expect(services.mapTileSource.listCalls('captureMap')).toHaveLength(1);
    expect(getLastPlan(services).layers[0].imageUri).toMatch(/map-muted/);
  });

  it('releases its files on leaving, also those of an unfinished capture', async () => {
    const services = await openEditor();
    const resumeCaptures = services.mapTileSource.suspendCalls('captureMap');
    await pressControl('radio', 'Satellite');
    await pressEnabledButton('Back');
    resumeCaptures();
    await flushUpdates();
    await waitFor(() => expect(services.fileStorage.files.size).toBe(0));
  });
});

describe('hidden start and end', () => {
  const photoAtStart = buildPhoto({ captureTime: toIsoTime('08:01:00') });

  it('explains a missing marker and offers to show the ends', async () => {
    await openEditor(photoAtStart);
    expect(screen.queryByTestId('overlay-marker')).toBeNull();
    await pressEnabledButton('Show ends');
    expect(await screen.findByTestId('overlay-marker')).toBeOnTheScreen();
  });

  it('hides the ends again in the next overlay', async () => {
    await openEditor(photoAtStart);
    await pressEnabledButton('Show ends');
    await pressEnabledButton('Back');
    await createOverlay();
    expect(screen.getByText(/your position isn’t marked/)).toBeOnTheScreen();
  });

  it('requests no tiles for a route that is too short to hide', async () => {
    const routes = { 'workout-a': buildRouteA().slice(0, 20) };
    const services = await openEditor(photoAtStart, { routes });
    expect(screen.getByText(/too short to hide its start and end/)).toBeOnTheScreen();
    expect(services.mapTileSource.listCalls('captureMap')).toEqual([]);
  });
});

describe('preferences', () => {
  it('keeps the look after a restart', async () => {
    const { restartApp } = await renderOverlayApp();
    await openWorkout('workout-a');
    await createOverlay();
    await pressControl('radio', 'Satellite');
    await restartApp();
    await openWorkout('workout-a');
    await createOverlay();
    expect(screen.getByRole('radio', { name: 'Satellite' })).toBeChecked();
  });

  it('applies a change that cannot be stored, and says so', async () => {
    const services = await openEditor();
    services.storage.errors.setItem = 'storageFull';
    await pressControl('radio', 'Satellite');
    expect(screen.getByRole('radio', { name: 'Satellite' })).toBeChecked();
    expect(await screen.findByText(/couldn’t be kept for next time/)).toBeOnTheScreen();
  });

  it('edits the defaults in Settings, with a live sample', async () => {
    const { services } = await renderOverlayApp();
    await openSettings();
    await pressEnabledButton('Overlay defaults');
    await pressControl('tab', 'Metrics');
    await pressControl('checkbox', 'Heart rate');
    await pressControl('tab', 'Privacy');
    await pressControl('switch', 'Hide start and end');
    expect(listPreviewTexts()).toContain('142');
    expect(readStoredRecords(services, 'overlayPrefs')).toMatchObject([{ hideRouteEnds: false }]);
  });

  it('resets the defaults, with an undo', async () => {
    await renderOverlayApp();
    await openSettings();
    await pressEnabledButton('Overlay defaults');
    await pressControl('radio', 'Standard');
    await pressEnabledButton('Reset');
    expect(screen.getByRole('radio', { name: 'Muted' })).toBeChecked();
    await pressEnabledButton('Undo');
    expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked();
  });
});

describe('items that cannot take an overlay', () => {
  it.each([
    [buildVideo({ durationS: 3601 }), 'This video is too long'],
    [buildPhoto({ width: 0, height: 0 }), 'This item can’t be opened'],
  ])('refuses item %# before loading anything', async (item, expectedTitle) => {
    const { services } = await renderOverlayApp(item);
    await openWorkout('workout-a');
    await pressEnabledButton('Create overlay');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(services.mapTileSource.listCalls('captureMap')).toEqual([]);
  });
});
