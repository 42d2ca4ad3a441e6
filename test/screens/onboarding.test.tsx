import { screen, userEvent } from '@testing-library/react-native';
import { buildWorkout } from '../fixtures';
import { renderApp, setAppState } from '../renderApp';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('no system prompt shows before its button is pressed', async () => {
  const { services } = await renderApp({ isOnboarded: false });
  await screen.findByRole('button', { name: 'Continue: Photos' });
  expect(services.healthSource.listCalls('requestAccess')).toEqual([]);
  expect(services.mediaLibrary.listCalls('requestAccess')).toEqual([]);
});

test('granting both permissions leads to the workouts', async () => {
  await renderApp({ isOnboarded: false, workouts: [buildWorkout()] });
  await pressButton('Continue: Apple Health');
  await pressButton('Continue: Photos');
  await pressButton('See my workouts');
  expect(await screen.findByTestId('workout-workout-a')).toBeVisible();
});

test('onboarding does not return after a restart', async () => {
  const { restartApp } = await renderApp({ isOnboarded: false });
  await pressButton('Skip for now');
  await screen.findByText('Bring in your workouts');
  await restartApp();
  expect(await screen.findByText('Bring in your workouts')).toBeVisible();
});

test('a denied health prompt gives a card that opens the system settings', async () => {
  const { services } = await renderApp({ isOnboarded: false, platform: 'android' });
  services.healthSource.promptAnswer = 'denied';
  await pressButton('Continue: Health Connect');
  await pressButton('Open Settings: Health Connect');
  expect(services.healthSource.listCalls('openSettings')).toHaveLength(1);
});

test('a denied card clears after access is granted in the system settings', async () => {
  const { services } = await renderApp({ isOnboarded: false, mediaAccess: 'denied' });
  await screen.findByRole('button', { name: 'Open Settings: Photos' });
  services.mediaLibrary.assets.access = 'full';
  await setAppState('active');
  expect(await screen.findByLabelText('Photos is set up')).toBeVisible();
});

test('limited photo access offers to manage the selection', async () => {
  const { services } = await renderApp({ isOnboarded: false });
  services.mediaLibrary.promptAnswer = { access: 'limited', canReadLocations: true };
  await pressButton('Continue: Photos');
  await pressButton('Manage: Photos');
  expect(services.mediaLibrary.listCalls('manageSelection')).toHaveLength(1);
});

test('a prompt that fails to open is reported', async () => {
  const { services } = await renderApp({ isOnboarded: false });
  services.healthSource.failNextCall('requestAccess');
  await pressButton('Continue: Apple Health');
  expect(await screen.findByText('Couldn’t ask for health access. Try again.')).toBeOnTheScreen();
});
