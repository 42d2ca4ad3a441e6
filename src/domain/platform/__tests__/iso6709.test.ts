import fc from 'fast-check';
import { parseIso6709 } from '../iso6709';

it.each([
  ['-30.5000-060.2500/', { lat: -30.5, lon: -60.25 }],
  ['-00.5000-000.2500/', { lat: -0.5, lon: -0.25 }],
])('field case 10: %s keeps its hemispheres', (text, expected) => {
  expect(parseIso6709(text)).toEqual(expected);
});

it.each([
  ['an altitude', '+48.5000+002.2500+035.123/'],
  ['a reference system', '+48.5+002.25+35CRSWGS_84/'],
  ['no padding', '+48.5+2.25'],
  ['minutes', '+4830.0+00215.0/'],
  ['minutes and seconds', '+483000+0021500/'],
])('reads a location with %s', (_description, text) => {
  expect(parseIso6709(text)).toEqual({ lat: 48.5, lon: 2.25 });
});

it.each(['', 'unknown', '+48,5000+002,2500/', '+91.0000+000.0000/', '+00.0000+181.0000/'])(
  'rejects %p',
  text => {
    expect(parseIso6709(text)).toBeNull();
  },
);

it('reads back any coordinate at four decimals', () => {
  const formatAngle = (angle, length) =>
    (angle < 0 ? '-' : '+') + Math.abs(angle).toFixed(4).padStart(length, '0');
  const createAngles = limit =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map(value => value / 1e4);
  fc.assert(
    fc.property(createAngles(90), createAngles(180), (lat, lon) => {
      expect(parseIso6709(`${formatAngle(lat, 7)}${formatAngle(lon, 8)}/`)).toEqual({ lat, lon });
    }),
  );
});
