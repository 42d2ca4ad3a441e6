import { readStoredRecords } from '../../../../test/appFlows';
import { buildWorkout } from '../../../../test/fixtures';
import { startTimedStore } from '../../../../test/startTimedStore';
import { EXPORT_CHUNK_SIZE, recordExport } from '../exportHistory';

function recordPhotoExport(assetId: string) {
  return recordExport(buildWorkout(), { kind: 'photo', outputAssetId: assetId, bytes: 100 });
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('a full chunk is followed by a new one', async () => {
  const { store, ...services } = await startTimedStore({});
  for (let index = 0; index <= EXPORT_CHUNK_SIZE; index++) {
    await store.dispatch(recordPhotoExport(`output-${index}`));
  }
  const readChunk = key => JSON.parse(services.storage.values.get(key)!).data;
  expect(readChunk('exportHistory/0')).toHaveLength(EXPORT_CHUNK_SIZE);
  expect(readChunk('exportHistory/1')).toHaveLength(1);
});

test('simultaneous exports after a restart are added to the earlier ones', async () => {
  const firstLaunch = await startTimedStore({});
  await firstLaunch.store.dispatch(recordPhotoExport('first'));
  const storedValues = Object.fromEntries(firstLaunch.storage.values);
  const { store, ...services } = await startTimedStore({ storedValues });
  await Promise.all([
    store.dispatch(recordPhotoExport('second')),
    store.dispatch(recordPhotoExport('third')),
  ]);
  const assetIds = readStoredRecords(services, 'exportHistory').map(item => item.outputAssetId);
  expect(assetIds).toEqual(['first', 'second', 'third']);
});

test('the history is not read at launch', async () => {
  const services = await startTimedStore({ storedValues: { 'exportHistory/0': '{}' } });
  expect(services.storage.listCalls('getMany').flat(2)).not.toContain('exportHistory/0');
});
