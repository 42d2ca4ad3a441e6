import { buildPhoto, buildWorkout, toIsoTime } from '../../../../test/fixtures';
import { buildDailyPhotos, buildDailyWorkouts } from '../../../../test/workoutFixtures';
import { refreshAccess } from '../../access';
import { saveClockOffsets, selectClockOffsets } from '../../clockOffsets';
import { locationsChanged } from '../../corrections/events';
import { mediaApi } from '../../mediaQueries';
import { selectMatches, selectMissingItems, selectMissingTallies } from '../mediaIndexSelectors';
import { observerAdded, observerRemoved } from '../mediaIndexSlice';
import { refreshLibrary } from '../refreshing';
import { advanceTime, startTimedStore } from '../../../../test/startTimedStore';

jest.useFakeTimers();

const LOCATION = { lat: 10.018, lon: 20 };

async function startIndexing(options) {
  const app = await startTimedStore(options);
  app.store.dispatch(observerAdded());
  await advanceTime();
  return app;
}

function startDailyLibrary(count) {
  return startIndexing({ workouts: buildDailyWorkouts(count), media: buildDailyPhotos(count) });
}

function countMissingPhotos(store) {
  return selectMissingItems(store.getState()).length;
}

test('600 workouts are matched with three library queries', async () => {
  const { store, mediaLibrary } = await startDailyLibrary(600);
  expect(countMissingPhotos(store)).toBe(600);
  expect(mediaLibrary.listCalls('listAssets')).toHaveLength(3);
});

test('only items that a correction can fix count as missing', async () => {
  const [indoorPhoto] = buildDailyPhotos(2).slice(1);
  const indoorWorkout = { ...buildDailyWorkouts(2)[1], hasRoute: false };
  const { store } = await startIndexing({
    workouts: [buildWorkout(), indoorWorkout],
    media: [
      buildPhoto({ assetId: 'missing' }),
      buildPhoto({ assetId: 'zero', lat: 0, lon: 0 }),
      buildPhoto({ assetId: 'located', ...LOCATION }),
      buildPhoto({ assetId: 'read-only', locationAccess: 'readOnly' }),
      buildPhoto({ assetId: 'margin', captureTime: toIsoTime('10:01:00') }),
      indoorPhoto,
    ],
  });
  const missingItems = selectMissingItems(store.getState());
  expect(missingItems.map(item => item.assetId)).toEqual(['missing', 'zero']);
});

test('a clock offset brings a photo into the counts', async () => {
  const { store } = await startIndexing({
    workouts: [buildWorkout()],
    media: [buildPhoto({ captureTime: toIsoTime('10:33:00') })],
  });
  expect(countMissingPhotos(store)).toBe(0);
  const offset = { workoutId: 'workout-a', assetIds: ['photo-1'], offsetS: -3780 };
  await store.dispatch(saveClockOffsets('workout-a', [offset]));
  await advanceTime();
  expect(selectMatches(store.getState())['workout-a'].tally.coverAssetId).toBe('photo-1');
  expect(countMissingPhotos(store)).toBe(1);
});

test('after a correction, only that workout’s files are read again', async () => {
  const { store, mediaLibrary } = await startDailyLibrary(20);
  mediaLibrary.calls.length = 0;
  mediaLibrary.locations.editExternally('photo-3', LOCATION);
  store.dispatch(locationsChanged({ workoutId: 'day-3' }));
  await advanceTime();
  expect(countMissingPhotos(store)).toBe(19);
  expect(mediaLibrary.listCalls('getAssets')).toEqual([[['photo-3']]]);
});

test('a correction also updates an overlapping workout that shares the photo', async () => {
  const { store, mediaLibrary } = await startIndexing({
    workouts: [buildWorkout(), buildWorkout({ id: 'copy' })],
    media: [buildPhoto()],
  });
  mediaLibrary.locations.editExternally('photo-1', LOCATION);
  store.dispatch(locationsChanged({ workoutId: 'copy' }));
  await advanceTime();
  expect(selectMissingTallies(store.getState())).toEqual([]);
});

test('a burst of library changes causes one query', async () => {
  const { mediaLibrary } = await startDailyLibrary(20);
  mediaLibrary.calls.length = 0;
  for (let index = 0; index < 20; index++) {
    mediaLibrary.locations.editExternally(`photo-${index}`, LOCATION);
    await advanceTime(400);
  }
  await advanceTime();
  expect(mediaLibrary.listCalls('listAssets')).toHaveLength(1);
});

test('a change is indexed only once a screen shows the index again', async () => {
  const { store, mediaLibrary } = await startDailyLibrary(3);
  store.dispatch(observerRemoved());
  mediaLibrary.assets.deleteAsset('photo-0');
  await advanceTime();
  expect(countMissingPhotos(store)).toBe(3);
  store.dispatch(observerAdded());
  await advanceTime();
  expect(countMissingPhotos(store)).toBe(2);
});

test('a slow read from before a correction does not replace the later result', async () => {
  const { store, mediaLibrary } = await startDailyLibrary(1);
  let resolveEarlierRead;
  jest
    .spyOn(mediaLibrary, 'getAssets')
    .mockReturnValueOnce(new Promise(resolve => (resolveEarlierRead = resolve)));
  await store.dispatch(refreshLibrary());
  await advanceTime();
  mediaLibrary.locations.editExternally('photo-0', LOCATION);
  store.dispatch(locationsChanged({ workoutId: 'day-0' }));
  await advanceTime();
  resolveEarlierRead(buildDailyPhotos(1));
  await advanceTime();
  expect(countMissingPhotos(store)).toBe(0);
});

test('a refresh finds a location that another app added', async () => {
  const { store, mediaLibrary } = await startDailyLibrary(2);
  mediaLibrary.locations.editExternally('photo-0', LOCATION);
  await store.dispatch(refreshLibrary());
  await advanceTime();
  expect(countMissingPhotos(store)).toBe(1);
});

test('opening a workout finds a location that another app added', async () => {
  const { store, mediaLibrary } = await startDailyLibrary(2);
  mediaLibrary.locations.editExternally('photo-0', LOCATION);
  const [workout] = buildDailyWorkouts(1);
  const offsets = selectClockOffsets(store.getState(), workout.id);
  store.dispatch(mediaApi.endpoints.getTimeline.initiate({ workout, offsets }));
  await advanceTime();
  expect(countMissingPhotos(store)).toBe(1);
});

test('revoking photo access hides every count', async () => {
  const { store, mediaLibrary } = await startDailyLibrary(2);
  mediaLibrary.assets.access = 'denied';
  await store.dispatch(refreshAccess());
  expect(selectMatches(store.getState())).toEqual({});
  expect(countMissingPhotos(store)).toBe(0);
});
