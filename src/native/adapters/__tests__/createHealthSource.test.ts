import {
  createRoutePayload,
  createWorkoutPayload,
  getTimeMs,
} from '../../../domain/platform/__tests__/payloads';
import { createHealthSource } from '../createHealthSource';
import { createEmitter } from './createEmitter';

const listIds = page => page.workouts.map(({ id }) => id);

describe('Health Connect paging', () => {
  const evening = { id: 'evening', startMs: getTimeMs('18:00:00'), endMs: getTimeMs('19:00:00') };
  const firstPage = {
    workouts: [
      createWorkoutPayload(evening),
      createWorkoutPayload({ id: 'copy', hasRoute: false }),
    ],
    nextPageToken: 'second',
  };
  const secondPage = { workouts: [createWorkoutPayload({ id: 'original' })], nextPageToken: '' };
  const healthSource = createHealthSource(
    { listWorkouts: async token => (token === 'second' ? secondPage : firstPage) },
    'android',
  );

  it('removes a duplicate that is on the page before its original', async () => {
    const page = await healthSource.listWorkouts(null);
    const nextPage = await healthSource.listWorkouts(page.nextPageToken);

    expect([...listIds(page), ...listIds(nextPage)]).toEqual(['evening', 'original']);
  });

  it('ends at an empty page token', async () => {
    const { nextPageToken } = await healthSource.listWorkouts(null);

    expect((await healthSource.listWorkouts(nextPageToken)).nextPageToken).toBeNull();
  });
});

it('lists both copies of a workout in Apple Health', async () => {
  const workouts = [createWorkoutPayload({ id: 'watch' }), createWorkoutPayload({ id: 'phone' })];
  const module = { listWorkouts: async () => ({ workouts, nextPageToken: 'next' }) };

  const page = await createHealthSource(module, 'ios').listWorkouts(null);

  expect(listIds(page)).toEqual(['watch', 'phone']);
});

it.each([
  ['available', [getTimeMs('08:00:00')], 'available'],
  ['available', [], 'none'],
  ['none', [], 'none'],
  ['consentRequired', [], 'consentRequired'],
])('reports the route status %s with times %j as %s', async (status, timesMs, expected) => {
  const module = { getRoute: async () => createRoutePayload({ status, timesMs }) };

  expect((await createHealthSource(module, 'android').getRoute('workout-1')).status).toBe(expected);
});

it('reports changes until the listener unsubscribes', () => {
  const onChange = createEmitter();
  const listener = jest.fn();
  const unsubscribe = createHealthSource({ onChange }, 'ios').subscribe(listener);

  onChange.emit();
  unsubscribe();
  onChange.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});
