import { buildRouteA, buildWorkout } from '../../../test/fixtures';
import { findHeartRate } from '../heartRate';
import { buildElevationProfile, buildHeartRateProfile, interpolateProfile } from '../profiles';
import { buildRouteTrack } from '../route/track';

const workout = buildWorkout();
const startMs = Date.parse(workout.start);

test('the elevation profile follows the route over time', () => {
  const profile = buildElevationProfile(workout, buildRouteTrack(buildRouteA()));
  expect([0, 0.5, 1].map(fraction => interpolateProfile(profile, fraction))).toEqual([
    500, 680, 860,
  ]);
});

test('a route without altitudes has no elevation profile', () => {
  const track = buildRouteTrack(buildRouteA().map(point => ({ ...point, altM: null })));
  expect(buildElevationProfile(workout, track)).toEqual([]);
});

test('the heart-rate profile averages the samples of an interval', () => {
  const samples = [
    { timeMs: startMs, bpm: 100 },
    { timeMs: startMs + 5000, bpm: 110 },
  ];
  expect(buildHeartRateProfile(workout, samples)).toEqual([{ fraction: 0, value: 105 }]);
});

test('the heart-rate profile leaves out samples outside the workout', () => {
  expect(buildHeartRateProfile(workout, [{ timeMs: startMs - 600_000, bpm: 60 }])).toEqual([]);
});

test('a heart-rate sample is valid for 30 s', () => {
  const samples = [{ timeMs: 1000, bpm: 120 }];
  expect([0, 31_000, 31_001].map(timeMs => findHeartRate(samples, timeMs))).toEqual([
    null,
    120,
    null,
  ]);
});
