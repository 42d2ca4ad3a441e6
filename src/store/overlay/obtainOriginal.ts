import { isDownloadPermitted } from '../../domain/overlay/downloadPolicy';
import type { NetworkType } from '../../domain/types';
import type { OriginalResult } from '../../services/MediaLibrary';
import type { TaskOptions } from '../../services/types';
import { deviceStateRead } from '../deviceSlice';
import { selectSettings } from '../settings';
import type { AppThunk } from '../types';
import { originalApi } from './originalQueries';

/** The connection is offline, or needs a consent that the user has not given. */
export interface DownloadBlocked {
  status: 'downloadBlocked';
}

/**
 * Resolves with the original as a temporary file. It probes the item and the network again, and
 * stops a download when the connection changes to one that is not permitted. `onProgress` is called
 * for a download only.
 */
export function obtainOriginal(
  assetId: string,
  consentedNetworkType: NetworkType | null,
  { signal, onProgress }: TaskOptions,
): AppThunk<Promise<OriginalResult | DownloadBlocked>> {
  return async (dispatch, getState, { services: { mediaLibrary, networkMonitor } }) => {
    const original = await mediaLibrary.getOriginalInfo(assetId);
    const networkType = await networkMonitor.getNetworkType();
    dispatch(originalApi.util.updateQueryData('getOriginalInfo', assetId, () => original));
    dispatch(deviceStateRead({ networkType }));
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    if (!original.isCloudOnly) {
      return mediaLibrary.requestOriginal(assetId, {
        allowNetwork: false,
        signal,
        onProgress: () => {},
      });
    }

    const policy = selectSettings(getState()).originalDownload;
    if (!isDownloadPermitted(policy, networkType, consentedNetworkType)) {
      return { status: 'downloadBlocked' };
    }
    const controller = new AbortController();
    const abortDownload = (): void => controller.abort();
    signal.addEventListener('abort', abortDownload);
    const unsubscribe = networkMonitor.subscribe(newNetworkType => {
      if (!isDownloadPermitted(policy, newNetworkType, consentedNetworkType)) {
        abortDownload();
      }
    });
    try {
      onProgress(0);
      const result = await mediaLibrary.requestOriginal(assetId, {
        allowNetwork: true,
        signal: controller.signal,
        onProgress,
      });
      return result.status === 'cancelled' && !signal.aborted
        ? { status: 'downloadBlocked' }
        : result;
    } finally {
      unsubscribe();
      signal.removeEventListener('abort', abortDownload);
    }
  };
}
