import { screen } from '@testing-library/react-native';
import { pressEnabledButton } from '../appFlows';
import { applyAll } from '../correctionFlows';
import { buildRouteA } from '../fixtures';
import { renderApp, setAppState } from '../renderApp';
import { buildDailyPhotos, buildDailyWorkouts } from '../workoutFixtures';

/** Each workout has one photo without a location. */
function renderLibrary(workoutCount: number, options = {}) {
  const workouts = buildDailyWorkouts(workoutCount);
  const routes = Object.fromEntries(
    workouts.map(({ id, start }) => [id, buildRouteA(Date.parse(start))]),
  );
  return renderApp({ workouts, routes, media: buildDailyPhotos(workoutCount), ...options });
}

async function fixOnlyWorkout() {
  await pressEnabledButton('Review missing locations');
  await pressEnabledButton('Review 1 workout');
  await applyAll();
  await pressEnabledButton('Finish');
  await pressEnabledButton('Done');
}

test('the card counts the unlocated photos of the whole library', async () => {
  await renderLibrary(60);
  expect(await screen.findByText('60 photos to place')).toBeVisible();
});

test('rows and their counts show while locations are still being read', async () => {
  await renderLibrary(1, { prepare: fakes => fakes.mediaLibrary.suspendCalls('getAssets') });
  expect(await screen.findByLabelText(/^Hike.*1 photo/)).toBeVisible();
  expect(screen.queryByText('Missing locations')).toBeNull();
});

test('pressing a workout reviews it and the older ones', async () => {
  await renderLibrary(3);
  await pressEnabledButton('Review missing locations');
  await pressEnabledButton('Morning hike, Sat 31 May 2025, 1 photo without a location');
  expect(await screen.findByText(/1 of 2/)).toBeVisible();
});

test('the card goes away once nothing is left', async () => {
  await renderLibrary(1);
  await fixOnlyWorkout();
  await screen.findByText('Nothing left to place');
  await pressEnabledButton('Back to workouts');
  await screen.findByTestId('workout-day-0');
  expect(screen.queryByText('Missing locations')).toBeNull();
});

test('an undo brings the photo back', async () => {
  await renderLibrary(1);
  await fixOnlyWorkout();
  await screen.findByText('Nothing left to place');
  await pressEnabledButton('Undo');
  expect(await screen.findByText('1 photo to place')).toBeVisible();
});

test('lost photo access is not reported as nothing left', async () => {
  const { services } = await renderLibrary(1);
  await pressEnabledButton('Review missing locations');
  services.mediaLibrary.assets.access = 'denied';
  await setAppState('active');
  expect(await screen.findByText('Your library wasn’t fully checked')).toBeVisible();
});
