import {
  createAssetPayload,
  createSummaryPayload,
  getTimeMs,
} from '../../../domain/platform/__tests__/payloads';
import { createMediaLibrary } from '../createMediaLibrary';
import { createEmitter } from './createEmitter';

const RANGE = { start: '2025-06-01T10:00:00+02:00', end: '2025-06-01T12:00:00+02:00' };

async function listAndroidIds(payloads) {
  const listAssets = async (startMs, endMs) =>
    payloads.filter(({ takenMs }) => takenMs >= startMs && takenMs <= endMs);
  const summaries = await createMediaLibrary({ listAssets }, 'android', {}).listAssets(RANGE);
  return summaries.map(({ assetId }) => assetId);
}

describe('listing', () => {
  it('finds an Android video that starts in the range and is stamped after it', async () => {
    const takenMs = getTimeMs('10:20:00');

    expect(
      await listAndroidIds([
        createSummaryPayload({ assetId: 'video', takenMs, isVideo: true, durationS: 1800 }),
        createSummaryPayload({ assetId: 'later photo', takenMs }),
      ]),
    ).toEqual(['video']);
  });

  it('omits exports from a range', async () => {
    expect(await listAndroidIds([createSummaryPayload({ fileName: 'Pacepin-1.jpg' })])).toEqual([]);
  });

  it('omits an export that only its details reveal', async () => {
    const summary = createSummaryPayload({ assetId: 'export', fileName: 'Pacepin-1.heic' });
    const getAssets = async () => [createAssetPayload(), createAssetPayload({ summary })];

    const items = await createMediaLibrary({ getAssets }, 'ios', {}).getAssets([
      'asset-1',
      'export',
    ]);

    expect(items.map(({ assetId }) => assetId)).toEqual(['asset-1']);
  });

  it.each([
    [undefined, false],
    [{ includeCamera: true }, true],
  ])('with options %j passes includeCamera %p', async (options, expected) => {
    const getAssets = jest.fn(async () => []);

    await createMediaLibrary({ getAssets }, 'ios', {}).getAssets(['asset-1'], options);

    expect(getAssets).toHaveBeenCalledWith(['asset-1'], expected);
  });
});

describe('locations', () => {
  const NO_LOCATION = {
    lat: null,
    lon: null,
    iso6709Location: null,
    snapshot: null,
    errorCode: null,
  };

  it('returns a reading or a failure for each asset', async () => {
    const readLocations = async () => [
      { ...NO_LOCATION, assetId: 'video', iso6709Location: '-00.5000-000.2500/', snapshot: 'xyz' },
      { ...NO_LOCATION, assetId: 'unlocated', snapshot: '' },
      { ...NO_LOCATION, assetId: 'deleted', errorCode: 'notFound' },
    ];

    expect(await createMediaLibrary({ readLocations }, 'android', {}).readLocations([])).toEqual([
      { status: 'read', assetId: 'video', location: { lat: -0.5, lon: -0.25 }, snapshot: 'xyz' },
      { status: 'read', assetId: 'unlocated', location: null, snapshot: '' },
      { status: 'failed', assetId: 'deleted', errorCode: 'notFound' },
    ]);
  });

  it('writes parallel arrays and returns the failures', async () => {
    const failures = [{ assetId: 'b', errorCode: 'readOnly' }];
    const writeLocations = jest.fn(async () => ({ isCancelled: false, failures }));

    const result = await createMediaLibrary({ writeLocations }, 'ios', {}).writeLocation([
      { assetId: 'a', lat: 1, lon: 2 },
      { assetId: 'b', lat: 3, lon: 4 },
    ]);

    expect(writeLocations).toHaveBeenCalledWith(['a', 'b'], [1, 3], [2, 4]);
    expect(result).toEqual({
      status: 'completed',
      failures: [{ status: 'failed', ...failures[0] }],
    });
  });

  it('reports a declined system prompt as a cancellation', async () => {
    const restoreLocations = async () => ({ isCancelled: true, failures: [] });
    const mediaLibrary = createMediaLibrary({ restoreLocations }, 'ios', {});

    expect(await mediaLibrary.restoreLocations([{ assetId: 'a', snapshot: '' }])).toEqual({
      status: 'cancelled',
    });
  });
});

describe('originals', () => {
  function startDownload() {
    const download = {
      controller: new AbortController(),
      onProgress: jest.fn(),
      releaseFile: jest.fn(),
    };
    const module = {
      onDownloadProgress: createEmitter(),
      cancelRequest: jest.fn(),
      requestOriginal: requestId =>
        new Promise((resolve, reject) => Object.assign(download, { requestId, resolve, reject })),
    };
    const result = createMediaLibrary(module, 'ios', download).requestOriginal('asset-1', {
      allowNetwork: true,
      signal: download.controller.signal,
      onProgress: download.onProgress,
    });
    return { ...download, module, result };
  }

  it('reports the progress of its own request only', async () => {
    const { module, requestId, onProgress, resolve, result } = startDownload();

    module.onDownloadProgress.emit({ requestId: 'another', fraction: 0.9 });
    module.onDownloadProgress.emit({ requestId, fraction: 0.5 });
    resolve('file:///original.mov');

    expect(await result).toEqual({ status: 'ready', uri: 'file:///original.mov' });
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  it('cancels the native request on abort', async () => {
    const { module, requestId, controller, resolve, result } = startDownload();

    controller.abort();
    resolve(undefined);

    expect(module.cancelRequest).toHaveBeenCalledWith(requestId);
    expect(await result).toEqual({ status: 'cancelled' });
  });

  it('removes a file that arrives after the abort', async () => {
    const { controller, resolve, releaseFile, result } = startDownload();

    controller.abort();
    resolve('file:///original.mov');

    expect(await result).toEqual({ status: 'cancelled' });
    expect(releaseFile).toHaveBeenCalledWith('file:///original.mov');
  });

  it('passes on a native error', async () => {
    const { reject, result } = startDownload();

    reject({ code: 'offline' });

    await expect(result).rejects.toEqual({ code: 'offline' });
  });
});

describe('an aborted save', () => {
  function abortSave(nativeResult) {
    const controller = new AbortController();
    const module = {
      saveOutput: async () => {
        controller.abort();
        return nativeResult;
      },
      cancelRequest: jest.fn(),
    };
    const metadata = { type: 'video', captureTime: '2025-06-01T08:30:00Z', albumId: null };
    const library = createMediaLibrary(module, 'android', {});
    return {
      module,
      result: library.saveOutput('file:///output.mp4', metadata, controller.signal),
    };
  }

  it('cancels the native request', async () => {
    const { module, result } = abortSave(null);

    expect(await result).toEqual({ status: 'cancelled' });
    expect(module.cancelRequest).toHaveBeenCalledTimes(1);
  });

  it('is reported as saved when the library had committed the item', async () => {
    expect(await abortSave('video-7').result).toEqual({ status: 'saved', assetId: 'video-7' });
  });
});
