import fc from 'fast-check';
import { buildRouteA, buildRoutePoint, toIsoTime } from '../../../../test/fixtures';
import { interpolatePosition } from '../position';
import { buildRouteTrack } from '../track';

const routeA = buildRouteTrack(buildRouteA());

function getPositionAt(track, clockTime) {
  return interpolatePosition(track, Date.parse(toIsoTime(clockTime)));
}

test('interpolates linearly between two points', () => {
  expect(getPositionAt(routeA, '08:30:05').lat).toBeCloseTo(10.01805, 8);
});

test('routeFraction is the share of the distance covered', () => {
  expect(getPositionAt(routeA, '08:30:00').routeFraction).toBeCloseTo(0.25, 6);
});

test('clamps to the ends of the route', () => {
  expect(getPositionAt(routeA, '07:58:30')).toMatchObject({ lat: 10, routeFraction: 0 });
  expect(getPositionAt(routeA, '10:01:30')).toMatchObject({ lat: 10.072, routeFraction: 1 });
});

test('a one-point route has routeFraction 0', () => {
  const track = buildRouteTrack([buildRoutePoint()]);
  expect(getPositionAt(track, '09:00:00')).toMatchObject({ lat: 10, lon: 20, routeFraction: 0 });
});

test('crosses the antimeridian along the shorter arc', () => {
  const track = buildRouteTrack([
    buildRoutePoint({ lon: 179.9999 }),
    buildRoutePoint({ t: toIsoTime('08:00:20'), lon: -179.9997 }),
  ]);
  expect(getPositionAt(track, '08:00:10').lon).toBeCloseTo(-179.9999, 8);
});

test('takes the altitude from the neighbour that has one', () => {
  const track = buildRouteTrack([
    buildRoutePoint(),
    buildRoutePoint({ t: toIsoTime('08:00:20'), altM: 12 }),
  ]);
  expect(getPositionAt(track, '08:00:05').altM).toBe(12);
});

test('routeFraction never decreases with time', () => {
  const times = fc.integer({
    min: routeA.timesMs[0] - 200_000,
    max: routeA.timesMs[720] + 200_000,
  });
  fc.assert(
    fc.property(times, fc.nat(600_000), (timeMs, laterByMs) => {
      expect(interpolatePosition(routeA, timeMs + laterByMs).routeFraction).toBeGreaterThanOrEqual(
        interpolatePosition(routeA, timeMs).routeFraction,
      );
    }),
  );
});

describe('estimates', () => {
  const buildTrackWithLatePoint = lat =>
    buildRouteTrack([...buildRouteA(), buildRoutePoint({ t: toIsoTime('12:00:00'), lat })]);

  test('a position between dense points is certain', () => {
    expect(getPositionAt(routeA, '08:30:05').isEstimated).toBe(false);
  });

  test('a position in a gap with movement is estimated', () => {
    expect(getPositionAt(buildTrackWithLatePoint(10.108), '11:00:00').estimateReason).toEqual({
      kind: 'gap',
      gapS: 7200,
    });
  });

  test('a position in a gap without movement is certain', () => {
    expect(getPositionAt(buildTrackWithLatePoint(10.0722), '11:00:00').isEstimated).toBe(false);
  });

  test('a position long before the first point is estimated', () => {
    expect(getPositionAt(routeA, '07:58:00').estimateReason).toEqual({
      kind: 'beforeRoute',
      gapS: 120,
    });
  });

  test('a position beside an inaccurate point is estimated', () => {
    const track = buildRouteTrack(buildRouteA().map(point => ({ ...point, hAccM: 65 })));
    expect(getPositionAt(track, '08:30:00').estimateReason).toEqual({
      kind: 'accuracy',
      accuracyM: 65,
    });
  });
});
