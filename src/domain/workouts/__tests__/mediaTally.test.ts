import { buildPhoto, buildVideo, buildWorkout, toIsoTime } from '../../../../test/fixtures';
import {
  areTalliesEqual,
  listDistinctItems,
  formatMissingCount,
  buildMediaTally,
} from '../mediaTally';

const workout = buildWorkout();
const early = buildPhoto({ assetId: 'early', captureTime: toIsoTime('08:05:00') });
const middle = buildPhoto({ assetId: 'middle', captureTime: toIsoTime('09:10:00') });
const video = buildVideo({ assetId: 'video', captureTime: toIsoTime('09:50:00') });

test('the cover is the item nearest to the middle of the workout', () => {
  expect(buildMediaTally(workout, [early, middle, video]).coverAssetId).toBe('middle');
});

test('the order of the library’s results does not change the tally', () => {
  expect(buildMediaTally(workout, [video, early, middle])).toEqual(
    buildMediaTally(workout, [early, middle, video]),
  );
});

test('tallies of the same size differ when an item was replaced', () => {
  const isEqual = areTalliesEqual(
    buildMediaTally(workout, [early, middle]),
    buildMediaTally(workout, [middle, video]),
  );
  expect(isEqual).toBe(false);
});

test('an item that two workouts share counts once', () => {
  const tallies = [
    buildMediaTally(workout, [early, video]),
    buildMediaTally(workout, [middle, video]),
  ];
  expect(listDistinctItems(tallies).map(item => item.assetId)).toEqual([
    'early',
    'video',
    'middle',
  ]);
});

test.each([
  [1, 0, '1 photo to place'],
  [0, 2, '2 videos to place'],
  [1200, 1, '1,201 shots to place'],
])('%i photos and %i videos read "%s"', (photoCount, videoCount, expected) => {
  const items = [...Array(photoCount).fill(early), ...Array(videoCount).fill(video)];
  expect(formatMissingCount(items)).toBe(expected);
});
