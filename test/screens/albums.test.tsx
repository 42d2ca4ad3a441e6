import { act, fireEvent, screen } from '@testing-library/react-native';
import { openWorkout, pressEnabledButton, readStoredRecords, waitUntilAbsent } from '../appFlows';
import { buildPhoto, buildRouteA, buildWorkout } from '../fixtures';
import { flushUpdates, renderApp } from '../renderApp';

const NEW_TITLE = 'Hike 1 Jun 2025';

async function openAlbumPicker(options = {}) {
  const app = await renderApp({
    workouts: [buildWorkout()],
    routes: { 'workout-a': buildRouteA() },
    media: [buildPhoto({ assetId: 'old', captureTime: '2020-01-01T00:00:00Z' })],
    albums: [{ albumId: 'alps', title: 'Alps', assetIds: ['old'] }],
    ...options,
  });
  await openWorkout('workout-a');
  await pressEnabledButton('Link album');
  await flushUpdates();
  const reopenWorkout = async () => {
    await app.restartApp();
    await openWorkout('workout-a');
    await flushUpdates();
  };
  const readLinks = () => readStoredRecords(app.services, 'albumLinks');
  return { ...app.services, reopenWorkout, readLinks };
}

async function pickAlpsAlbum() {
  fireEvent.press(await screen.findByRole('radio', { name: /^Alps/ }));
  await flushUpdates();
}

async function createAlbum() {
  await pressEnabledButton(/^New album/);
  await flushUpdates();
}

test('a picked album stays linked after a restart', async () => {
  const { reopenWorkout } = await openAlbumPicker();
  await pickAlpsAlbum();
  await reopenWorkout();
  await pressEnabledButton('Album linked');
  expect(await screen.findByRole('radio', { name: /^Alps/ })).toBeChecked();
});

test('a double tap creates one album, named after the workout’s date', async () => {
  const { mediaLibrary, readLinks } = await openAlbumPicker({ albums: [] });
  const button = await screen.findByRole('button', { name: /^New album/ });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByRole('radio', { name: `${NEW_TITLE}, Empty`, checked: true });
  expect(mediaLibrary.albums.records).toHaveLength(1);
  expect(readLinks()).toMatchObject([{ albumTitle: NEW_TITLE }]);
});

test('unlinking keeps the album', async () => {
  const { mediaLibrary, readLinks } = await openAlbumPicker();
  await pickAlpsAlbum();
  await pressEnabledButton('Unlink');
  await screen.findByText(/^Unlinked/);
  expect(readLinks()).toEqual([]);
  expect(mediaLibrary.albums.records).toHaveLength(1);
});

test('matched items are added when the user accepts, also on a retry', async () => {
  const { mediaLibrary } = await openAlbumPicker({ media: [buildPhoto()], albums: [] });
  await createAlbum();
  mediaLibrary.failNextCall('addToAlbum');
  await pressEnabledButton('Add to album');
  await screen.findByText('Couldn’t add to the album');
  await pressEnabledButton('Add to album');
  await screen.findByText('Added 1 photo to the album.');
  expect(mediaLibrary.albums.records[0].assetIds).toEqual(['photo-1']);
});

test('declining to add items keeps the link', async () => {
  const { mediaLibrary, readLinks } = await openAlbumPicker({ media: [buildPhoto()], albums: [] });
  await createAlbum();
  await pressEnabledButton('Not now');
  await waitUntilAbsent('Add 1 photo?');
  expect(mediaLibrary.albums.records[0].assetIds).toEqual([]);
  expect(readLinks()).toHaveLength(1);
});

test('Android does not offer to add items', async () => {
  await openAlbumPicker({ platform: 'android', media: [buildPhoto()], albums: [] });
  await createAlbum();
  await screen.findByRole('button', { name: 'Unlink' });
  expect(screen.queryByText(/^Add /)).toBeNull();
});

test('a deleted album clears the link and says so', async () => {
  const { mediaLibrary, reopenWorkout, readLinks } = await openAlbumPicker();
  await pickAlpsAlbum();
  mediaLibrary.albums.records = [];
  await reopenWorkout();
  expect(await screen.findByText(/“Alps” was deleted/)).toBeOnTheScreen();
  expect(readLinks()).toEqual([]);
});

test('a renamed album stays linked under its new title', async () => {
  const { mediaLibrary, reopenWorkout, readLinks } = await openAlbumPicker();
  await pickAlpsAlbum();
  mediaLibrary.albums.records[0].title = 'Dolomites';
  await reopenWorkout();
  expect(readLinks()).toMatchObject([{ albumId: 'alps', albumTitle: 'Dolomites' }]);
});

test('limited access keeps the link and explains that albums need full access', async () => {
  const { mediaLibrary, reopenWorkout, readLinks } = await openAlbumPicker();
  await pickAlpsAlbum();
  mediaLibrary.assets.access = 'limited';
  await reopenWorkout();
  await pressEnabledButton('Album linked');
  expect(await screen.findByText('Albums need full photo access')).toBeOnTheScreen();
  expect(readLinks()).toHaveLength(1);
});

test('a failed album query keeps the link', async () => {
  const { mediaLibrary, reopenWorkout, readLinks } = await openAlbumPicker();
  await pickAlpsAlbum();
  mediaLibrary.errors.listAlbums = 'unknown';
  await reopenWorkout();
  await screen.findByText('Couldn’t check the linked album.');
  expect(readLinks()).toHaveLength(1);
});

test('a new Android album stays linked before its first export', async () => {
  const { reopenWorkout, readLinks } = await openAlbumPicker({ platform: 'android' });
  await createAlbum();
  await reopenWorkout();
  expect(readLinks()).toMatchObject([{ albumTitle: NEW_TITLE }]);
});

test('an Android album that held items and is gone clears the link', async () => {
  const { mediaLibrary, readLinks } = await openAlbumPicker({ platform: 'android' });
  await createAlbum();
  const [{ albumId }] = readLinks();
  mediaLibrary.albums.insertAssets(albumId, ['old']);
  await screen.findByText('This workout’s overlays are saved here.');
  mediaLibrary.albums.deleteAlbum(albumId);
  expect(await screen.findByText(/was deleted/)).toBeOnTheScreen();
});

test('a failed album list offers a retry', async () => {
  await openAlbumPicker({ prepare: ({ mediaLibrary }) => mediaLibrary.failNextCall('listAlbums') });
  await pressEnabledButton('Try again');
  expect(await screen.findByText('Alps')).toBeOnTheScreen();
});

test('a link that cannot be stored is reported', async () => {
  const { storage } = await openAlbumPicker();
  storage.errors.setItem = 'storageFull';
  await pickAlpsAlbum();
  expect(await screen.findByText(/Couldn’t link the album.*out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Alps/ })).not.toBeChecked();
});
