import fc from 'fast-check';
import { buildPhoto, buildWorkout, toIsoTime } from '../../../../test/fixtures';
import { matchMediaWithOffsets } from '../../matching';
import type { ClockOffset, MediaItem } from '../../types';
import {
  MAX_CLOCK_OFFSET_S,
  findClockHint,
  groupByCamera,
  listMatches,
  replaceCameraOffset,
} from '../cameraClock';

const WORKOUT = buildWorkout({ utcOffsetMinutes: 120 });

function buildShot(time: string, overrides: Partial<MediaItem> = {}) {
  return buildPhoto({ assetId: time, captureTime: toIsoTime(time), ...overrides });
}

function findHintIds(items: MediaItem[], offsets: ClockOffset[] = []) {
  const hint = findClockHint(WORKOUT, groupByCamera(WORKOUT, items, offsets));
  return hint?.entries.map(entry => entry.item.assetId);
}

describe('findClockHint', () => {
  test('lists unlocated items past the margin and within three hours', () => {
    const times = ['04:59:00', '05:00:00', '09:00:00', '10:02:00', '10:02:01'];
    expect(findHintIds(times.map(time => buildShot(time)))).toEqual(['05:00:00', '10:02:01']);
  });

  test('ignores a camera that located an item during the workout', () => {
    const items = [buildShot('09:00:00', { lat: 10, lon: 20 }), buildShot('10:30:00')];
    expect(findHintIds(items)).toBeUndefined();
  });

  test('ignores a camera that has an offset', () => {
    const offsets = [{ workoutId: WORKOUT.id, assetIds: ['10:30:00'], offsetS: 5 }];
    expect(findHintIds([buildShot('10:30:00')], offsets)).toBeUndefined();
  });
});

test('replacing an offset keeps it for items that are not visible', () => {
  const offsets = [{ workoutId: WORKOUT.id, assetIds: ['09:00:00', 'hidden'], offsetS: 60 }];
  const [camera] = groupByCamera(WORKOUT, [buildShot('09:00:00')], offsets);
  expect(replaceCameraOffset(offsets, WORKOUT.id, camera, 0)).toEqual([
    { workoutId: WORKOUT.id, assetIds: ['hidden'], offsetS: 60 },
  ]);
});

test('the live matches are those of the timeline once the offset is saved', () => {
  const shotArbitrary = fc.record({
    elapsedS: fc.integer({ min: -9000, max: 16000 }),
    isLocal: fc.boolean(),
  });
  const offsetArbitrary = fc.oneof(
    fc.integer({ min: -9000, max: 9000 }),
    fc.integer({ min: -MAX_CLOCK_OFFSET_S, max: MAX_CLOCK_OFFSET_S }),
  );
  fc.assert(
    fc.property(fc.array(shotArbitrary, { minLength: 1 }), offsetArbitrary, (shots, offsetS) => {
      const items = shots.map(({ elapsedS, isLocal }, index) => {
        const captureTime = new Date(Date.parse(WORKOUT.start) + elapsedS * 1000).toISOString();
        const localCaptureTime = isLocal ? captureTime.slice(0, 19) : null;
        return buildPhoto({ assetId: String(index), captureTime, localCaptureTime });
      });
      const [camera] = groupByCamera(WORKOUT, items, []);
      const offsets = replaceCameraOffset([], WORKOUT.id, camera, offsetS);
      const savedMatches = matchMediaWithOffsets([WORKOUT], items, { [WORKOUT.id]: offsets });

      expect(
        new Set(listMatches(WORKOUT, camera, offsetS).map(({ item }) => item.assetId)),
      ).toEqual(new Set(savedMatches.get(WORKOUT.id)?.map(item => item.assetId)));
    }),
  );
});
