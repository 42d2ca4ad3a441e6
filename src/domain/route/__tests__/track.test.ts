import fc from 'fast-check';
import { buildRouteA, buildRoutePoint, toIsoTime } from '../../../../test/fixtures';
import { computeClimbM } from '../climb';
import { interpolatePosition } from '../position';
import { buildRouteSegments } from '../segments';
import { buildRouteTrack } from '../track';

const ROUTE_A_LENGTH_M = buildRouteTrack(buildRouteA()).totalDistanceM;

function replacePoint(index, changes) {
  return buildRouteA().map((point, pointIndex) =>
    pointIndex === index ? { ...point, ...changes } : point,
  );
}

test('a route with no usable point has no track', () => {
  expect(buildRouteTrack([])).toBeNull();
  expect(buildRouteTrack([buildRoutePoint({ lat: NaN })])).toBeNull();
});

test.each([
  ['a non-finite latitude', { lat: Infinity }],
  ['a latitude out of range', { lat: 90.5 }],
  ['a longitude out of range', { lon: -180.5 }],
  ['a negative accuracy', { hAccM: -1 }],
  ['an unparseable time', { t: 'invalid' }],
])('drops a point with %s', (_name, changes) => {
  expect(buildRouteTrack(replacePoint(5, changes)).pointCount).toBe(720);
});

describe('field case 8: a (0, 0) route point', () => {
  const track = buildRouteTrack(replacePoint(180, { lat: 0, lon: 0 }));

  test('adds no distance', () => {
    expect(track.totalDistanceM).toBeCloseTo(ROUTE_A_LENGTH_M, 3);
  });

  test('is not drawn', () => {
    const coordinates = buildRouteSegments(track).flatMap(segment => segment.coordinates);
    expect(Math.min(...coordinates.map(coordinate => coordinate.lat))).toBe(10);
  });

  test('does not move a photo taken at its time', () => {
    expect(interpolatePosition(track, Date.parse(toIsoTime('08:30:00'))).lat).toBeCloseTo(
      10.018,
      6,
    );
  });

  test('a point at (0, 20) stays valid', () => {
    const points = buildRouteA().map((point, index) => ({ ...point, lat: index / 10_000 }));
    expect(buildRouteTrack(points).lats[0]).toBe(0);
  });
});

test('of points with one timestamp, keeps the most accurate', () => {
  const points = [buildRoutePoint({ lat: 1, hAccM: 3 }), buildRoutePoint({ lat: 2, hAccM: 9 })];
  expect([...buildRouteTrack(points).lats]).toEqual([1]);
});

test('of equally accurate points with one timestamp, keeps the last', () => {
  const points = [
    buildRoutePoint({ lat: 1, hAccM: null }),
    buildRoutePoint({ lat: 2, hAccM: null }),
  ];
  expect([...buildRouteTrack(points).lats]).toEqual([2]);
});

test('the order of the points does not change the track', () => {
  const points = buildRouteA().slice(0, 40);
  fc.assert(
    fc.property(fc.shuffledSubarray(points, { minLength: points.length }), shuffledPoints => {
      expect(buildRouteTrack(shuffledPoints)).toEqual(buildRouteTrack(points));
    }),
  );
});

test('a spike at any index is the only point dropped', () => {
  const indexes = fc.oneof(fc.constantFrom(0, 1, 719, 720), fc.integer({ min: 0, max: 720 }));
  fc.assert(
    fc.property(indexes, fc.integer({ min: 1, max: 500 }), (index, offsetSteps) => {
      const track = buildRouteTrack(replacePoint(index, { lon: 20 + offsetSteps / 100 }));
      expect([track.pointCount, Math.max(...track.lons)]).toEqual([720, 20]);
    }),
  );
});

test('drops a spike that is the first point after a pause', () => {
  const resumedPoints = [
    buildRoutePoint({ t: toIsoTime('11:00:00'), lat: 10.12 }),
    buildRoutePoint({ t: toIsoTime('11:00:01'), lat: 10.072 }),
    buildRoutePoint({ t: toIsoTime('11:00:02'), lat: 10.07201 }),
  ];
  expect(Math.max(...buildRouteTrack([...buildRouteA(), ...resumedPoints]).lats)).toBe(10.07201);
});

test('keeps a route that is fast throughout', () => {
  const points = buildRouteA().map((point, index) => ({ ...point, lat: 10 + index / 100 }));
  expect(buildRouteTrack(points).pointCount).toBe(721);
});

test('keeps a distant point that is reachable at a plausible speed', () => {
  const distantPoint = buildRoutePoint({ t: toIsoTime('12:00:00'), lat: 10.108 });
  expect(buildRouteTrack([...buildRouteA(), distantPoint]).pointCount).toBe(722);
});

describe('computeClimbM', () => {
  test('sums a steady ascent', () => {
    expect(computeClimbM(buildRouteTrack(buildRouteA()))).toBe(360);
  });

  test('ignores sensor noise', () => {
    const points = buildRouteA().map((point, index) => ({ ...point, altM: 100 + (index % 2) * 2 }));
    expect(computeClimbM(buildRouteTrack(points))).toBe(0);
  });

  test('is null without altitudes', () => {
    expect(computeClimbM(buildRouteTrack([buildRoutePoint()]))).toBeNull();
  });
});
