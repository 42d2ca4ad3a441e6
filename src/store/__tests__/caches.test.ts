import { createTestServices } from '../../../test/createTestServices';
import { buildRouteA, buildRoutePoint, buildWorkout } from '../../../test/fixtures';
import { MAX_ROUTE_POINT_COUNT } from '../../domain/route/track';
import { ResourceCache } from '../ResourceCache';
import { RouteCache } from '../RouteCache';

describe('ResourceCache', () => {
  const createCache = loadValue =>
    new ResourceCache({ loadValue, maxSize: 2, getSize: () => 1, concurrency: 1 });

  test('concurrent requests share one load', async () => {
    const loadValue = jest.fn(async key => key);
    const cache = createCache(loadValue);
    await Promise.all([cache.load('a'), cache.load('a')]);
    expect(loadValue).toHaveBeenCalledTimes(1);
  });

  test('evicts the least recently used value', async () => {
    const cache = createCache(async key => key);
    for (const key of ['a', 'b', 'a', 'c']) {
      await cache.load(key);
    }
    expect(['a', 'b', 'c'].map(key => cache.getCached(key))).toEqual(['a', undefined, 'c']);
  });

  test('does not cache a failure', async () => {
    const cache = createCache(
      jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('value'),
    );
    await expect(cache.load('a')).rejects.toThrow('failed');
    await expect(cache.load('a')).resolves.toBe('value');
  });

  test('skips a queued load that was aborted', async () => {
    const loadValue = jest.fn(async key => key);
    const controller = new AbortController();
    const load = createCache(loadValue).loadWhenIdle('a', controller.signal);
    controller.abort();
    await load;
    expect(loadValue).not.toHaveBeenCalled();
  });

  test('does not cache a load that began before an invalidation', async () => {
    const cache = createCache(async key => key);
    const load = cache.load('a');
    cache.invalidate();
    await load;
    expect(cache.getCached('a')).toBeUndefined();
  });
});

describe('RouteCache', () => {
  const createHealthSource = points =>
    createTestServices({ workouts: [buildWorkout()], routes: { 'workout-a': points } })
      .healthSource;

  test('a route with no usable point counts as none', async () => {
    const cache = new RouteCache(createHealthSource([buildRoutePoint({ lat: 0, lon: 0 })]));
    await expect(cache.load('workout-a')).resolves.toEqual({ status: 'none' });
  });

  test('refuses a route over the point limit', async () => {
    const cache = new RouteCache(
      createHealthSource(new Array(MAX_ROUTE_POINT_COUNT + 1).fill(buildRoutePoint())),
    );
    await expect(cache.load('workout-a')).rejects.toMatchObject({ code: 'limitExceeded' });
  });

  test('a consented route outlasts an invalidation', async () => {
    const healthSource = createHealthSource(buildRouteA());
    healthSource.isRouteConsentRequired = true;
    const cache = new RouteCache(healthSource);
    await cache.requestConsent('workout-a');
    cache.invalidate();
    await expect(cache.load('workout-a')).resolves.toMatchObject({ status: 'available' });
  });
});
