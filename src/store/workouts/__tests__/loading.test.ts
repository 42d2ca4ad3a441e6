import { buildWorkout } from '../../../../test/fixtures';
import { buildDailyWorkouts } from '../../../../test/workoutFixtures';
import { appForegrounded } from '../../events';
import {
  loadRequested,
  selectLoadState,
  selectWorkoutById,
  selectWorkouts,
} from '../workoutsSlice';
import { advanceTime, startTimedStore } from '../../../../test/startTimedStore';

jest.useFakeTimers();

const workouts = buildDailyWorkouts(180);

/** Makes the page that starts at `failingToken` fail once. */
function failPageOnce(healthSource, failingToken, errorCode) {
  const listWorkouts = healthSource.listWorkouts.bind(healthSource);
  let hasFailed = false;
  healthSource.listWorkouts = pageToken => {
    if (pageToken === failingToken && !hasFailed) {
      hasFailed = true;
      healthSource.failNextCall('listWorkouts', errorCode);
    }
    return listWorkouts(pageToken);
  };
}

function startWithFailedPage() {
  return startTimedStore({ workouts }, fakes =>
    failPageOnce(fakes.healthSource, '150', 'rateLimited'),
  );
}

test('every page is loaded, newest first', async () => {
  const { store } = await startTimedStore({ workouts });
  expect(selectWorkouts(store.getState())).toEqual(workouts);
  expect(selectLoadState(store.getState())).toEqual({ status: 'complete' });
});

test('the first page is in the state before the second arrives', async () => {
  const { store, healthSource } = await startTimedStore({});
  healthSource.delayMs = 1000;
  healthSource.setWorkouts(workouts);
  await advanceTime(1500);
  expect(selectWorkouts(store.getState())).toEqual(workouts.slice(0, 50));
});

test('a failed later page keeps every earlier row', async () => {
  const { store } = await startWithFailedPage();
  expect(selectWorkouts(store.getState())).toHaveLength(150);
  expect(selectLoadState(store.getState())).toMatchObject({ errorCode: 'rateLimited' });
});

test('a retry continues at the failed page', async () => {
  const { store, healthSource } = await startWithFailedPage();
  healthSource.calls.length = 0;
  store.dispatch(loadRequested('resume'));
  await advanceTime();
  expect(healthSource.listCalls('listWorkouts')).toEqual([['150']]);
  expect(selectWorkouts(store.getState())).toEqual(workouts);
});

test('returning to the foreground retries a failed load', async () => {
  const { store } = await startWithFailedPage();
  store.dispatch(appForegrounded());
  await advanceTime();
  expect(selectWorkouts(store.getState())).toEqual(workouts);
});

test('the latest load wins over a slower earlier one', async () => {
  const { store, healthSource } = await startTimedStore({});
  let resolveEarlierLoad;
  jest
    .spyOn(healthSource, 'listWorkouts')
    .mockReturnValueOnce(new Promise(resolve => (resolveEarlierLoad = resolve)));
  store.dispatch(loadRequested('all'));
  healthSource.setWorkouts([buildWorkout({ id: 'latest' })]);
  await advanceTime();
  resolveEarlierLoad({ workouts: [buildWorkout({ id: 'earlier' })], nextPageToken: null });
  await advanceTime();
  expect(selectWorkouts(store.getState()).map(({ id }) => id)).toEqual(['latest']);
});

test('a workout of the last page stays available throughout a refresh', async () => {
  const { store } = await startTimedStore({ workouts });
  const observedWorkouts = new Set();
  store.subscribe(() => observedWorkouts.add(selectWorkoutById(store.getState(), 'day-179')));
  store.dispatch(loadRequested('refresh'));
  await advanceTime();
  expect([...observedWorkouts]).toEqual([workouts[179]]);
});

test('a refresh on a locked device keeps the list', async () => {
  const { store, healthSource } = await startTimedStore({ workouts });
  healthSource.isDeviceLocked = true;
  store.dispatch(loadRequested('refresh'));
  await advanceTime();
  expect(selectWorkouts(store.getState())).toEqual(workouts);
  expect(selectLoadState(store.getState())).toMatchObject({ errorCode: 'deviceLocked' });
});

test('returning to the foreground reads one page when nothing changed', async () => {
  const { store, healthSource } = await startTimedStore({ workouts, platform: 'android' });
  healthSource.calls.length = 0;
  store.dispatch(appForegrounded());
  await advanceTime();
  expect(healthSource.listCalls('listWorkouts')).toEqual([[null]]);
});

test('returning to the foreground finds a workout that sent no change event', async () => {
  const { store, healthSource } = await startTimedStore({ workouts: workouts.slice(1) }, fakes => {
    fakes.healthSource.subscribe = () => () => {};
  });
  healthSource.setWorkouts(workouts);
  store.dispatch(appForegrounded());
  await advanceTime();
  expect(selectWorkouts(store.getState())).toEqual(workouts);
});

test.each(['ios', 'android'] as const)('a revocation clears the list on %s', async platform => {
  const { store, healthSource } = await startTimedStore({ workouts, platform });
  healthSource.permission = 'denied';
  store.dispatch(appForegrounded());
  await advanceTime();
  expect(selectWorkouts(store.getState())).toEqual([]);
});
