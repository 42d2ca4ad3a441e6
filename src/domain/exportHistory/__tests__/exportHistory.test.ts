import { validate } from 'uuid';
import { buildWorkout } from '../../../../test/fixtures';
import { createExportRecord } from '../exportRecord';
import { buildHistoryItems } from '../historyItems';

function buildRecord(localTime: string) {
  const output = { kind: 'gpx', outputAssetId: null, bytes: 100 } as const;
  return createExportRecord(buildWorkout(), output, new Date(localTime));
}

test('records of one instant have distinct UUIDs', () => {
  const ids = Array.from({ length: 1000 }, () => buildRecord('2025-06-01T12:00').id);
  expect(new Set(ids).size).toBe(1000);
  expect(ids.every(validate)).toBe(true);
});

test('history is newest first under local months, whatever order the clock gave', () => {
  const [june, may, laterJune] = ['2025-06-01T00:00', '2025-05-31T23:59', '2025-06-20T09:00'].map(
    buildRecord,
  );
  expect(buildHistoryItems([june, may, laterJune])).toEqual([
    { monthStartMs: new Date(2025, 5).getTime(), exportCount: 2 },
    laterJune,
    june,
    { monthStartMs: new Date(2025, 4).getTime(), exportCount: 1 },
    may,
  ]);
});
