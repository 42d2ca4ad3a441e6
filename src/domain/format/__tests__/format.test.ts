import fc from 'fast-check';
import { buildWorkout } from '../../../../test/fixtures';
import { formatClockTime, formatDate, formatWorkoutTitle, toWorkoutTime } from '../dates';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatQuantity,
  formatSeparation,
  formatSpeed,
} from '../quantities';
import { formatBytes, formatCoordinate, formatMediaCount } from '../text';

test.each([
  [formatDistance(4310, 'metric'), '4.31 km'],
  [formatDistance(14_240, 'metric'), '14.2 km'],
  [formatDistance(1609.344, 'imperial'), '1.00 mi'],
  [formatDistance(null, 'metric'), '—'],
  [formatDistance(NaN, 'metric'), '—'],
  [formatElevation(1912, 'metric'), '1,912 m'],
  [formatElevation(-30.48, 'imperial'), '-100 ft'],
  [formatSeparation(412, 'metric'), '412 m'],
  [formatSeparation(5240, 'metric'), '5.2 km'],
  [formatSeparation(1_609_344, 'imperial'), '1,000 mi'],
  [formatSpeed(1000 / 299.6, 'running', 'metric'), '5:00 /km'],
  [formatSpeed(10, 'cycling', 'metric'), '36.0 km/h'],
  [formatSpeed(0.9144, 'swimming', 'imperial'), '1:40 /100 yd'],
  [formatSpeed(0, 'running', 'metric'), '—'],
  [formatSpeed(Infinity, 'running', 'metric'), '—'],
])('formats %j as %s', (quantity, expected) => {
  expect(formatQuantity(quantity)).toBe(expected);
});

test('a duration never shows 60 minutes or seconds', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 400_000, noNaN: true }), durationS => {
      expect(formatDuration(durationS)).toMatch(/^(\d+:[0-5]\d|[1-5]?\d):[0-5]\d$/);
    }),
  );
});

test('dates use the workout’s own offset', () => {
  expect(formatDate(toWorkoutTime(buildWorkout({ utcOffsetMinutes: -600 })))).toBe(
    'Sat 31 May 2025',
  );
});

test('clock times follow the 12-hour preference', () => {
  expect(formatClockTime(toWorkoutTime(buildWorkout({ utcOffsetMinutes: 345 })), false)).toBe(
    '1:45 PM',
  );
});

test.each([
  [0, 'Morning hike'],
  [300, 'Afternoon hike'],
  [600, 'Evening hike'],
  [-360, 'Night hike'],
])('at offset %d the title is %s', (utcOffsetMinutes, expected) => {
  expect(formatWorkoutTitle(buildWorkout({ utcOffsetMinutes }))).toBe(expected);
});

test.each([
  [['photo'], '1 photo'],
  [['video', 'video'], '2 videos'],
  [['photo', 'video'], '2 photos and videos'],
])('counts %j as %s', (types, expected) => {
  expect(formatMediaCount(types.map(type => ({ type })))).toBe(expected);
});

test('a coordinate keeps its hemisphere', () => {
  expect(formatCoordinate({ lat: -0.5, lon: -60.25 })).toBe('−0.5000, −60.2500');
});

test.each([
  [300, '1 KB'],
  [3_200_000, '3.2 MB'],
  [84_000_000, '84 MB'],
  [999_600_000, '1.0 GB'],
])('formats %d bytes as %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});
