import { fireEvent, screen } from '@testing-library/react-native';
import type { MapMarker } from '../../src/services/MapView';
import type { MediaLibrary } from '../../src/services/MediaLibrary';
import { pressEnabledButton } from '../appFlows';
import { findRow, openCorrections, renderReview } from '../correctionFlows';
import { buildPhotoAt, toIsoTime } from '../fixtures';
import { flushUpdates } from '../renderApp';

/** The camera is 1 h 3 min fast. */
const MEDIA = [
  buildPhotoAt('09:33:00', { cameraKey: 'Canon R6' }),
  buildPhotoAt('10:33:00', { cameraKey: 'Canon R6' }),
  buildPhotoAt('09:00:00', { lat: 10.036, lon: 20 }),
];

async function renderCameraClock() {
  const app = await renderReview({ media: MEDIA });
  await pressEnabledButton('Fix clock');
  await screen.findByText('1 of 2 match');
  return app;
}

async function stepBackOneHourThreeMinutes() {
  await pressEnabledButton('One hour earlier');
  for (let minute = 0; minute < 3; minute++) {
    await pressEnabledButton('One minute earlier');
  }
  await screen.findByText('1 h 3 min fast');
}

function getPinLatitude() {
  const { markers } = screen.getByTestId('map-view').props;
  return markers.find((marker: MapMarker) => marker.id === 'pin').coordinate.lat;
}

test('the review points out unlocated photos just outside the workout', async () => {
  await renderReview({ media: MEDIA });
  const message = '1 photo from your Canon R6 just missed this workout.';
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['09:30:00', false],
  ['10:30:00', true],
])('with an unlocated photo at %s, the review reads camera names: %s', async (time, expected) => {
  const { services } = await renderReview({
    media: [buildPhotoAt('09:00:00'), buildPhotoAt(time)],
    prepare: fakes => jest.spyOn(fakes.mediaLibrary, 'getAssets'),
  });
  await findRow('09:00');
  await flushUpdates();
  const { calls } = jest.mocked<MediaLibrary>(services.mediaLibrary).getAssets.mock;
  expect(calls.some(([, options]) => options?.includeCamera)).toBe(expected);
});

test('the confirmation warns about items from that camera', async () => {
  await renderReview({ media: MEDIA });
  await pressEnabledButton('Select missing');
  await pressEnabledButton('Apply to 1 photo');
  expect(await screen.findByText(/1 photo from a camera whose clock may be/)).toBeOnTheScreen();
});

test('field case 3: an offset of -3780 s matches both photos and moves no other camera’s', async () => {
  const { services } = await renderCameraClock();
  await stepBackOneHourThreeMinutes();
  await screen.findByText('2 of 2 match');
  await pressEnabledButton('Save clock');

  expect(await findRow('08:30')).toHaveAccessibleName(/Route: 10.0180/);
  expect(await findRow('09:30')).toHaveAccessibleName(/Route: 10.0540/);
  expect(await findRow('09:00')).toHaveAccessibleName(/Route: 10.0360/);
  const storedAsset = services.mediaLibrary.assets.findStoredAsset('09:33:00');
  expect(storedAsset?.captureTime).toBe(toIsoTime('09:33:00'));
});

test('sliding a photo along the route sets the offset and moves its pin', async () => {
  await renderCameraClock();
  fireEvent.press(screen.getByRole('radio', { name: 'Slide a photo' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Photo at 10:33' }));

  fireEvent(screen.getByLabelText('Position along the route'), 'valueChange', 90 * 60);

  await screen.findByText('1 h 3 min fast');
  expect(getPinLatitude()).toBeCloseTo(10.054, 4);
});

test('each camera has its own offset', async () => {
  await renderCameraClock();
  await stepBackOneHourThreeMinutes();

  fireEvent.press(screen.getByRole('radio', { name: /4032 × 3024 camera/ }));

  expect(await screen.findByText('On time')).toBeOnTheScreen();
});

test('a saved offset outlasts a restart and can be reset', async () => {
  const { restartApp } = await renderCameraClock();
  await stepBackOneHourThreeMinutes();
  await pressEnabledButton('Save clock');
  await findRow('08:30');
  await restartApp();
  await openCorrections();
  await pressEnabledButton('Camera clock');
  await screen.findByText('1 h 3 min fast');

  await pressEnabledButton('Reset');
  await pressEnabledButton('Save clock');

  expect(await findRow('09:33')).toBeOnTheScreen();
});

test('leaving with an unsaved offset asks first', async () => {
  await renderCameraClock();
  await pressEnabledButton('One hour earlier');

  await pressEnabledButton('Back');
  await pressEnabledButton('Discard');

  expect(await findRow('09:33')).toBeOnTheScreen();
});

test('a failed save keeps the offset on screen', async () => {
  const { services } = await renderCameraClock();
  services.storage.failingKeyPattern = /^clockOffsets/;
  await stepBackOneHourThreeMinutes();
  await pressEnabledButton('Save clock');

  await screen.findByText(/^Couldn’t save the clock/);
  expect(screen.getByText('1 h 3 min fast')).toBeOnTheScreen();
});

test('a workout with no photos nearby has no camera to set', async () => {
  await renderReview({ media: [] });
  await pressEnabledButton('Check camera clock');
  expect(await screen.findByText('No photos within a day of this workout')).toBeOnTheScreen();
});
