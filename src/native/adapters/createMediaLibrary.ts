import { Linking } from 'react-native';
import { convertAsset, convertAssetSummary } from '../../domain/platform/mediaRecords';
import type { PlatformName } from '../../domain/platform/platformName';
import { MS_PER_HOUR } from '../../domain/time';
import type { MediaSummary, TimeRange } from '../../domain/types';
import type { FileStorage } from '../../services/FileStorage';
import type {
  MediaCapabilities,
  MediaLibrary,
  MediaStatus,
  OriginalInfo,
} from '../../services/MediaLibrary';
import type { Spec } from '../specs/NativeMediaLibrary';
import { createLocationMethods } from './createLocationMethods';
import { runNativeTask } from './runNativeTask';
import { subscribeToEvent } from './subscribeToEvent';

const CAPABILITIES: Record<PlatformName, MediaCapabilities> = {
  ios: {
    hasCloudOriginals: true,
    areAlbumsDirectories: false,
    areSummaryTimesExact: true,
    // One database transaction, which can show a system alert.
    writeChunkSize: 500,
  },
  android: {
    hasCloudOriginals: false,
    areAlbumsDirectories: true,
    areSummaryTimesExact: false,
    // Each file is backed up, rewritten and verified.
    writeChunkSize: 5,
  },
};

/** Android stamps a video with its end, so one that starts in a range is stamped after it. */
const MAX_VIDEO_DURATION_MS = 6 * MS_PER_HOUR;

async function listAssets(
  module: Spec,
  platform: PlatformName,
  range: TimeRange,
): Promise<MediaSummary[]> {
  const startMs = Date.parse(range.start);
  const endMs = Date.parse(range.end);
  const queryEndMs = platform === 'android' ? endMs + MAX_VIDEO_DURATION_MS : endMs;
  const payloads = await module.listAssets(startMs, queryEndMs);
  // UTC ISO strings sort chronologically.
  const lastCaptureTime = new Date(endMs).toISOString();
  return payloads
    .map(payload => convertAssetSummary(payload, platform))
    .filter(summary => summary !== null)
    .filter(summary => summary.localCaptureTime !== null || summary.captureTime <= lastCaptureTime);
}

export function createMediaLibrary(
  module: Spec,
  platform: PlatformName,
  fileStorage: FileStorage,
): MediaLibrary {
  return {
    capabilities: CAPABILITIES[platform],
    getStatus: () => module.getStatus() as Promise<MediaStatus>,
    requestAccess: () => module.requestAccess() as Promise<MediaStatus>,
    manageSelection: () => module.manageSelection(),
    openSettings: () => Linking.openSettings(),

    listAssets: range => listAssets(module, platform, range),
    getAssets: async (assetIds, options) =>
      (await module.getAssets(assetIds, options?.includeCamera ?? false))
        .map(payload => convertAsset(payload, platform))
        .filter(item => item !== null),
    getThumbnail: (assetId, sizePx) => module.getThumbnail(assetId, Math.round(sizePx)),
    getPreview: (assetId, { allowNetwork }) => module.getPreview(assetId, allowNetwork),
    getOriginalInfo: assetId => module.getOriginalInfo(assetId) as Promise<OriginalInfo>,
    requestOriginal: async (assetId, options) => {
      const uri = await runNativeTask<string>(
        {
          start: requestId => module.requestOriginal(requestId, assetId, options.allowNetwork),
          cancel: requestId => module.cancelRequest(requestId),
          subscribe: listener =>
            subscribeToEvent(module.onDownloadProgress, event =>
              listener(event.requestId, event.fraction),
            ),
          discard: originalUri => fileStorage.releaseFile(originalUri),
        },
        options,
      );
      return uri === null ? { status: 'cancelled' } : { status: 'ready', uri };
    },

    ...createLocationMethods(module),

    listAlbums: () => module.listAlbums(),
    createAlbum: title => module.createAlbum(title),
    addToAlbum: (albumId, assetIds) => module.addToAlbum(albumId, assetIds),
    saveOutput: async (uri, { type, captureTime, albumId }, signal) => {
      const assetId = await runNativeTask<string>(
        {
          start: requestId =>
            module.saveOutput(requestId, uri, type === 'video', Date.parse(captureTime), albumId),
          cancel: requestId => module.cancelRequest(requestId),
        },
        { signal },
      );
      return assetId === null ? { status: 'cancelled' } : { status: 'saved', assetId };
    },

    subscribe: listener => subscribeToEvent(module.onChange, () => listener()),
  };
}
