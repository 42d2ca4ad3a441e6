import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createProjector } from '../../src/domain/mercator';
import type { MapRegion, Size } from '../../src/domain/types';
import { openWorkout, pressEnabledButton, readStoredRecords, spendUnlock } from '../appFlows';
import { buildPhoto, buildVideo, toIsoTime } from '../fixtures';
import {
  confirmSave,
  createOverlay,
  listExportedTexts,
  listPreviewTexts,
  openEditor,
  openReview,
  pressControl,
  renderOverlayApp,
  saveOverlay,
} from '../overlayFlows';
import { flushUpdates } from '../renderApp';

const FREE_USER = { ownedProducts: [] };
const CLOUD_VIDEO = buildVideo({ isCloudOnly: true });

test('acceptance check 4: an unlocked workout exports five photos and a GPX file, with six records', async () => {
  const minutes = [10, 20, 30, 40, 50];
  const media = minutes.map(minute =>
    buildPhoto({ assetId: `photo-${minute}`, captureTime: toIsoTime(`08:${minute}:00`) }),
  );
  const { services } = await renderOverlayApp(undefined, { ...FREE_USER, media });
  await spendUnlock('workout-a');
  await openWorkout('workout-a');

  for (const minute of minutes) {
    await pressEnabledButton(`Pin: Photo at 08:${minute}`);
    await createOverlay();
    await saveOverlay();
    await pressEnabledButton('Back');
  }
  await pressEnabledButton('Export GPX');
  await pressEnabledButton('Review and share');
  await pressEnabledButton('Share full route');

  await waitFor(() => expect(readStoredRecords(services, 'exportHistory')).toHaveLength(6));
  const kinds = readStoredRecords(services, 'exportHistory').map(record => record.kind);
  expect(kinds).toEqual(['photo', 'photo', 'photo', 'photo', 'photo', 'gpx']);
  expect(services.mediaLibrary.savedOutputs.map(output => output.fileName)).toEqual(
    minutes.map(minute => `Pacepin-2025-06-01-08${minute}00.jpg`),
  );
  expect(services.shareService.sharedFiles).toHaveLength(1);
}, 120_000);

test('acceptance check 5: a free export carries the brand mark, and its toggle is hidden', async () => {
  const services = await openEditor(buildPhoto(), FREE_USER);
  await pressControl('tab', 'Metrics');
  expect(screen.queryByRole('switch', { name: 'Show Pacepin name' })).toBeNull();

  await pressEnabledButton('Save');
  await pressEnabledButton('Unlock workout');
  await confirmSave();

  expect(listExportedTexts(services)).toContain('Pacepin');
});

test('acceptance check 6: Pro saves without the mark, and the mark returns when Pro expires', async () => {
  const { services, restartApp } = await renderOverlayApp(buildPhoto(), FREE_USER);
  await spendUnlock('workout-a');
  services.billing.account.ownedProducts = ['monthly'];
  await restartApp();
  await openWorkout('workout-a');
  await createOverlay();
  await pressControl('tab', 'Metrics');
  await pressControl('switch', 'Show Pacepin name');

  await saveOverlay();
  expect(listExportedTexts(services)).toContain('DISTANCE');
  expect(listExportedTexts(services)).not.toContain('Pacepin');

  // The store sends no event, so only a read at save time finds the expiry.
  services.billing.account.ownedProducts = [];
  await saveOverlay();
  expect(services.mediaLibrary.savedOutputs).toHaveLength(2);
  expect(listExportedTexts(services)).toContain('Pacepin');
  expect(listPreviewTexts()).toContain('Pacepin');
});

test('acceptance check 7: on cellular with Wi-Fi only, Save states the size before any download', async () => {
  const services = await openEditor(CLOUD_VIDEO, { networkType: 'cellular' });
  expect(screen.getByText('Original: 84 MB, downloads on save')).toBeOnTheScreen();

  await openReview();

  expect(screen.getByText(/Wi-Fi only. This one would use 84 MB of mobile data/)).toBeOnTheScreen();
  expect(services.mediaLibrary.listCalls('requestOriginal')).toEqual([]);
  await confirmSave('Download and save');
  expect(services.mediaLibrary.downloadedAssetIds).toEqual(['video-1']);
});

test('acceptance check 8: offline, the preview of a cloud video plays and Save says to connect', async () => {
  const services = await openEditor(CLOUD_VIDEO, { ...FREE_USER, networkType: 'offline' });

  await pressEnabledButton('Play');
  fireEvent(screen.getByTestId('video'), 'progress', { currentTime: 12 });
  expect(screen.getByTestId('video')).toHaveProp('paused', false);
  expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen();

  await openReview();
  expect(screen.getByText('Original needs download; connect to continue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to library' })).toBeDisabled();
  expect(readStoredRecords(services, 'unlocks')).toEqual([]);
});

test('acceptance check 9: scrubbing to the midpoint centres Follow Me on the interpolated position', async () => {
  const services = await openEditor(buildVideo({ durationS: 70 }));
  await pressControl('radio', 'Follow Me');

  fireEvent(screen.getByLabelText('Video position'), 'valueChange', 35);
  await flushUpdates();

  // 08:30:35 lies halfway between two route points.
  const expectedPosition = { lat: 10.01835, lon: 20 };
  const lastCapture = services.mapTileSource.listCalls('captureMap').at(-1);
  const [region, , sizePx] = lastCapture as [MapRegion, string, Size];
  const pixel = createProjector(region, sizePx)(expectedPosition);
  const mapLength = StyleSheet.flatten(screen.getByTestId('overlay-map-group').props.style).width;
  const [{ translateX }, { translateY }] = StyleSheet.flatten(
    screen.getByTestId('overlay-tile-0').props.style,
  ).transform;
  expect(translateX / mapLength + pixel.x / 1000).toBeCloseTo(0.5, 3);
  expect(translateY / mapLength + pixel.y / 1000).toBeCloseTo(0.5, 3);
});
