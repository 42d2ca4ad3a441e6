import { act, screen, waitFor } from '@testing-library/react-native';
import { pressEnabledButton } from '../appFlows';
import type { TestServices } from '../createTestServices';
import { buildPhoto, buildVideo } from '../fixtures';
import {
  confirmSave,
  listExportArtifacts,
  openEditor,
  openReview,
  saveOverlay,
  startSave,
  storeDownloadPolicy,
} from '../overlayFlows';

const CLOUD_VIDEO = buildVideo({ isCloudOnly: true, durationS: 5 });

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

  it('while the library copies the finished file leaves nothing', async () => {
    const services = await openEditor();
    services.mediaLibrary.suspendCalls('saveOutput');
    await startSave();
    await screen.findByText('Saving to your library');
    await pressEnabledButton('Cancel');

    expect(await screen.findByText('Cancelled. Nothing was saved.')).toBeOnTheScreen();
    expect(listExportArtifacts(services)).toEqual([]);
  });
});
