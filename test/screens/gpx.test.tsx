import { fireEvent, screen } from '@testing-library/react-native';
import { openWorkout, pressEnabledButton, readStoredRecords } from '../appFlows';
import { buildRouteA, buildWorkout } from '../fixtures';
import { flushUpdates, renderApp } from '../renderApp';

async function openGpxOptions({ points = buildRouteA(), ...options } = {}) {
  const { services } = await renderApp({
    workouts: [buildWorkout()],
    routes: { 'workout-a': points },
    ownedProducts: ['monthly'],
    ...options,
  });
  await openWorkout('workout-a');
  await pressEnabledButton('Export GPX');
  await screen.findByText('Include timestamps');
  return services;
}

async function openPrivacyReview(options = {}) {
  const services = await openGpxOptions(options);
  await pressEnabledButton('Review and share');
  await screen.findByText('Privacy review');
  return services;
}

async function shareRoute(buttonName = 'Share full route') {
  await pressEnabledButton(buttonName);
  await flushUpdates();
}

test('both toggles start on', async () => {
  await openGpxOptions();
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
});

test('turning timestamps off notes that activity sites need them', async () => {
  await openGpxOptions();
  fireEvent.press(screen.getByRole('switch', { name: 'Include timestamps' }));
  expect(screen.getByText(/Activity sites need timestamps/)).toBeOnTheScreen();
});

test('a route without altitudes has no elevation toggle', async () => {
  await openGpxOptions({ points: buildRouteA().map(point => ({ ...point, altM: null })) });
  expect(screen.queryByRole('switch', { name: 'Include elevation' })).toBeNull();
});

test('the review names the place and time of each end', async () => {
  const points = buildRouteA().map(point => ({ ...point, lat: point.lat + 37.2, lon: 11.39 }));
  await openPrivacyReview({ points });
  expect((await screen.findAllByText('Near Innsbruck, Austria')).length).toBeGreaterThan(0);
  expect(screen.getByText('Start · Sun 1 Jun 2025, 08:00')).toBeOnTheScreen();
  expect(screen.getByText('End · Sun 1 Jun 2025, 10:00')).toBeOnTheScreen();
});

test('the review shows coordinates when no place is near', async () => {
  await openPrivacyReview({ points: buildRouteA().map(point => ({ ...point, lon: -40 })) });
  await flushUpdates();
  expect(screen.getByText('10.0000, −40.0000')).toBeOnTheScreen();
});

test('sharing without start and end leaves out 200 m at each end', async () => {
  const { shareService } = await openPrivacyReview();
  await shareRoute('Share without start and end');
  const latitudes = String(shareService.sharedFiles[0].content).match(/(?<=lat=")[\d.]+/g)!;
  expect([latitudes[0], latitudes.at(-1)]).toEqual(['10.0018000', '10.0702000']);
});

test('a route that trimming would erase can only be shared in full', async () => {
  await openPrivacyReview({ points: buildRouteA().slice(0, 20) });
  expect(screen.getByRole('button', { name: 'Share without start and end' })).toBeDisabled();
  expect(screen.getByText(/too short/)).toBeOnTheScreen();
});

test('a share is recorded and returns to the workout', async () => {
  const services = await openPrivacyReview();
  await shareRoute();
  expect(readStoredRecords(services, 'exportHistory')).toMatchObject([
    {
      workoutId: 'workout-a',
      kind: 'gpx',
      bytes: services.shareService.sharedFiles[0].content.length,
    },
  ]);
  expect(await screen.findByRole('button', { name: 'Fix locations' })).toBeOnTheScreen();
});

test.each([
  ['ios', 0],
  ['android', 1],
])('on %s a share leaves %p temporary files until the next launch', async (platform, fileCount) => {
  const { fileStorage } = await openPrivacyReview({ platform });
  await shareRoute();
  expect(fileStorage.files.size).toBe(fileCount);
});

test('a cancelled share leaves no record and no file', async () => {
  const services = await openPrivacyReview();
  services.shareService.isShareAccepted = false;
  await shareRoute();
  expect(readStoredRecords(services, 'exportHistory')).toEqual([]);
  expect(services.fileStorage.files.size).toBe(0);
});

test('a failed share is reported and leaves no file', async () => {
  const services = await openPrivacyReview({ platform: 'android' });
  services.shareService.failNextCall('shareFile');
  await shareRoute();
  expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
  expect(services.fileStorage.files.size).toBe(0);
});

test('a share whose record cannot be stored is still reported as shared', async () => {
  const { storage } = await openPrivacyReview();
  storage.failingKeyPattern = /^exportHistory/;
  await shareRoute();
  expect(screen.getByText(/shared, but it couldn’t be added to your history/)).toBeOnTheScreen();
});

test('when Pro ends during the review, sharing asks for an unlock first', async () => {
  const { billing, shareService } = await openPrivacyReview();
  billing.expireSubscription();
  await flushUpdates();
  await shareRoute();
  expect(shareService.calls).toEqual([]);

  await pressEnabledButton('Unlock workout');
  expect(await screen.findByText('GPX file shared.')).toBeOnTheScreen();
});
