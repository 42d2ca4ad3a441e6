import { screen } from '@testing-library/react-native';
import { pressEnabledButton, waitUntilAbsent } from '../appFlows';
import {
  applyAll,
  buildPhotoSeries,
  confirmSelection,
  findRow,
  readLatitude,
  renderReview,
} from '../correctionFlows';
import { buildPhotoAt, buildRouteA } from '../fixtures';
import { flushUpdates } from '../renderApp';

const MEDIA = [buildPhotoAt('08:30:00'), buildPhotoAt('09:30:00', { lat: 11, lon: 21 })];

async function openConfirmation() {
  await pressEnabledButton('Select all');
  await pressEnabledButton(/^Apply to/);
  await screen.findByText('Update 2 photos?');
}

test('the confirmation counts added, replaced and estimated locations', async () => {
  const inaccurateRoute = buildRouteA().map(point => ({ ...point, hAccM: 80 }));
  await renderReview({ media: MEDIA, routes: { 'workout-a': inaccurateRoute } });
  await openConfirmation();

  expect(screen.getByText('1 location added')).toBeOnTheScreen();
  expect(screen.getByText('1 location replaced')).toBeOnTheScreen();
  expect(screen.getByText('2 of these are estimated')).toBeOnTheScreen();
});

test('cancelling the confirmation writes nothing', async () => {
  const { services } = await renderReview({ media: MEDIA });
  await openConfirmation();
  await pressEnabledButton('Cancel');
  await waitUntilAbsent('Update 2 photos?');

  expect(services.mediaLibrary.listCalls('requestWriteAccess')).toEqual([]);
});

test('an item edited elsewhere during the confirmation is skipped, and says so', async () => {
  const { services } = await renderReview({ media: MEDIA });
  await openConfirmation();
  services.mediaLibrary.locations.editExternally('08:30:00', { lat: 1, lon: 2 });
  await flushUpdates();
  await pressEnabledButton('Update locations');

  await screen.findByText('1 location updated · 1 skipped: changed since');
  expect(await findRow('08:30')).toHaveAccessibleName(/Skipped/);
  expect(readLatitude(services, '08:30:00')).toBe(1);
});

test('a route that changes during the confirmation does not change what is written', async () => {
  const { services } = await renderReview({ media: MEDIA });
  await openConfirmation();
  const movedRoute = buildRouteA().map(point => ({ ...point, lat: point.lat + 1 }));
  services.healthSource.setRoute('workout-a', movedRoute);
  await screen.findByText('Route: 11.0180, 20.0000');
  await pressEnabledButton('Update locations');

  await screen.findByText('2 locations updated');
  expect(readLatitude(services, '08:30:00')).toBe(10.018);
});

test('a failed item stays selected and can be retried', async () => {
  const { services } = await renderReview({ media: MEDIA });
  services.mediaLibrary.locations.writeErrors.set('09:30:00', 'storageFull');
  await applyAll();
  await screen.findByText('1 location updated · 1 failed');
  expect(await findRow('09:30')).toHaveAccessibleName(/Failed.*out of storage/);

  services.mediaLibrary.locations.writeErrors.clear();
  await screen.findByText('Retry 1 photo');
  await confirmSelection();

  await screen.findByText('1 location updated');
  expect(readLatitude(services, '09:30:00')).toBe(10.054);
});

test.each(['ios', 'android'] as const)(
  'a declined system prompt on %s is a cancellation that keeps the selection',
  async platform => {
    const { services } = await renderReview({ media: MEDIA, platform });
    services.mediaLibrary.locations.isWritePromptAccepted = false;
    await applyAll();

    await screen.findByText('Cancelled · Nothing was changed');
    expect(screen.getByRole('button', { name: 'Apply to 2 photos' })).toBeEnabled();
  },
);

test('"Stop" ends a large batch after the current chunk', async () => {
  const { services } = await renderReview({ media: buildPhotoSeries(25), platform: 'android' });
  const resumeWrites = services.mediaLibrary.suspendCalls('writeLocation');
  await applyAll();
  await screen.findByText('0 of 25');

  await pressEnabledButton('Stop');
  resumeWrites();

  await screen.findByText('Stopped · 10 locations updated');
  expect(await screen.findByText('15 selected')).toBeOnTheScreen();
});

test('the library is not listed again between the chunks of a batch', async () => {
  const { services } = await renderReview({ media: buildPhotoSeries(25), platform: 'android' });
  await applyAll();
  await screen.findByText('25 locations updated');

  const methods = services.mediaLibrary.calls.map(call => call.method);
  const methodsWhileWriting = methods.slice(
    methods.indexOf('writeLocation'),
    methods.lastIndexOf('writeLocation'),
  );
  expect(methodsWhileWriting).not.toContain('listAssets');
});

test('a failed journal write leaves the library untouched', async () => {
  const { services } = await renderReview({ media: MEDIA });
  services.storage.failingKeyPattern = /^correctionEntries/;
  await applyAll();

  await screen.findByText('Nothing was changed · 2 failed');
  expect(services.mediaLibrary.listCalls('writeLocation')).toEqual([]);
});

test('Undo on the toast restores the locations and the rows', async () => {
  const { services } = await renderReview({ media: MEDIA });
  await applyAll();
  await pressEnabledButton('Undo');

  await screen.findByText('2 locations restored');
  expect(await screen.findByText('Missing')).toBeOnTheScreen();
  expect(MEDIA.map(({ assetId }) => readLatitude(services, assetId))).toEqual([null, 11]);
});
