import { screen } from '@testing-library/react-native';
import { DEVICE_SIZES } from '../../dev/preview/devices';
import { splitIntoChunks } from '../../src/domain/collections';
import { createExportRecord } from '../../src/domain/exportHistory/exportRecord';
import { EXPORT_CHUNK_SIZE } from '../../src/store/exportHistory/exportHistory';
import { openSettings, pressEnabledButton } from '../appFlows';
import { buildWorkout } from '../fixtures';
import { flushUpdates, renderApp } from '../renderApp';

function buildStoredHistory(recordCount: number) {
  const output = { kind: 'gpx', outputAssetId: null, bytes: 82_000 } as const;
  const records = Array.from({ length: recordCount }, () =>
    createExportRecord(buildWorkout(), output, new Date('2025-07-04T18:30:00')),
  );
  return Object.fromEntries(
    splitIntoChunks(records, EXPORT_CHUNK_SIZE).map((data, index) => [
      `exportHistory/${index}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}

async function openHistory(options = {}) {
  await renderApp(options);
  await openSettings();
  await pressEnabledButton(/^Export history/);
}

test('an empty history says how to add to it', async () => {
  await openHistory();
  expect(await screen.findByText('No exports yet')).toBeOnTheScreen();
});

test('a record opens its workout', async () => {
  await openHistory({ workouts: [buildWorkout()], storedValues: buildStoredHistory(1) });
  await pressEnabledButton(/^GPX file/);
  expect(await screen.findByRole('button', { name: 'Fix locations' })).toBeOnTheScreen();
});

test('a record opens its workout in a wide window', async () => {
  await openHistory({
    workouts: [buildWorkout()],
    storedValues: buildStoredHistory(1),
    windowSize: DEVICE_SIZES.tablet,
  });
  await pressEnabledButton(/^GPX file/);
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Fix locations' })).toBeOnTheScreen();
});

test('a record stays readable when its workout is gone', async () => {
  await openHistory({ storedValues: buildStoredHistory(1) });
  expect(await screen.findByText('Morning hike · Sun 1 Jun 2025')).toBeOnTheScreen();
  expect(screen.getByText('Shared 4 Jul, 18:30 · 82 KB')).toBeOnTheScreen();
});

test('10,000 records mount one window of rows', async () => {
  await openHistory({ storedValues: buildStoredHistory(10_000) });
  await screen.findByText('10,000 exports');
  expect(screen.getAllByText('GPX file').length).toBeLessThan(50);
});

test('a failed read offers a retry', async () => {
  const { services } = await renderApp({ storedValues: buildStoredHistory(1) });
  await openSettings();
  services.storage.failNextCall('getMany');
  await pressEnabledButton(/^Export history/);
  await pressEnabledButton('Try again');
  expect(await screen.findByText('GPX file')).toBeOnTheScreen();
});
