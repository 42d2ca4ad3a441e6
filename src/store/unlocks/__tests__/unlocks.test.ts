import { readStoredRecords } from '../../../../test/appFlows';
import { startTimedStore } from '../../../../test/startTimedStore';
import { buildThreeHikes } from '../../../../test/workoutFixtures';
import { refreshEntitlement } from '../../billing/entitlement';
import { recordExport } from '../../exportHistory/exportHistory';
import { selectIsExportAllowed, selectUnlockQuota, unlockWorkout } from '../unlocks';

const library = buildThreeHikes();
const [workoutA, workoutB, workoutC] = library.workouts;
const GPX_OUTPUT = { kind: 'gpx', outputAssetId: null, bytes: 100 } as const;

async function startUnlockStore(options = {}) {
  const { store, ...services } = await startTimedStore({ ...library, ...options });
  const { dispatch, getState } = store;
  const getRemainingCount = () => selectUnlockQuota(getState(), new Date()).remainingCount;
  return { services, dispatch, getState, getRemainingCount };
}

async function spendBothUnlocks(options = {}) {
  const store = await startUnlockStore(options);
  await store.dispatch(unlockWorkout(workoutA));
  await store.dispatch(unlockWorkout(workoutB));
  return store;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-12-30T12:00:00') });
});

afterEach(() => {
  jest.useRealTimers();
});

test('a third unlock in one week is refused', async () => {
  const { dispatch } = await spendBothUnlocks();
  expect(await dispatch(unlockWorkout(workoutC))).toBe(false);
});

test('a double tap spends one unlock', async () => {
  const { dispatch, getRemainingCount } = await startUnlockStore();
  await Promise.all([dispatch(unlockWorkout(workoutA)), dispatch(unlockWorkout(workoutA))]);
  expect(getRemainingCount()).toBe(1);
});

test('three simultaneous unlocks spend two', async () => {
  const { dispatch } = await startUnlockStore();
  const results = await Promise.all(library.workouts.map(item => dispatch(unlockWorkout(item))));
  expect(results).toEqual([true, true, false]);
});

test('moving the clock back a month frees no unlock', async () => {
  const { dispatch } = await spendBothUnlocks();
  jest.setSystemTime(new Date('2026-11-30T12:00:00'));
  expect(await dispatch(unlockWorkout(workoutC))).toBe(false);
});

test('the new year frees no unlock in the middle of a week', async () => {
  const { dispatch } = await spendBothUnlocks();
  jest.setSystemTime(new Date('2027-01-01T12:00:00'));
  expect(await dispatch(unlockWorkout(workoutC))).toBe(false);
});

test.each([
  ['Sunday-first', 0, 2],
  ['Monday-first', 1, 0],
])('on Sunday a %s locale (firstWeekday %p) has %p unlocks', async (_name, firstWeekday, count) => {
  const { getRemainingCount } = await spendBothUnlocks({ locale: { firstWeekday } });
  jest.setSystemTime(new Date('2027-01-03T00:00:00'));
  expect(getRemainingCount()).toBe(count);
});

test('a failed write spends nothing and unlocks nothing', async () => {
  const { services, dispatch, getState, getRemainingCount } = await startUnlockStore();
  services.storage.failNextCall('setItem', 'storageFull');
  await expect(dispatch(unlockWorkout(workoutA))).rejects.toMatchObject({ code: 'storageFull' });
  expect(getRemainingCount()).toBe(2);
  expect(selectIsExportAllowed(getState(), workoutA)).toBe(false);
});

test('a workout without a route spends nothing', async () => {
  const { dispatch, getRemainingCount } = await startUnlockStore({ routes: {} });
  await expect(dispatch(unlockWorkout(workoutA))).rejects.toMatchObject({ code: 'notFound' });
  expect(getRemainingCount()).toBe(2);
});

test('an unlock outlasts a restart and a re-import under a new ID', async () => {
  const { services } = await spendBothUnlocks();
  const { getState } = await startUnlockStore({
    storedValues: Object.fromEntries(services.storage.values),
  });
  expect(selectIsExportAllowed(getState(), { ...workoutA, id: 'reimported' })).toBe(true);
});

test('exports under Pro record one Pro unlock, which does not count', async () => {
  const { services, dispatch, getRemainingCount } = await startUnlockStore({
    ownedProducts: ['monthly'],
  });
  await dispatch(recordExport(workoutA, GPX_OUTPUT));
  await dispatch(recordExport(workoutA, GPX_OUTPUT));
  expect(readStoredRecords(services, 'unlocks')).toMatchObject([{ workoutId: 'a', source: 'pro' }]);
  expect(getRemainingCount()).toBe(2);
});

test('when Pro ends, only free unlocks remain', async () => {
  const { services, dispatch, getState } = await startUnlockStore();
  await dispatch(unlockWorkout(workoutA));
  services.billing.account.ownedProducts = ['monthly'];
  await dispatch(refreshEntitlement());
  await dispatch(recordExport(workoutA, GPX_OUTPUT));
  await dispatch(recordExport(workoutB, GPX_OUTPUT));

  services.billing.expireSubscription();
  await dispatch(refreshEntitlement());

  expect(selectIsExportAllowed(getState(), workoutA)).toBe(true);
  expect(selectIsExportAllowed(getState(), workoutB)).toBe(false);
});
