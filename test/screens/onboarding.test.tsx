import { screen } from '@testing-library/react-native';
import { pressEnabledButton } from '../appFlows';
import { buildWorkout } from '../fixtures';
import { renderApp, setAppState } from '../renderApp';

test('no system prompt shows before its button is pressed', async () => {
  const { services } = await renderApp({ isOnboarded: false });
  await screen.findByRole('button', { name: 'Continue: Photos' });
  expect(services.healthSource.listCalls('requestAccess')).toEqual([]);
  expect(services.mediaLibrary.listCalls('requestAccess')).toEqual([]);
});

test('granting both permissions leads to the workouts', async () => {
  await renderApp({ isOnboarded: false, workouts: [buildWorkout()] });
  await pressEnabledButton('Continue: Apple Health');
  await pressEnabledButton('Continue: Photos');
  await pressEnabledButton('See my workouts');
  expect(await screen.findByTestId('workout-workout-a')).toBeVisible();
});

test('onboarding does not return after a restart', async () => {
  const { restartApp } = await renderApp({ isOnboarded: false });
  await pressEnabledButton('Skip for now');
  await screen.findByText('Bring in your workouts');
  await restartApp();
  expect(await screen.findByText('Bring in your workouts')).toBeVisible();
});

test('a denied health prompt gives a card that opens the system settings', async () => {
  const { services } = await renderApp({ isOnboarded: false, platform: 'android' });
  services.healthSource.promptAnswer = 'denied';
  await pressEnabledButton('Continue: Health Connect');
  await pressEnabledButton('Open Settings: Health Connect');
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
  await pressEnabledButton('Continue: Photos');
  await pressEnabledButton('Manage: Photos');
  expect(services.mediaLibrary.listCalls('manageSelection')).toHaveLength(1);
});

test('a prompt that fails to open is reported', async () => {
  const { services } = await renderApp({ isOnboarded: false });
  services.healthSource.failNextCall('requestAccess');
  await pressEnabledButton('Continue: Apple Health');
  expect(await screen.findByText('Couldn’t ask for health access. Try again.')).toBeOnTheScreen();
});
