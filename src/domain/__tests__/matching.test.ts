import fc from 'fast-check';
import { buildPhoto, buildRouteA, buildWorkout, toIsoTime } from '../../../test/fixtures';
import { getMediaQueryRange, matchMediaToWorkouts, matchMediaWithOffsets } from '../matching';
import { interpolatePosition } from '../route/position';
import { buildRouteTrack } from '../route/track';
import { buildTimeline } from '../timeline';

function getMatchedLatitudes(workout, photos) {
  const matchedItems = matchMediaToWorkouts([workout], photos).get(workout.id) ?? [];
  const track = buildRouteTrack(buildRouteA());
  return buildTimeline(workout, matchedItems).map(({ timeMs }) =>
    interpolatePosition(track, timeMs).lat.toFixed(3),
  );
}

test('field case 1: a time without an offset is resolved in the workout’s offset', () => {
  const photo = buildPhoto({
    captureTime: '2025-06-01T10:30:00+01:00',
    localCaptureTime: '2025-06-01T10:30:00',
  });
  expect(getMatchedLatitudes(buildWorkout({ utcOffsetMinutes: 120 }), [photo])).toEqual(['10.018']);
});

test('field case 2: a photo’s own offset decides its instant', () => {
  const photo = buildPhoto({ captureTime: '2025-06-01T15:30:00+07:00' });
  expect(getMatchedLatitudes(buildWorkout({ utcOffsetMinutes: -300 }), [photo])).toEqual([
    '10.018',
  ]);
});

test('a workout without an offset resolves local times in the device’s offset on its date', () => {
  const offsetMs = -new Date(toIsoTime('08:00:00')).getTimezoneOffset() * 60_000;
  const localCaptureTime = new Date(Date.parse(toIsoTime('08:30:00')) + offsetMs)
    .toISOString()
    .slice(0, 19);
  const workout = buildWorkout({ utcOffsetMinutes: null });
  expect(getMatchedLatitudes(workout, [buildPhoto({ localCaptureTime })])).toEqual(['10.018']);
});

test('an item with an unparseable time matches nothing', () => {
  expect(matchMediaToWorkouts([buildWorkout()], [buildPhoto({ captureTime: '' })]).size).toBe(0);
});

test('an item matches exactly the workouts within two minutes of it', () => {
  const toTime = minutes => new Date(Date.UTC(2025, 5, 1, 0, minutes)).toISOString();
  const windows = fc.array(fc.record({ start: fc.nat(4000), length: fc.nat(3000) }));
  fc.assert(
    fc.property(windows, fc.array(fc.nat(7000)), (workoutWindows, otherMinutes) => {
      const edgeMinutes = workoutWindows.flatMap(({ start, length }) => [
        start - 3,
        start - 2,
        start + length + 2,
        start + length + 3,
      ]);
      const minutes = [...otherMinutes, ...edgeMinutes];
      const photos = minutes.map(minute => buildPhoto({ captureTime: toTime(minute) }));
      const workouts = workoutWindows.map(({ start, length }, index) =>
        buildWorkout({ id: String(index), start: toTime(start), end: toTime(start + length) }),
      );
      const matches = matchMediaToWorkouts(workouts, photos);
      workoutWindows.forEach(({ start, length }, index) => {
        const expected = photos.filter(
          (_, i) => minutes[i] >= start - 2 && minutes[i] <= start + length + 2,
        );
        expect(matches.get(String(index)) ?? []).toEqual(expected);
      });
    }),
  );
});

test('a clock offset applies to its own workout only', () => {
  const workouts = [buildWorkout({ id: 'shifted' }), buildWorkout({ id: 'unshifted' })];
  const photos = [buildPhoto({ captureTime: toIsoTime('11:00:00') })];
  const offsets = { shifted: [{ workoutId: 'shifted', assetIds: ['photo-1'], offsetS: -7200 }] };
  expect([...matchMediaWithOffsets(workouts, photos, offsets).keys()]).toEqual(['shifted']);
});

test('a clock offset also shifts a time without an offset', () => {
  const photos = [buildPhoto({ localCaptureTime: '2025-06-01T11:00:00' })];
  const offsets = {
    'workout-a': [{ workoutId: 'workout-a', assetIds: ['photo-1'], offsetS: -7200 }],
  };
  const [photo] = matchMediaWithOffsets([buildWorkout()], photos, offsets).get('workout-a');
  expect(photo.localCaptureTime).toBe('2025-06-01T09:00:00');
});

test('a clock offset widens the library query', () => {
  const offsets = [{ workoutId: 'workout-a', assetIds: [], offsetS: -3600 }];
  const getEndMs = clockOffsets => Date.parse(getMediaQueryRange(buildWorkout(), clockOffsets).end);
  expect(getEndMs(offsets) - getEndMs([])).toBe(3_600_000);
});

test('the timeline is sorted and split by the workout’s start and end', () => {
  const photos = ['10:00:01', '08:00:00', '07:59:59', '10:00:00'].map(time =>
    buildPhoto({ captureTime: toIsoTime(time) }),
  );
  expect(buildTimeline(buildWorkout(), photos).map(entry => entry.phase)).toEqual([
    'before',
    'during',
    'during',
    'after',
  ]);
});
