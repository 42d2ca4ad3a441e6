import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressEnabledButton, readStoredRecords } from '../appFlows';
import { buildPhoto, buildVideo, toIsoTime } from '../fixtures';
import {
  listExportArtifacts,
  openEditor,
  openReview,
  saveOverlay,
  startSave,
} from '../overlayFlows';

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
