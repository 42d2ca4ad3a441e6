import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  openWorkout,
  pressEnabledButton,
  readStoredRecords,
  spendUnlock,
  waitUntilAbsent,
} from '../appFlows';
import { flushUpdates, renderApp } from '../renderApp';
import { buildThreeHikes } from '../workoutFixtures';

const GPX_SCREEN_TEXT = 'Include timestamps';

async function requestGpxExport(options = {}) {
  const app = await renderApp({ ...buildThreeHikes(), ...options });
  await openWorkout('a');
  await pressEnabledButton('Export GPX');
  await screen.findByText('2 of 2 unlocks left this week');
  return app;
}

test('the sheet names the day on which the locale’s week starts', async () => {
  await requestGpxExport({ locale: { firstWeekday: 0 } });
  expect(screen.getByText(/^Resets Sunday \d+ \w{3}$/)).toBeOnTheScreen();
});

test('the started export continues after unlocking, with a haptic', async () => {
  const { services } = await requestGpxExport();
  await pressEnabledButton('Unlock workout');
  expect(await screen.findByText(GPX_SCREEN_TEXT)).toBeOnTheScreen();
  expect(services.haptics.triggeredKinds).toEqual(['success']);
});

test('the started export continues after buying Pro, and spends no unlock', async () => {
  const { services } = await requestGpxExport();
  await pressEnabledButton('See Pacepin Pro');
  await pressEnabledButton('Start free week');
  expect(await screen.findByText(GPX_SCREEN_TEXT)).toBeOnTheScreen();
  expect(readStoredRecords(services, 'unlocks')).toEqual([]);
});

test('an export abandoned on the Paywall does not start after a later purchase', async () => {
  await requestGpxExport();
  await pressEnabledButton('See Pacepin Pro');
  await screen.findByText('Start free week');
  await pressEnabledButton('Close');

  await pressEnabledButton('Unlock');
  await pressEnabledButton('See Pacepin Pro');
  await pressEnabledButton('Start free week');

  await screen.findByText('Pro');
  await flushUpdates();
  expect(screen.queryByText(GPX_SCREEN_TEXT)).toBeNull();
});

test('an export abandoned on the sheet does not start after a later unlock', async () => {
  await requestGpxExport();
  await pressEnabledButton('Close');
  await waitUntilAbsent('Unlock this hike');

  await pressEnabledButton('Unlock');
  await pressEnabledButton('Unlock workout');

  await screen.findByText('This workout is ready to export.');
  expect(screen.queryByText(GPX_SCREEN_TEXT)).toBeNull();
});

test('the workout stays locked until the unlock is stored', async () => {
  const { services } = await requestGpxExport();
  const resumeWrites = services.storage.suspendCalls('setItem');
  await pressEnabledButton('Unlock workout');
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Unlock workout' })).toBeBusy();
  expect(services.haptics.triggeredKinds).toEqual([]);

  resumeWrites();
  expect(await screen.findByText(GPX_SCREEN_TEXT)).toBeOnTheScreen();
});

test('a double tap spends one unlock', async () => {
  const { services } = await requestGpxExport();
  const button = screen.getByRole('button', { name: 'Unlock workout' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText(GPX_SCREEN_TEXT);
  expect(readStoredRecords(services, 'unlocks')).toHaveLength(1);
});

test('failed storage is reported in the sheet, and the retry works', async () => {
  const { services } = await requestGpxExport();
  services.storage.failNextCall('setItem', 'storageFull');
  await pressEnabledButton('Unlock workout');
  expect(await screen.findByText(/No unlock was used.*out of storage/)).toBeOnTheScreen();

  await pressEnabledButton('Unlock workout');
  expect(await screen.findByText(GPX_SCREEN_TEXT)).toBeOnTheScreen();
});

test('list rows show which workouts are unlocked', async () => {
  await renderApp(buildThreeHikes());
  await spendUnlock('a');
  expect(await screen.findByTestId('workout-a')).toHaveAccessibleName(/, unlocked/);
  expect(screen.getByTestId('workout-b')).toHaveAccessibleName(/, locked/);
});

test('the Pro badge becomes the Unlock button when Pro ends', async () => {
  const { services } = await renderApp({ ...buildThreeHikes(), ownedProducts: ['monthly'] });
  await openWorkout('a');
  await screen.findByText('Pro');
  services.billing.expireSubscription();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen());
});
