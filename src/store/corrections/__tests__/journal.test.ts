import { buildPhotoSeries } from '../../../../test/correctionFlows';
import { CorrectionsHarness } from '../../../../test/CorrectionsHarness';
import { buildPhotoAt, buildVideo, toIsoTime } from '../../../../test/fixtures';

const PHOTO_ID = '08:30:00';
const PHOTO = buildPhotoAt(PHOTO_ID, { lat: 11, lon: 21, altitudeM: 812 });
const ORIGINAL_LIBRARY = { [PHOTO_ID]: '11 21 812' };

/** Applies the photo's proposal once for each clock offset. */
async function applyWithOffsets(harness: CorrectionsHarness, offsetsS: number[]) {
  const batches = [];
  for (const offsetS of offsetsS) {
    batches.push((await harness.apply(harness.reviewItems([PHOTO_ID], offsetS))).batch);
  }
  return batches;
}

test('undo restores the whole previous location, with its altitude', async () => {
  const harness = new CorrectionsHarness({ media: [PHOTO] });
  const { batch } = await harness.apply();
  await harness.undo(batch);
  expect(harness.readLibrary()).toEqual(ORIGINAL_LIBRARY);
});

test('the journal holds the value read back, which MP4 rounds', async () => {
  const media = [buildVideo({ captureTime: toIsoTime('09:00:03') })];
  const harness = new CorrectionsHarness({ media, platform: 'android' });
  const [entry] = await harness.loadEntries((await harness.apply()).batch);
  expect(entry.newLocation).toEqual({ lat: 10.036, lon: 20 });
});

test('a write that the library accepts but does not store is a failure', async () => {
  const harness = new CorrectionsHarness({ media: [PHOTO] });
  harness.services.mediaLibrary.writeLocation = async () => ({ status: 'completed', failures: [] });
  const { outcomes } = await harness.apply();
  expect(outcomes).toEqual([{ status: 'failed', assetId: PHOTO_ID, errorCode: 'unknown' }]);
});

test('a failed journal write before an undo leaves the library untouched', async () => {
  const harness = new CorrectionsHarness({ media: [PHOTO] });
  const { batch } = await harness.apply();
  harness.services.storage.failingKeyPattern = /^correctionEntries/;
  await harness.undo(batch);
  expect(harness.services.mediaLibrary.listCalls('restoreLocations')).toEqual([]);
});

test('a batch that changed nothing leaves no record', async () => {
  const harness = new CorrectionsHarness({ media: [PHOTO] });
  harness.locations.isWritePromptAccepted = false;
  await harness.apply();
  expect(harness.listKeys('')).toEqual([]);
});

test('a later batch must be undone first, even when it wrote the same coordinates', async () => {
  const harness = new CorrectionsHarness({ media: [PHOTO] });
  const [firstBatch] = await applyWithOffsets(harness, [0, 600, 0]);
  const { outcomes } = await harness.undo(firstBatch);
  expect(outcomes).toEqual([{ status: 'skipped', assetId: PHOTO_ID, reason: 'correctedAgain' }]);
});

test('a skipped undo succeeds once the later batch is undone', async () => {
  const harness = new CorrectionsHarness({ media: [PHOTO] });
  const [firstBatch, secondBatch] = await applyWithOffsets(harness, [0, 600]);
  for (const batch of [firstBatch, secondBatch, firstBatch]) {
    await harness.undo(batch);
  }
  expect(harness.readLibrary()).toEqual(ORIGINAL_LIBRARY);
});

test('a second write waits for the first', async () => {
  const harness = new CorrectionsHarness({ media: [PHOTO] });
  const reports = await Promise.all([harness.apply(), harness.apply()]);
  expect(reports.map(({ outcomes }) => outcomes[0].status)).toEqual(['written', 'skipped']);
});

test('a batch stored in format version 1 can be undone', async () => {
  const harness = new CorrectionsHarness({ media: [buildPhotoAt(PHOTO_ID, { lat: 10, lon: 20 })] });
  const { values } = harness.services.storage;
  values.set(
    'pendingCorrections/b1',
    '{"version":1,"data":{"id":"b1","sequence":1,"createdAt":"2025-06-02T10:00:00.000Z","workout":{"id":"w","activityType":"hiking","start":"2025-06-01T08:00:00.000Z","utcOffsetMinutes":null}}}',
  );
  values.set(
    'correctionEntries/b1/0',
    String.raw`{"version":1,"data":[{"assetId":"08:30:00","type":"photo","captureTimeMs":1748766600000,"state":"applying","previous":{"location":{"lat":11,"lon":21},"snapshot":"{\"lat\":11,\"lon\":21,\"altitudeM\":812}"},"newLocation":{"lat":10,"lon":20}}]}`,
  );
  await harness.launch();
  const [batch] = await harness.loadBatches();
  await harness.undo(batch);
  expect(harness.readLibrary()).toEqual(ORIGINAL_LIBRARY);
});

describe('after a crash', () => {
  test.each([
    ['before', 0, []],
    ['after', 1, [expect.objectContaining({ entryCount: 1, undoneCount: 0 })]],
  ])('%s the write of an apply, history shows what happened', async (_, itemCount, expected) => {
    const harness = new CorrectionsHarness({ media: [PHOTO] });
    harness.locations.interruptAfterItemCount = itemCount;
    await harness.runWithFault(null, () => harness.apply());
    await harness.launch();
    expect(await harness.loadBatches()).toEqual(expected);
  });

  test.each([
    ['before', 0],
    ['after', 1],
  ])('%s the write of an undo, history shows what happened', async (_, itemCount) => {
    const harness = new CorrectionsHarness({ media: [PHOTO] });
    const { batch } = await harness.apply();
    harness.locations.interruptAfterItemCount = itemCount;
    await harness.runWithFault(null, () => harness.undo(batch));
    await harness.launch();
    expect(await harness.loadBatches()).toMatchObject([{ undoneCount: itemCount }]);
  });

  test('an item whose last write is unconfirmed is not written again', async () => {
    const harness = new CorrectionsHarness({ media: [PHOTO] });
    harness.locations.interruptAfterItemCount = 1;
    await harness.runWithFault(null, () => harness.apply());
    harness.services.mediaLibrary.failNextCall('readLocations');
    const { outcomes } = await harness.apply();
    expect(outcomes).toEqual([{ status: 'failed', assetId: PHOTO_ID, errorCode: 'interrupted' }]);
  });
});

describe('a batch of 2,000 items', () => {
  const harness = new CorrectionsHarness({ media: buildPhotoSeries(2000) });
  beforeAll(() => harness.apply());

  test('is stored in ten pages', () => {
    expect(harness.listKeys('correctionEntries/')).toHaveLength(10);
  });

  test('is not read at launch', async () => {
    const { storage } = harness.services;
    storage.calls.length = 0;
    await harness.launch();
    expect(storage.listCalls('getMany').flat(2)).toEqual([]);
  });
});
