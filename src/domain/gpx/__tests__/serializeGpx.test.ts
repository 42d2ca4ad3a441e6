import fc from 'fast-check';
import { buildRouteA, buildRoutePoint, buildWorkout, toIsoTime } from '../../../../test/fixtures';
import { computeHaversineM, isValidCoordinate } from '../../geo';
import { buildRouteTrack } from '../../route/track';
import type { RoutePoint } from '../../types';
import { getGpxFileName, serializeGpx, type GpxOptions } from '../serializeGpx';

function serializePoints(points: RoutePoint[], options: Partial<GpxOptions> = {}) {
  const allOptions = { includeTimestamps: true, includeElevation: true, ...options };
  return serializeGpx(buildRouteTrack(points)!, allOptions);
}

function listTrackPoints(gpx: string) {
  return gpx.match(/<trkpt.*?<\/trkpt>/g) ?? [];
}

describe('field case 11: activity sites accept the file', () => {
  const gpx = serializePoints(buildRouteA());

  test('it starts with the XML declaration and a GPX 1.1 root', () => {
    expect(gpx).toMatch(
      /^<\?xml version="1.0" encoding="UTF-8"\?>\n<gpx version="1.1" creator="Pacepin" xmlns="http:\/\/www.topografix.com\/GPX\/1\/1"/,
    );
  });

  test('it has one track with one segment of every point', () => {
    expect(gpx.match(/<trk>|<trkseg>/g)).toEqual(['<trk>', '<trkseg>']);
    expect(listTrackPoints(gpx)).toHaveLength(721);
  });

  test('a point has its elevation before its UTC time', () => {
    expect(listTrackPoints(gpx)[180]).toBe(
      '<trkpt lat="10.0180000" lon="20.0000000"><ele>590.00</ele><time>2025-06-01T08:30:00Z</time></trkpt>',
    );
  });

  test('timestamps off leaves no time anywhere', () => {
    expect(serializePoints(buildRouteA(), { includeTimestamps: false })).not.toMatch(/time|2025-/);
  });
});

test('field case 8: a (0, 0) point is absent from the GPX file', () => {
  const points = buildRouteA().map(point =>
    point.t === toIsoTime('08:30:00') ? { ...point, lat: 0, lon: 0 } : point,
  );
  const gpx = serializePoints(points);
  expect(listTrackPoints(gpx)).toHaveLength(720);
  expect(gpx).not.toContain('lat="0.0');
});

test('field case 8: a point on the equator stays in the GPX file', () => {
  expect(serializePoints([buildRoutePoint({ lat: 0 })])).toContain(
    'lat="0.0000000" lon="20.0000000"',
  );
});

test('elevation off leaves no ele element', () => {
  expect(serializePoints(buildRouteA(), { includeElevation: false })).not.toContain('<ele>');
});

test.each([null, 1e21])('a point with altitude %p has no ele element', altM => {
  expect(serializePoints([buildRoutePoint({ altM })])).not.toContain('<ele>');
});

test('a fraction of a second is kept', () => {
  const points = [buildRoutePoint({ t: '2025-06-01T10:00:00.250+02:00' })];
  expect(serializePoints(points)).toContain('<time>2025-06-01T08:00:00.250Z</time>');
});

test.each([180, 179.99999999, -180])('longitude %p is written as -180', lon => {
  expect(serializePoints([buildRoutePoint({ lon })])).toContain('lon="-180.0000000"');
});

test('any coordinate is written as plain decimals, in range and within 1 cm', () => {
  const generateDegrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(generateDegrees(90), generateDegrees(180), (lat, lon) => {
      fc.pre(isValidCoordinate(lat, lon));
      const gpx = serializePoints([buildRoutePoint({ lat, lon })]);
      const [, gpxLat, gpxLon] = gpx.match(/lat="(-?\d+\.\d+)" lon="(-?\d+\.\d+)"/)!.map(Number);
      expect(gpxLon >= -180 && gpxLon < 180).toBe(true);
      expect(computeHaversineM(lat, lon, gpxLat, gpxLon)).toBeLessThan(0.01);
    }),
  );
});

test('the file name has the date in the workout’s own offset', () => {
  const workout = buildWorkout({ start: '2025-06-01T23:30:00Z', utcOffsetMinutes: 120 });
  expect(getGpxFileName(workout)).toBe('workout-2025-06-02.gpx');
});
