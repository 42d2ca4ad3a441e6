import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressEnabledButton } from '../appFlows';
import { buildPhoto, buildRouteA, buildVideo, buildWorkout } from '../fixtures';
import { renderApp, setAppState } from '../renderApp';
import { buildDailyWorkouts } from '../workoutFixtures';

const HIKE = { workouts: [buildWorkout()], routes: { 'workout-a': buildRouteA() } };

describe('rows', () => {
  test('a row has the activity, distance, date, duration, media and lock state', async () => {
    await renderApp({ ...HIKE, media: [buildPhoto(), buildVideo()] });
    const name = 'Hike, 8.01 km, Sun 1 Jun 2025 · 2:00:00, 2 photos and videos, locked';
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  test('a workout with no distance shows its duration and energy', async () => {
    const workout = buildWorkout({ activityType: 'strength', distanceM: null, hasRoute: false });
    await renderApp({ workouts: [workout] });
    const name = 'Strength, 2:00:00, Sun 1 Jun 2025 · 640 kcal, no route';
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  test('rows appear before any route or media count has loaded', async () => {
    await renderApp({
      ...HIKE,
      prepare: ({ healthSource, mediaLibrary }) => {
        healthSource.suspendCalls('getRoute');
        mediaLibrary.suspendCalls('listAssets');
      },
    });
    expect(await screen.findByTestId('workout-workout-a')).toBeVisible();
  });

  test('only overlapping workouts name their source', async () => {
    const separate = { ...buildDailyWorkouts(2)[1], sourceName: 'Garmin' };
    await renderApp({
      workouts: [buildWorkout(), buildWorkout({ id: 'copy', sourceName: 'Strava' }), separate],
    });
    expect(await screen.findByText('Strava')).toBeVisible();
    expect(screen.getByText('Apple Watch')).toBeVisible();
    expect(screen.queryByText('Garmin')).toBeNull();
  });

  test('Health Connect is asked for the routes and totals of mounted rows only', async () => {
    const { services } = await renderApp({
      platform: 'android',
      workouts: buildDailyWorkouts(200),
    });
    await screen.findAllByLabelText(/8\.01 km/);
    const rowCount = screen.getAllByTestId(/^workout-day/).length;
    expect(rowCount).toBeLessThan(30);
    expect(services.healthSource.listCalls('getTotals').length).toBeLessThanOrEqual(rowCount);
    expect(services.healthSource.listCalls('getRoute').length).toBeLessThanOrEqual(rowCount);
  });

  test('a row whose totals fail shows its duration', async () => {
    await renderApp({
      ...HIKE,
      platform: 'android',
      prepare: fakes => (fakes.healthSource.errors.getTotals = 'rateLimited'),
    });
    expect(await screen.findByRole('button', { name: /^Hike, 2:00:00/ })).toBeVisible();
  });
});

describe('loading', () => {
  test('a skeleton shows until the first page arrives', async () => {
    await renderApp({ ...HIKE, prepare: fakes => fakes.healthSource.suspendCalls('listWorkouts') });
    expect(await screen.findByLabelText('Loading workouts')).toBeVisible();
  });

  test('a failed first page can be retried', async () => {
    const { services } = await renderApp({
      ...HIKE,
      prepare: fakes => (fakes.healthSource.isDeviceLocked = true),
    });
    await screen.findByText('Couldn’t load your workouts');
    services.healthSource.isDeviceLocked = false;
    await pressEnabledButton('Try again');
    expect(await screen.findByTestId('workout-workout-a')).toBeVisible();
  });

  test('a failed pull to refresh keeps the rows and says so', async () => {
    const { services } = await renderApp(HIKE);
    await screen.findByTestId('workout-workout-a');
    services.healthSource.errors.listWorkouts = 'timeout';
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText('Couldn’t update your workouts')).toBeVisible();
    expect(screen.getByTestId('workout-workout-a')).toBeVisible();
  });

  test('a failed media query can be retried', async () => {
    await renderApp({
      ...HIKE,
      media: [buildPhoto()],
      prepare: fakes => fakes.mediaLibrary.failNextCall('listAssets'),
    });
    await screen.findByText('Couldn’t check your photos');
    await pressEnabledButton('Try again');
    expect(await screen.findByRole('button', { name: /^Hike.*1 photo/ })).toBeVisible();
  });
});

describe('permissions', () => {
  test('revoked health access shows the empty state with a settings link', async () => {
    const { services } = await renderApp({ ...HIKE, platform: 'android' });
    await screen.findByTestId('workout-workout-a');
    services.healthSource.permission = 'denied';
    await setAppState('active');
    await screen.findByText('No workouts found in your health data.');
    await pressEnabledButton('Open health settings');
    expect(services.healthSource.listCalls('openSettings')).toHaveLength(1);
  });

  test('health access can be granted after skipping it', async () => {
    await renderApp({ ...HIKE, healthPermission: 'notRequested' });
    await pressEnabledButton('Connect Apple Health');
    expect(await screen.findByTestId('workout-workout-a')).toBeVisible();
  });

  test.each([
    ['unavailable', 'Health data isn’t available here'],
    ['providerUpdateRequired', 'Health Connect needs an update'],
  ] as const)('health access %s is explained', async (healthPermission, title) => {
    await renderApp({ platform: 'android', healthPermission });
    expect(await screen.findByText(title)).toBeVisible();
  });

  test('limited history is pointed out', async () => {
    await renderApp({
      platform: 'android',
      prepare: fakes => (fakes.healthSource.isHistoryLimited = true),
    });
    expect(await screen.findByText(/Only recent workouts are shared/)).toBeVisible();
  });

  test('a library without any route suggests checking the route permission', async () => {
    await renderApp({ workouts: [buildWorkout({ hasRoute: false })] });
    expect(await screen.findByText(/turn on Workout Routes/)).toBeVisible();
  });

  test('managing a limited selection updates the counts', async () => {
    await renderApp({
      ...HIKE,
      media: [buildPhoto(), buildVideo()],
      mediaAccess: 'limited',
      prepare: fakes => (fakes.mediaLibrary.pickerAssetIds = ['video-1']),
    });
    await pressEnabledButton('Manage');
    expect(await screen.findByRole('button', { name: /^Hike.*1 video/ })).toBeVisible();
  });

  test('denied photo access offers the system settings', async () => {
    const { services } = await renderApp({ ...HIKE, mediaAccess: 'denied' });
    await pressEnabledButton('Open Settings');
    expect(services.mediaLibrary.listCalls('openSettings')).toHaveLength(1);
  });

  test('allowing photo locations brings up the missing-locations card', async () => {
    await renderApp({
      ...HIKE,
      platform: 'android',
      media: [buildPhoto()],
      prepare: fakes => (fakes.mediaLibrary.assets.canReadLocations = false),
    });
    await screen.findByRole('button', { name: /^Hike.*1 photo/ });
    expect(screen.queryByText('1 photo to place')).toBeNull();
    await pressEnabledButton('Allow');
    expect(await screen.findByText('1 photo to place')).toBeVisible();
  });

  test('a refused location prompt leads to the system settings', async () => {
    const { services } = await renderApp({
      ...HIKE,
      platform: 'android',
      prepare: ({ mediaLibrary }) => {
        mediaLibrary.assets.canReadLocations = false;
        mediaLibrary.promptAnswer.canReadLocations = false;
      },
    });
    await pressEnabledButton('Allow');
    await pressEnabledButton('Open Settings');
    expect(services.mediaLibrary.listCalls('openSettings')).toHaveLength(1);
  });
});
