import fc from 'fast-check';
import { computeDistanceM, normalizeLongitude } from '../geo';
import { NO_INSETS, createProjector, fitRegion } from '../mercator';

const SIZE = { width: 390, height: 260 };

function projectFitted(coordinates, padding = NO_INSETS) {
  return coordinates.map(createProjector(fitRegion(coordinates, SIZE, padding), SIZE));
}

test('fitted coordinates lie inside the padding, also across the antimeridian', () => {
  const padding = { top: 80, right: 10, bottom: 20, left: 40 };
  const origins = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.oneof(fc.constant(180), fc.integer({ min: -180, max: 180 })),
  });
  const offset = fc.integer({ min: -500, max: 500 }).map(value => value / 1000);
  fc.assert(
    fc.property(
      origins,
      fc.array(fc.tuple(offset, offset), { minLength: 1 }),
      (origin, offsets) => {
        const coordinates = offsets.map(([lat, lon]) => ({
          lat: origin.lat + lat,
          lon: normalizeLongitude(origin.lon + lon),
        }));
        const outsidePoints = projectFitted(coordinates, padding).filter(
          ({ x, y }) => !(x > 39.9 && x < 380.1 && y > 79.9 && y < 240.1),
        );
        expect(outsidePoints).toEqual([]);
      },
    ),
  );
});

test('a route across the antimeridian runs west to east', () => {
  const [west, east] = projectFitted([
    { lat: -17, lon: 179.99 },
    { lat: -17, lon: -179.99 },
  ]);
  expect(east.x - west.x).toBeCloseTo(SIZE.width, 3);
});

test('a route keeps its proportions at a high latitude', () => {
  const coordinates = [
    { lat: 60, lon: 10 },
    { lat: 60, lon: 10.02 },
    { lat: 60.01, lon: 10 },
  ];
  const [corner, east, north] = projectFitted(coordinates);
  const groundRatio =
    computeDistanceM(coordinates[0], coordinates[1]) /
    computeDistanceM(coordinates[0], coordinates[2]);
  expect((east.x - corner.x) / (corner.y - north.y)).toBeCloseTo(groundRatio, 2);
});

test('a single coordinate is centred', () => {
  const [{ x, y }] = projectFitted([{ lat: 10, lon: 20 }]);
  expect([Math.round(x), Math.round(y)]).toEqual([195, 130]);
});
