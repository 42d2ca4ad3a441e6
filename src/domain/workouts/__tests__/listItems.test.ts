import fc from 'fast-check';
import { buildWorkout } from '../../../../test/fixtures';
import { buildListItems, formatMonth, groupByMonth } from '../listItems';

function buildWorkoutAt(id, start, utcOffsetMinutes = 0, durationMinutes = 60) {
  const end = new Date(Date.parse(start) + durationMinutes * 60_000).toISOString();
  return buildWorkout({ id, start, end, utcOffsetMinutes });
}

function listLabels(workouts, isIncluded = _workout => true) {
  return buildListItems(groupByMonth(workouts), isIncluded).map(item =>
    item.type === 'month'
      ? `${formatMonth(item.monthIndex)}: ${item.workoutCount}`
      : item.workout.id,
  );
}

test('a workout belongs to the month of its own UTC offset', () => {
  const labels = listLabels([buildWorkoutAt('auckland', '2019-12-31T18:00:00Z', 780)]);
  expect(labels).toEqual(['January 2020: 1', 'auckland']);
});

test('each month has one header when offsets reorder workouts around its end', () => {
  const labels = listLabels([
    buildWorkoutAt('october', '2020-10-05T08:00:00Z'),
    buildWorkoutAt('honolulu', '2020-10-01T05:00:00Z', -600),
    buildWorkoutAt('auckland', '2020-09-30T18:00:00Z', 780),
  ]);
  expect(labels).toEqual([
    'October 2020: 2',
    'october',
    'auckland',
    'September 2020: 1',
    'honolulu',
  ]);
});

test('headers count the included workouts, and an emptied month has none', () => {
  const workouts = [
    buildWorkoutAt('included', '2020-10-05T08:00:00Z'),
    buildWorkoutAt('excluded-1', '2020-10-04T08:00:00Z'),
    buildWorkoutAt('excluded-2', '2020-09-04T08:00:00Z'),
  ];
  const labels = listLabels(workouts, workout => workout.id === 'included');
  expect(labels).toEqual(['October 2020: 1', 'included']);
});

test('a month of the current year has no year', () => {
  expect(formatMonth(new Date().getFullYear() * 12 + 8)).toBe('September');
});

test('a workout is overlapping exactly when it shares time with another', () => {
  const spans = fc.array(fc.tuple(fc.nat(600), fc.integer({ min: 1, max: 120 })), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(spans, generatedSpans => {
      const workouts = generatedSpans
        .sort((a, b) => b[0] - a[0])
        .map(([minute, duration], index) =>
          buildWorkoutAt(String(index), new Date(minute * 60_000).toISOString(), 0, duration),
        );
      const expected = workouts.map(a =>
        workouts.some(b => a !== b && a.start < b.end && b.start < a.end),
      );
      const items = groupByMonth(workouts).flatMap(group => group.items);
      expect(items.map(item => item.isOverlapping)).toEqual(expected);
    }),
  );
});
