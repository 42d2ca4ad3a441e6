import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestServices } from '../createTestServices';
import { pressEnabledButton, readStoredRecords } from '../exportFlows';
import { buildPhoto, buildVideo, toIsoTime } from '../fixtures';
import {
  confirmSave,
  listExportArtifacts,
  openEditor,
  openReview,
  saveOverlay,
  storeDownloadPolicy,
} from '../overlayFlows';
import { flushUpdates } from '../renderApp';

const CLOUD_VIDEO = buildVideo({ isCloudOnly: true, durationS: 5 });

const ALBUM_OPTIONS = {
  albums: [{ albumId: 'album-1', title: 'Summer', assetIds: [] }],
  storedValues: {
    'albumLinks/workout-a': JSON.stringify({
      version: 1,
      data: {
        workoutId: 'workout-a',
        albumId: 'album-1',
        albumTitle: 'Summer',
        hasBeenListed: true,
      },
    }),
  },
};

async function startSave(buttonName = 'Save to library') {
  await openReview();
  await pressEnabledButton(buttonName);
  await flushUpdates();
}

describe('Export Review', () => {
  it('states the output and what it reveals', async () => {
    await openEditor();
    await openReview();
    for (const text of ['4032 × 3024', 'About 3.2 MB', 'Not needed', 'Wi-Fi', 'Hidden']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText(/route on a map, distance, duration and elevation/)).toBeOnTheScreen();
  });

  it('states how the output differs from the source', async () => {
    await openEditor(buildPhoto({ originalInfo: { isLivePhoto: true } }));
    await openReview();
    expect(screen.getByText('This Live Photo is saved as a still.')).toBeOnTheScreen();
  });

  it('marks an unknown download size as an estimate', async () => {
    await openEditor({ ...CLOUD_VIDEO, originalBytes: null });
    expect(screen.getByText('Original: about 29 MB, downloads on save')).toBeOnTheScreen();
  });

  it('waits for the base map before it saves', async () => {
    await openEditor(buildPhoto(), {
      prepare: fakes => fakes.mapTileSource.suspendCalls('captureMap'),
    });
    await openReview();
    expect(screen.getByRole('button', { name: 'Save to library' })).toBeBusy();
  });
});

describe('a successful save', () => {
  it('gives a toast, a haptic and a history record', async () => {
    const services = await openEditor();
    await saveOverlay();
    expect(screen.getByText('Photo saved to your library')).toBeOnTheScreen();
    expect(services.haptics.triggeredKinds).toContain('success');
    expect(readStoredRecords(services, 'exportHistory')).toMatchObject([
      { workoutId: 'workout-a', kind: 'photo', outputAssetId: 'output-1', bytes: 2_400_000 },
    ]);
  });

  it('keeps the capture date', async () => {
    const services = await openEditor();
    await saveOverlay();
    expect(services.mediaLibrary.savedOutputs[0].captureTime).toBe(toIsoTime('08:30:00'));
  });

  it('leaves no temporary file once the editor closes', async () => {
    const services = await openEditor(CLOUD_VIDEO);
    await saveOverlay();
    await pressEnabledButton('Back');
    await waitFor(() => expect(services.fileStorage.files.size).toBe(0));
  });

  it('happens once after a double tap', async () => {
    const services = await openEditor();
    await openReview();
    const button = await screen.findByRole('button', { name: 'Save to library', disabled: false });
    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await screen.findByText(/saved to your library/);
    expect(services.overlayExporter.requests).toHaveLength(1);
  });

  it('goes into the linked album', async () => {
    const { mediaLibrary } = await openEditor(buildPhoto(), ALBUM_OPTIONS);
    await saveOverlay();
    expect(mediaLibrary.albums.records[0].assetIds).toEqual(['output-1']);
  });

  it('survives an album that refuses it', async () => {
    const { mediaLibrary } = await openEditor(buildPhoto(), ALBUM_OPTIONS);
    mediaLibrary.failNextCall('saveOutput', 'permissionDenied');
    await saveOverlay();
    expect(mediaLibrary.savedOutputs).toMatchObject([{ albumId: null }]);
    expect(screen.getByText(/couldn’t be added to the linked album/)).toBeOnTheScreen();
  });

  it('survives a history that cannot be written', async () => {
    const services = await openEditor();
    services.storage.errors.setItem = 'storageFull';
    await saveOverlay();
    expect(screen.getByText(/couldn’t be added to your export history/)).toBeOnTheScreen();
  });

  it('reports an encoder fallback', async () => {
    const services = await openEditor(CLOUD_VIDEO);
    services.overlayExporter.usesEncoderFallback = true;
    await saveOverlay();
    expect(screen.getByText(/had to change its format or resolution/)).toBeOnTheScreen();
  });

  it('rasterizes one sheet at a time', async () => {
    const { svgRasterizer } = await openEditor(buildVideo({ durationS: 600 }));
    const resumeRasterizing = svgRasterizer.suspendCalls('rasterize');
    await startSave();
    expect(svgRasterizer.listCalls('rasterize')).toHaveLength(1);
    resumeRasterizing();
    await screen.findByText(/saved to your library/);
    expect(svgRasterizer.listCalls('rasterize').length).toBeGreaterThan(1);
  });
});

describe('the entitlement at save time', () => {
  it('asks for an unlock when Pro ended during the review', async () => {
    const services = await openEditor();
    services.billing.account.ownedProducts = [];
    await startSave();
    expect(await screen.findByText('Unlock this hike')).toBeOnTheScreen();
    expect(listExportArtifacts(services)).toEqual([]);
  });

  it('keeps Pro when the store is unreachable', async () => {
    const services = await openEditor();
    services.billing.mode = 'offline';
    await saveOverlay();
    expect(services.mediaLibrary.savedOutputs).toHaveLength(1);
  });
});

describe('downloads', () => {
  it('asks on Wi-Fi when the setting is Off', async () => {
    const services = await openEditor(CLOUD_VIDEO, { storedValues: storeDownloadPolicy('off') });
    await openReview();
    expect(screen.getByText(/downloads are off. This one would download 84 MB/)).toBeOnTheScreen();
    expect(services.mediaLibrary.downloadedAssetIds).toEqual([]);
  });

  it('does not ask on cellular when the setting is Always', async () => {
    const options = {
      networkType: 'cellular',
      storedValues: storeDownloadPolicy('always'),
    } as const;
    const services = await openEditor(CLOUD_VIDEO, options);
    await saveOverlay();
    expect(services.mediaLibrary.downloadedAssetIds).toEqual(['video-1']);
  });

  it('saves a local original while offline', async () => {
    const services = await openEditor(buildPhoto(), { networkType: 'offline' });
    await saveOverlay();
    expect(services.mediaLibrary.savedOutputs).toHaveLength(1);
  });

  it('allows the save once the connection returns', async () => {
    const services = await openEditor(CLOUD_VIDEO, { networkType: 'offline' });
    await openReview();
    act(() => services.networkMonitor.setNetworkType('wifi'));
    await confirmSave();
    expect(services.mediaLibrary.savedOutputs).toHaveLength(1);
  });

  it('asks when the network changed without an event', async () => {
    const services = await openEditor(CLOUD_VIDEO);
    services.networkMonitor.networkType = 'cellular';
    await startSave();
    expect(await screen.findByRole('button', { name: 'Download and save' })).toBeOnTheScreen();
    expect(services.mediaLibrary.downloadedAssetIds).toEqual([]);
  });

  it.each([
    ['cellular', /would use 84 MB of mobile data/],
    ['offline', /connect to continue/],
  ] as const)('stops a running download when Wi-Fi becomes %s', async (networkType, message) => {
    const services = await openEditor(CLOUD_VIDEO);
    services.mediaLibrary.suspendCalls('requestOriginal');
    await startSave();
    await screen.findByText('Downloading the original');
    act(() => services.networkMonitor.setNetworkType(networkType));
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(listExportArtifacts(services)).toEqual([]);
  });
});

describe('failures', () => {
  const failures: [string, (services: TestServices) => void, RegExp][] = [
    [
      'a failed download',
      s => s.mediaLibrary.failNextCall('requestOriginal', 'timeout'),
      /couldn’t be downloaded/,
    ],
    [
      'an asset deleted unnoticed',
      s => s.mediaLibrary.failNextCall('getOriginalInfo', 'notFound'),
      /may have been deleted/,
    ],
    [
      'full storage while rasterizing',
      s => s.svgRasterizer.failNextCall('rasterize', 'storageFull'),
      /out of storage/,
    ],
    [
      'an encoder error',
      s => s.overlayExporter.failNextCall('exportOverlay', 'encodingFailed'),
      /overlay couldn’t be added/,
    ],
    [
      'backgrounding',
      s => s.overlayExporter.failNextCall('exportOverlay', 'interrupted'),
      /Keep Pacepin open and try again/,
    ],
    [
      'full storage while saving',
      s => s.mediaLibrary.failNextCall('saveOutput', 'storageFull'),
      /out of storage/,
    ],
  ];

  it.each(failures)('%s leaves nothing, and a retry succeeds', async (_name, inject, message) => {
    const services = await openEditor(CLOUD_VIDEO);
    await openReview();
    inject(services);
    await pressEnabledButton('Save to library');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(listExportArtifacts(services)).toEqual([]);
    await confirmSave('Try again');
    expect(services.mediaLibrary.savedOutputs).toHaveLength(1);
  });

  it('deleting the asset during the export stops it and leaves nothing', async () => {
    const services = await openEditor(CLOUD_VIDEO);
    services.overlayExporter.suspendCalls('exportOverlay');
    await startSave();
    act(() => services.mediaLibrary.assets.deleteAsset('video-1'));

    expect(await screen.findByText('This item is no longer available')).toBeOnTheScreen();
    await waitFor(() => expect(services.fileStorage.files.size).toBe(0));
    expect(listExportArtifacts(services)).toEqual([]);
  });

  it('offers a retry when the original cannot be probed', async () => {
    const { mediaLibrary } = await openEditor(buildPhoto(), {
      prepare: fakes => (fakes.mediaLibrary.errors.getOriginalInfo = 'unknown'),
    });
    await pressEnabledButton('Save');
    await screen.findByText('The original couldn’t be opened');
    delete mediaLibrary.errors.getOriginalInfo;
    await pressEnabledButton('Try again');
    expect(await screen.findByText('Resolution')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  const stages: [string, (services: TestServices) => () => void][] = [
    ['the entitlement check', s => s.billing.suspendCalls('getEntitlement')],
    ['the download', s => s.mediaLibrary.suspendCalls('requestOriginal')],
    ['rasterizing', s => s.svgRasterizer.suspendCalls('rasterize')],
    ['encoding', s => s.overlayExporter.suspendCalls('exportOverlay')],
  ];

  it.each(stages)('during %s leaves nothing', async (_name, suspendStage) => {
    const services = await openEditor(CLOUD_VIDEO);
    const resumeStage = suspendStage(services);
    await startSave();
    await pressEnabledButton('Cancel');
    resumeStage();

    expect(await screen.findByText('Cancelled. Nothing was saved.')).toBeOnTheScreen();
    expect(listExportArtifacts(services)).toEqual([]);
  });

  it('is unavailable once the library is copying the finished file', async () => {
    const services = await openEditor();
    services.mediaLibrary.suspendCalls('saveOutput');
    await startSave();
    await screen.findByText('Saving to your library');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});
