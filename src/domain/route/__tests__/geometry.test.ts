import fc from 'fast-check';
import { buildRouteA, buildRoutePoint, buildWorkout, toIsoTime } from '../../../../test/fixtures';
import { computeDistanceM } from '../../geo';
import { buildRouteSegments } from '../segments';
import { buildRouteTrack, getTrackCoordinate } from '../track';
import { trimRouteEnds } from '../trimming';
import { createDistanceReader } from '../workoutDistance';

const routeA = buildRouteTrack(buildRouteA());
const trackWithGap = buildRouteTrack([
  ...buildRouteA(),
  ...buildRouteA(Date.parse(toIsoTime('11:00:00'))).map(point => ({
    ...point,
    lat: point.lat + 0.1,
  })),
]);

describe('buildRouteSegments', () => {
  test('reduces a straight route to its ends', () => {
    const coordinates = [0, 720].map(index => getTrackCoordinate(routeA, index));
    expect(buildRouteSegments(routeA)).toEqual([{ coordinates, isGap: false }]);
  });

  test('marks a gap as its own segment', () => {
    expect(buildRouteSegments(trackWithGap).map(segment => segment.isGap)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('bounds the point count of a noisy route', () => {
    const points = Array.from({ length: 20_000 }, (_, index) =>
      buildRoutePoint({
        t: new Date(index * 1000).toISOString(),
        lat: 10 + index / 1e5,
        lon: 20 + (index % 3) / 1e4,
      }),
    );
    expect(buildRouteSegments(buildRouteTrack(points))[0].coordinates.length).toBeLessThan(2003);
  });
});

describe('trimRouteEnds', () => {
  test('the remaining route begins and ends at least 200 m from the original ends', () => {
    const steps = fc.array(fc.integer({ min: -3, max: 8 }), {
      minLength: 2,
      maxLength: 80,
      size: 'max',
    });
    fc.assert(
      fc.property(steps, latSteps => {
        let lat = 10;
        const points = latSteps.map((step, index) => ({
          ...buildRouteA()[index],
          lat: (lat += step / 10_000),
        }));
        const trimmed = trimRouteEnds(buildRouteTrack(points));
        fc.pre(trimmed !== null);
        const startGapM = computeDistanceM(points[0], getTrackCoordinate(trimmed, 0));
        const endGapM = computeDistanceM(
          points.at(-1),
          getTrackCoordinate(trimmed, trimmed.pointCount - 1),
        );
        expect(Math.min(startGapM, endGapM)).toBeGreaterThanOrEqual(200);
      }),
      { numRuns: 40 },
    );
  });

  test('removes no more than necessary', () => {
    expect(trimRouteEnds(routeA).pointCount).toBe(721 - 2 * 18);
  });

  test.each([
    ['stale fixes before the start', [9.99, 9.99], '07:59:00', 5, 10],
    ['stale fixes after the end', [10.08, 10.08], '10:01:00', 5, 10.072],
    ['inaccurate fixes that converge on the start', [9.998, 9.999], '07:59:00', 300, 10],
  ])('hides the true end despite %s', (_name, lats, clockTime, hAccM, trueLat) => {
    const fixes = lats.map((lat, index) => {
      const t = new Date(Date.parse(toIsoTime(clockTime)) + index * 10_000).toISOString();
      return buildRoutePoint({ t, lat, hAccM });
    });
    const trimmed = trimRouteEnds(buildRouteTrack([...fixes, ...buildRouteA()]));
    const distancesM = Array.from(trimmed.lats, lat =>
      computeDistanceM({ lat, lon: 20 }, { lat: trueLat, lon: 20 }),
    );
    expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(200);
  });

  test('leaves nothing of a short route', () => {
    expect(trimRouteEnds(buildRouteTrack(buildRouteA().slice(0, 30)))).toBeNull();
  });
});

describe('createDistanceReader', () => {
  test('scales to the recorded distance', () => {
    const readDistanceM = createDistanceReader(buildWorkout({ distanceM: 10_000 }), routeA);
    expect(readDistanceM(Date.parse(toIsoTime('09:00:00')))).toBeCloseTo(5000, 3);
  });

  test('does not advance during a pause', () => {
    const pauses = [{ start: toIsoTime('10:00:00'), end: toIsoTime('11:00:00') }];
    const readDistanceM = createDistanceReader(
      buildWorkout({ distanceM: null, pauses }),
      trackWithGap,
    );
    expect(readDistanceM(Date.parse(toIsoTime('10:40:00')))).toBeCloseTo(routeA.totalDistanceM, 3);
  });
});
