import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  openSettings,
  openWorkout,
  pressEnabledButton,
  readStoredRecords,
  spendUnlock,
} from '../appFlows';
import { renderApp } from '../renderApp';
import { buildThreeHikes } from '../workoutFixtures';

test('acceptance check 3: after two unlocks the sheet shows 0 of 2 and offers the Paywall', async () => {
  await renderApp(buildThreeHikes());
  await spendUnlock('a');
  await spendUnlock('b');

  await openWorkout('c');
  await pressEnabledButton('Unlock');

  expect(await screen.findByText('0 of 2 unlocks left this week')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock workout' })).toBeNull();
  await pressEnabledButton('See Pacepin Pro');
  expect(await screen.findByRole('button', { name: 'Start free week' })).toBeOnTheScreen();
});

test('acceptance check 11: with timestamps off the file has ele and no time, after the privacy review', async () => {
  const { services } = await renderApp(buildThreeHikes());
  await spendUnlock('a');
  await openWorkout('a');
  await pressEnabledButton('Export GPX');
  fireEvent.press(await screen.findByRole('switch', { name: 'Include timestamps' }));
  await pressEnabledButton('Review and share');

  expect(await screen.findByText('Your start and end can show where you live')).toBeOnTheScreen();
  expect(services.shareService.calls).toEqual([]);
  await pressEnabledButton('Share full route');

  await waitFor(() => expect(services.shareService.sharedFiles).toHaveLength(1));
  const [{ fileName, content }] = services.shareService.sharedFiles;
  expect(fileName).toBe('workout-2025-06-01.gpx');
  expect(content).toContain('<ele>500.00</ele>');
  expect(content).not.toContain('<time');
});

test('acceptance check 12: a reinstall has no unlocks, and Restore brings back Pro only', async () => {
  const { services, restartApp } = await renderApp(buildThreeHikes());
  await spendUnlock('a');
  expect(readStoredRecords(services, 'unlocks')).toHaveLength(1);
  services.billing.account.ownedProducts = ['monthly'];

  services.storage.values.clear();
  services.billing.isRestoreRequired = true;
  await restartApp();
  await pressEnabledButton('See my workouts');

  expect(await screen.findByTestId('workout-a')).toHaveAccessibleName(/, locked/);
  await openSettings();
  expect(await screen.findByText('2 of 2 free unlocks left this week')).toBeOnTheScreen();
  await pressEnabledButton('Restore purchases');
  expect(await screen.findByRole('heading', { name: 'Pacepin Pro' })).toBeOnTheScreen();
  expect(readStoredRecords(services, 'unlocks')).toEqual([]);
});
