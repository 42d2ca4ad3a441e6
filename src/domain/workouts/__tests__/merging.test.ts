import fc from 'fast-check';
import { buildDailyWorkouts } from '../../../../test/workoutFixtures';
import { mergeWorkouts } from '../merging';

const [first, second, third, fourth] = buildDailyWorkouts(4);

test('a partial load keeps the workouts that it has not reached', () => {
  const merged = mergeWorkouts([second, third, fourth], {
    workouts: [first, second],
    isComplete: false,
  });
  expect(merged).toEqual([first, second, third, fourth]);
});

test('a partial load drops a deleted workout that it has passed', () => {
  const merged = mergeWorkouts([first, second, third, fourth], {
    workouts: [first, third],
    isComplete: false,
  });
  expect(merged).toEqual([first, third, fourth]);
});

test('a load with no page yet keeps the whole list', () => {
  const current = [first, second];
  expect(mergeWorkouts(current, { workouts: [], isComplete: false })).toBe(current);
});

test('a workout that two pages repeat is listed once', () => {
  const merged = mergeWorkouts([], { workouts: [first, second, second], isComplete: true });
  expect(merged).toEqual([first, second]);
});

test('only a changed workout gets a new identity', () => {
  const edited = { ...second, hasRoute: false };
  const merged = mergeWorkouts([first, second], {
    workouts: [{ ...first }, edited],
    isComplete: true,
  });
  expect(merged[0]).toBe(first);
  expect(merged[1]).toBe(edited);
});

test('a workout in both lists is present at every step, and the load ends with the new list', () => {
  const library = buildDailyWorkouts(20);
  fc.assert(
    fc.property(fc.subarray(library), fc.subarray(library), (before, after) => {
      const survivors = before.filter(workout => after.includes(workout));
      let current = before;
      for (let count = 0; count <= after.length; count++) {
        const isComplete = count === after.length;
        current = mergeWorkouts(current, { workouts: after.slice(0, count), isComplete });
        expect(survivors.filter(workout => !current.includes(workout))).toEqual([]);
      }
      expect(current).toEqual(after);
    }),
  );
});
