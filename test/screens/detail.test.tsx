import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEVICE_SIZES } from '../../dev/preview/devices';
import {
  buildHeartRateA,
  buildPhotoAt,
  buildRouteA,
  buildRoutePoint,
  buildVideo,
  buildWorkout,
  toIsoTime,
} from '../fixtures';
import { renderApp, setWindowSize } from '../renderApp';

const WITH_HIDDEN = { includeHiddenElements: true };

const findButton = name => screen.findByRole('button', { name });
const pressButton = async name => fireEvent.press(await findButton(name));

async function openDetail(options = {}) {
  const app = await renderApp({
    workouts: [buildWorkout()],
    routes: { 'workout-a': buildRouteA() },
    heartRates: { 'workout-a': buildHeartRateA() },
    media: ['08:30:00', '09:30:00'].map(time => buildPhotoAt(time)),
    ...options,
  });
  fireEvent.press(await screen.findByTestId('workout-workout-a'));
  await screen.findByText('Morning hike');
  return app;
}

describe('metrics', () => {
  test('show the workout’s totals', async () => {
    await openDetail();
    for (const label of [
      'Distance: 8.01 km',
      'Climb: 360 m',
      'Pace: 14:59 /km',
      'Avg · max 164: 128 bpm',
      'Energy: 640 kcal',
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('show a dash when missing', async () => {
    await openDetail({
      workouts: [buildWorkout({ distanceM: null, energyKcal: null, avgHr: null, maxHr: null })],
    });
    for (const label of ['Distance: —', 'Pace: —', 'Heart rate: —', 'Energy: —']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('load separately on Android', async () => {
    await openDetail({ platform: 'android' });
    expect(await screen.findByLabelText('Distance: 8.01 km')).toBeOnTheScreen();
  });

  test('can be retried after a failed load', async () => {
    const { services } = await openDetail({
      platform: 'android',
      prepare: fakes => (fakes.healthSource.errors.getTotals = 'rateLimited'),
    });
    await screen.findByText('Couldn’t load this workout’s totals');
    delete services.healthSource.errors.getTotals;
    await pressButton('Try again');
    expect(await screen.findByLabelText('Distance: 8.01 km')).toBeOnTheScreen();
  });
});

describe('route', () => {
  test('its absence is stated and disables the route actions', async () => {
    await openDetail({ routes: {} });
    await screen.findByText('No GPS route recorded');
    for (const name of ['Fix locations', 'Export GPX', 'Create overlay']) {
      expect(await findButton(name)).toBeDisabled();
    }
  });

  test('one point is enough to place a photo', async () => {
    await openDetail({ routes: { 'workout-a': [buildRoutePoint()] } });
    await waitFor(() =>
      expect(screen.getByLabelText('Selected position 10.0000, 20.0000')).toBeOnTheScreen(),
    );
  });

  test('a failed load can be retried', async () => {
    const { services } = await openDetail({
      prepare: fakes => (fakes.healthSource.errors.getRoute = 'unknown'),
    });
    await screen.findByText('Couldn’t load the route');
    delete services.healthSource.errors.getRoute;
    await pressButton('Try again');
    await waitFor(() => expect(screen.getByLabelText('Route start')).toBeOnTheScreen());
  });

  test('appears when it arrives after the workout', async () => {
    const { services } = await openDetail({ routes: {} });
    await screen.findByText('No GPS route recorded');
    act(() => services.healthSource.setRoute('workout-a', buildRouteA()));
    await waitFor(() => expect(screen.getByLabelText('Route start')).toBeOnTheScreen());
  });

  test('appears after consent', async () => {
    await openDetail({
      platform: 'android',
      prepare: fakes => (fakes.healthSource.isRouteConsentRequired = true),
    });
    await pressButton('Show route');
    await waitFor(() => expect(screen.getByLabelText('Route start')).toBeOnTheScreen());
  });

  test('is drawn without the provider’s map when there is no key', async () => {
    await openDetail({ prepare: fakes => (fakes.mapTileSource.isConfigured = false) });
    await screen.findByLabelText('Route start');
    expect(screen.queryByTestId('map-view', { includeHiddenElements: true })).toBeNull();
  });

  test('opens on an interactive full-screen map', async () => {
    await openDetail();
    await pressButton('Open full-screen map');
    await waitFor(() => expect(screen.getByTestId('map-view')).toHaveProp('isInteractive', true));
  });
});

describe('timeline', () => {
  test('groups items into before, during and after', async () => {
    await openDetail({
      media: ['07:59:00', '08:30:00', '10:01:00'].map(time => buildPhotoAt(time)),
    });
    const groupLabels = await screen.findAllByText(/^(Before|During|After)$/);
    expect(groupLabels.map(label => label.props.children)).toEqual(['Before', 'During', 'After']);
  });

  test('a pin selects its thumbnail', async () => {
    await openDetail();
    await pressButton('Pin: Photo at 09:30');
    expect(await findButton('Photo at 09:30')).toBeSelected();
  });

  test('the charts show the values at the selection', async () => {
    await openDetail();
    await pressButton('Photo at 09:30');
    expect(await screen.findByText('770 m')).toBeOnTheScreen();
    expect(await screen.findByText('145 bpm')).toBeOnTheScreen();
  });

  test('pressing a chart selects the nearest item', async () => {
    await openDetail();
    await findButton('Photo at 09:30');
    fireEvent(await screen.findByLabelText('Elevation chart'), 'responderRelease', {
      nativeEvent: { locationX: 380 },
    });
    expect(await findButton('Photo at 09:30')).toBeSelected();
  });

  test('a library error can be retried', async () => {
    const { services } = await openDetail({
      prepare: fakes => (fakes.mediaLibrary.errors.getAssets = 'unknown'),
    });
    await screen.findByText('Couldn’t load your photos');
    delete services.mediaLibrary.errors.getAssets;
    await pressButton('Try again');
    expect(await findButton('Photo at 08:30')).toBeOnTheScreen();
  });

  test('denied photo access leads to system settings', async () => {
    const { services } = await openDetail({ mediaAccess: 'denied' });
    await pressButton('Open Settings');
    expect(services.mediaLibrary.listCalls('openSettings')).toHaveLength(1);
  });
});

describe('viewer', () => {
  test('opens on the selected item and steps to the next', async () => {
    await openDetail();
    await pressButton('Photo at 08:30');
    await screen.findByText('1 of 2');
    await pressButton('Next');
    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('plays a video', async () => {
    await openDetail({ media: [buildVideo()] });
    await pressButton('Video at 08:30');
    await pressButton('Play');
    expect(await findButton('Pause')).toBeOnTheScreen();
  });

  test('mounts a player for the current video only', async () => {
    const laterVideo = buildVideo({ assetId: 'later', captureTime: toIsoTime('09:30:00') });
    await openDetail({ media: [buildVideo(), laterVideo] });
    await pressButton('Video at 08:30');
    await waitFor(() => expect(screen.getAllByLabelText('Play', WITH_HIDDEN)).toHaveLength(2));
    expect(screen.getAllByTestId('video', WITH_HIDDEN)).toHaveLength(1);
  });
});

describe('split view', () => {
  test('shows the list beside the detail', async () => {
    await openDetail({ windowSize: DEVICE_SIZES.tablet });
    expect(screen.getByTestId('workout-workout-a')).toBeSelected();
  });

  test('takes over the open workout when the window widens', async () => {
    const newerRun = buildWorkout({
      id: 'run',
      activityType: 'running',
      start: toIsoTime('15:00:00'),
      end: toIsoTime('16:00:00'),
    });
    await openDetail({ workouts: [newerRun, buildWorkout()] });
    setWindowSize(DEVICE_SIZES.tablet);
    await waitFor(() => expect(screen.getByTestId('workout-workout-a')).toBeSelected());
  });
});

test('a workout that is deleted while open says so', async () => {
  const { services } = await openDetail();
  act(() => services.healthSource.setWorkouts([]));
  expect(await screen.findByText('This workout is no longer available')).toBeOnTheScreen();
});
