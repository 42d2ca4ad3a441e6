import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhoto, buildRouteA, buildWorkout, toIsoTime } from '../fixtures';
import { renderApp } from '../renderApp';

test('acceptance check 2: selecting each of three thumbnails moves the pin along the route', async () => {
  await renderApp({
    workouts: [buildWorkout()],
    routes: { 'workout-a': buildRouteA() },
    media: ['09:30:00', '08:30:00', '09:00:00'].map(time =>
      buildPhoto({ assetId: time, captureTime: toIsoTime(time) }),
    ),
  });
  fireEvent.press(await screen.findByTestId('workout-workout-a'));
  expect(await screen.findAllByRole('button', { name: /^Photo at/ })).toHaveLength(3);

  for (const [time, latitude] of [
    ['09:30', '10.0540'],
    ['09:00', '10.0360'],
    ['08:30', '10.0180'],
  ]) {
    fireEvent.press(screen.getByRole('button', { name: `Photo at ${time}` }));
    expect(
      await screen.findByLabelText(`Selected position ${latitude}, 20.0000`),
    ).toBeOnTheScreen();
  }
});
