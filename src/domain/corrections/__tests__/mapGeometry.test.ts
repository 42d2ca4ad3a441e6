import { computeDistanceM } from '../../geo';
import { buildLocationLink } from '../mapGeometry';

const ROUTE_EXTENT_M = 5000;

test('a nearby location across the antimeridian stays in view', () => {
  const oldLocation = { lat: -17, lon: -179.995 };
  const link = buildLocationLink({ lat: -17, lon: 179.995 }, oldLocation, ROUTE_EXTENT_M);
  expect(link).toEqual({ end: oldLocation, isInView: true });
});

test('the line to a very distant location is cut at ten times the route’s extent', () => {
  const position = { lat: 46, lon: 7 };
  const { end, isInView } = buildLocationLink(position, { lat: 46, lon: 120 }, ROUTE_EXTENT_M);
  expect(isInView).toBe(false);
  expect(computeDistanceM(position, end) / ROUTE_EXTENT_M).toBeCloseTo(10);
});
