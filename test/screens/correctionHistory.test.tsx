import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings, pressEnabledButton } from '../appFlows';
import { applyAll, readLatitude, renderReview } from '../correctionFlows';
import { buildPhotoAt } from '../fixtures';
import { renderApp } from '../renderApp';

const MEDIA = [buildPhotoAt('08:30:00'), buildPhotoAt('09:30:00', { lat: 11, lon: 21 })];

async function renderAppliedReview() {
  const app = await renderReview({ media: MEDIA });
  await applyAll();
  await screen.findByText('2 locations updated');
  return app;
}

async function openHistoryFromSettings() {
  await openSettings();
  await pressEnabledButton('Correction history');
}

async function expandBatch() {
  fireEvent.press(await screen.findByText(/locations? changed/));
}

async function confirmUndo(buttonName: string | RegExp) {
  await pressEnabledButton(buttonName);
  await pressEnabledButton('Put back as before');
}

test('history is empty before the first correction', async () => {
  await renderApp();
  await openHistoryFromSettings();
  expect(await screen.findByText('No corrections yet')).toBeOnTheScreen();
});

test('history that cannot be read can be retried', async () => {
  const { services } = await renderApp();
  services.storage.errors.getAllKeys = 'unknown';
  await openHistoryFromSettings();
  await screen.findByText('Couldn’t load your history');
  services.storage.errors = {};
  await pressEnabledButton('Try again');
  expect(await screen.findByText('No corrections yet')).toBeOnTheScreen();
});

test('a batch can be undone after a restart, when its workout is gone', async () => {
  const { services, restartApp } = await renderAppliedReview();
  services.healthSource.permission = 'denied';
  await restartApp();
  await openHistoryFromSettings();

  await confirmUndo(/^Undo all of Morning hike/);

  await screen.findByText('Undone');
  expect(MEDIA.map(({ assetId }) => readLatitude(services, assetId))).toEqual([null, 11]);
});

test('one item can be undone alone', async () => {
  const { services } = await renderAppliedReview();
  await pressEnabledButton('Correction history');
  await expandBatch();

  await confirmUndo('Undo Photo at 09:30');

  await screen.findByText('1 undone');
  expect(MEDIA.map(({ assetId }) => readLatitude(services, assetId))).toEqual([10.018, 11]);
});

test('undo skips an item that was edited elsewhere, and says so', async () => {
  const { services } = await renderAppliedReview();
  services.mediaLibrary.locations.editExternally('08:30:00', { lat: 1, lon: 2 });
  await pressEnabledButton('Correction history');
  await expandBatch();

  await confirmUndo(/^Undo all/);

  await screen.findByText('Its location has changed since, so it was left as it is.');
  expect(MEDIA.map(({ assetId }) => readLatitude(services, assetId))).toEqual([1, 11]);
});

test('after a crash on Android, the file is restored and history holds what was written', async () => {
  const { services, restartApp } = await renderReview({ media: MEDIA, platform: 'android' });
  const { locations } = services.mediaLibrary;
  locations.interruptAfterItemCount = 1;
  await applyAll();
  await waitFor(() => expect(locations.writes).toHaveLength(1));
  await restartApp();

  await screen.findByText('1 file needs restoring');
  await pressEnabledButton('Restore');
  await screen.findByText('1 file restored');
  await openHistoryFromSettings();

  expect(await screen.findByText(/^1 location changed/)).toBeOnTheScreen();
});
