import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { buildRouteA, buildWorkout } from '../fixtures';
import { renderApp } from '../renderApp';

const failStorageReads = fakes => (fakes.storage.errors.getMany = 'unknown');

test('nothing is written while stored data cannot be read', async () => {
  const { services } = await renderApp({ prepare: failStorageReads });
  await screen.findByText('Couldn’t open your saved data');
  expect(services.storage.listCalls('setItem')).toEqual([]);
});

test('a failed launch can be retried', async () => {
  const { services } = await renderApp({ workouts: [buildWorkout()], prepare: failStorageReads });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  delete services.storage.errors.getMany;
  fireEvent.press(retryButton);
  expect(await screen.findByTestId('workout-workout-a')).toBeOnTheScreen();
});

test('mounting again in one process keeps the loaded records', async () => {
  const { services } = await renderApp({ workouts: [buildWorkout()] });
  const processServices = screen.UNSAFE_getByType(App).props.services;
  screen.unmount();
  services.storage.errors.getAllKeys = 'unknown';
  render(<App services={processServices} />);
  expect(await screen.findByTestId('workout-workout-a')).toBeOnTheScreen();
});

test('an unreadable stored value is reported', async () => {
  await renderApp({ storedValues: { 'clockOffsets/workout-a': '{' } });
  expect(await screen.findByText('Some saved data couldn’t be read')).toBeOnTheScreen();
});

test('a render error shows the fallback screen and is reported', async () => {
  const renderError = new Error('MapView failed');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp({
    workouts: [buildWorkout()],
    routes: { 'workout-a': buildRouteA() },
    prepare: fakes =>
      (fakes.MapView = () => {
        throw renderError;
      }),
  });
  fireEvent.press(await screen.findByTestId('workout-workout-a'));
  await screen.findByText('Something went wrong');
  expect(services.crashReporter.reportedErrors).toEqual([renderError]);
  expect(consoleError.mock.calls.every(call => call.includes(renderError))).toBe(true);
  consoleError.mockRestore();
});
