import { countries } from '../../../../assets/places.json';
import { findNearestPlace } from '../places';

const GAZETTEER = [
  { country: 'A', names: ['South', 'Dateline'], lats: [10, -16], lons: [20, 179.95] },
  { country: 'B', names: ['North'], lats: [10.2], lons: [20] },
];

test('picks the nearest place of any country', () => {
  const place = findNearestPlace(GAZETTEER, { lat: 10.11, lon: 20 });
  expect(place).toEqual({ name: 'North', country: 'B' });
});

test('finds a place 29 km away', () => {
  expect(findNearestPlace(GAZETTEER, { lat: 9.74, lon: 20 })?.name).toBe('South');
});

test('finds nothing beyond 30 km', () => {
  expect(findNearestPlace(GAZETTEER, { lat: 10, lon: 20.28 })).toBeNull();
});

test('finds a place across the antimeridian', () => {
  expect(findNearestPlace(GAZETTEER, { lat: -16, lon: -179.95 })?.name).toBe('Dateline');
});

test.each([
  [47.26, 11.39, 'Innsbruck', 'Austria'],
  [-45.03, 168.66, 'Queenstown', 'New Zealand'],
])('the bundled gazetteer names (%p, %p)', (lat, lon, name, country) => {
  expect(findNearestPlace(countries, { lat, lon })).toEqual({ name, country });
});
