import fc from 'fast-check';
import { buildPhoto, buildRouteA, buildWorkout, toIsoTime } from '../../../../test/fixtures';
import { buildRouteTrack } from '../../route/track';
import { buildTimeline } from '../../timeline';
import type { MediaItem } from '../../types';
import { isMissingLocation } from '../proposals';
import { buildReviewItems, getReviewStatus } from '../review';

const WORKOUT = buildWorkout();
const TRACK = buildRouteTrack(buildRouteA())!;

function reviewPhoto(overrides: Partial<MediaItem>) {
  return buildReviewItems(WORKOUT, TRACK, buildTimeline(WORKOUT, [buildPhoto(overrides)]))[0];
}

describe('classification', () => {
  test.each<[string, Partial<MediaItem>, string]>([
    ['no location', {}, 'missing'],
    ['(0, 0)', { lat: 0, lon: 0 }, 'missing'],
    ['a latitude out of range', { lat: 91, lon: 20 }, 'missing'],
    ['a location on the equator', { lat: 0, lon: 20 }, 'differs'],
    ['a location 51 m away', { lat: 10.01846, lon: 20 }, 'differs'],
    ['a location 49 m away', { lat: 10.01844, lon: 20 }, 'proposed'],
    ['the start time', { captureTime: toIsoTime('08:00:00') }, 'missing'],
    ['a time just before the start', { captureTime: toIsoTime('07:59:59') }, 'outsideWorkout'],
    ['a read-only file', { locationAccess: 'readOnly' }, 'unavailable'],
    ['an unreadable location', { locationAccess: 'unreadable' }, 'unavailable'],
  ])('a photo with %s', (_, overrides, expected) => {
    expect(reviewPhoto(overrides).classification).toBe(expected);
  });

  test('isMissingLocation agrees with it for any item', () => {
    const overridesArbitrary = fc.record({
      captureTime: fc
        .integer({ min: -120, max: 7320 })
        .map(elapsedS => new Date(Date.parse(WORKOUT.start) + elapsedS * 1000).toISOString()),
      lat: fc.constantFrom(null, 0, 10, NaN),
      lon: fc.constantFrom(null, 0, 20),
      locationAccess: fc.constantFrom('writable', 'readOnly', 'unreadable'),
    });
    fc.assert(
      fc.property(overridesArbitrary, overrides => {
        const { item, classification } = reviewPhoto(overrides);
        expect(isMissingLocation(item, WORKOUT)).toBe(classification === 'missing');
      }),
    );
  });
});

test('a proposal for (0, 0) has no old location and no delta', () => {
  const { proposal } = reviewPhoto({ lat: 0, lon: 0 });
  expect(proposal).toMatchObject({ oldLat: null, oldLon: null, deltaM: null, status: 'proposed' });
});

describe('getReviewStatus', () => {
  const proposal = reviewPhoto({}).proposal!;

  test('a selection lapses when the route position moves', () => {
    const reviewed = { ...proposal, status: 'selected' as const };
    expect(getReviewStatus({ ...proposal, newLat: 10.02 }, reviewed)).toBe('proposed');
  });

  test.each([
    [10.01804, 'applied'],
    [10.5, 'proposed'],
  ])('an applied item that now has latitude %f is %s', (oldLat, expected) => {
    const reviewed = { ...proposal, status: 'applied' as const };
    expect(getReviewStatus({ ...proposal, oldLat, oldLon: 20 }, reviewed)).toBe(expected);
  });
});
