import { canDownloadAutomatically } from '../domain/overlay/downloadPolicy';
import type { MediaPreview } from '../services/MediaLibrary';
import { getErrorCode, type ServiceErrorCode } from '../services/ServiceError';
import { selectNetworkType } from './deviceSlice';
import { useAppSelector } from './hooks';
import { useGetPreviewQuery } from './mediaQueries';
import { selectSettings } from './settings';

export type MediaPreviewState =
  | { status: 'loading' }
  | { status: 'error'; errorCode: ServiceErrorCode; retry: () => void }
  | { status: 'ready'; preview: MediaPreview };

/**
 * Shows what is on the device first. It uses the network only for a missing image or video, and
 * only when the download setting allows it.
 */
export function useMediaPreview(assetId: string, isVideo: boolean): MediaPreviewState {
  const isNetworkAllowed = useAppSelector(state =>
    canDownloadAutomatically(selectSettings(state).originalDownload, selectNetworkType(state)),
  );
  const local = useGetPreviewQuery({ assetId, allowNetwork: false });
  const isIncomplete = local.isError || (isVideo && local.currentData?.videoUri === null);
  const remote = useGetPreviewQuery(
    { assetId, allowNetwork: true },
    { skip: !(isIncomplete && isNetworkAllowed) },
  );
  const preview = remote.currentData ?? local.currentData;
  if (preview) {
    return { status: 'ready', preview };
  }
  if (!local.isError || local.isFetching || remote.isFetching) {
    return { status: 'loading' };
  }
  const failedQuery = remote.isError ? remote : local;
  return {
    status: 'error',
    errorCode: getErrorCode(failedQuery.error),
    retry: failedQuery.refetch,
  };
}
