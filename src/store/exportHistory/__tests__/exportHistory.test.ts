import { createTestServices } from '../../../../test/createTestServices';
import { readStoredRecords } from '../../../../test/exportFlows';
import { buildWorkout } from '../../../../test/fixtures';
import { startTestStore } from '../../../../test/startTestStore';
import { EXPORT_CHUNK_SIZE, recordExport } from '../exportHistory';

function recordPhotoExport(assetId: string) {
  return recordExport(buildWorkout(), { kind: 'photo', outputAssetId: assetId, bytes: 100 });
}

test('a full chunk is followed by a new one', async () => {
  const services = createTestServices();
  const { dispatch } = await startTestStore(services);
  for (let index = 0; index <= EXPORT_CHUNK_SIZE; index++) {
    await dispatch(recordPhotoExport(`output-${index}`));
  }
  const readChunk = key => JSON.parse(services.storage.values.get(key)!).data;
  expect(readChunk('exportHistory/0')).toHaveLength(EXPORT_CHUNK_SIZE);
  expect(readChunk('exportHistory/1')).toHaveLength(1);
});

test('simultaneous exports after a restart are added to the earlier ones', async () => {
  const services = createTestServices();
  await (await startTestStore(services)).dispatch(recordPhotoExport('first'));
  const { dispatch } = await startTestStore(services);
  await Promise.all([dispatch(recordPhotoExport('second')), dispatch(recordPhotoExport('third'))]);
  const assetIds = readStoredRecords(services, 'exportHistory').map(item => item.outputAssetId);
  expect(assetIds).toEqual(['first', 'second', 'third']);
});

test('the history is not read at launch', async () => {
  const services = createTestServices({ storedValues: { 'exportHistory/0': '{}' } });
  await startTestStore(services);
  expect(services.storage.listCalls('getMany').flat(2)).not.toContain('exportHistory/0');
});
