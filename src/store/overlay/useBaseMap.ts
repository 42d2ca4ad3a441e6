import { useEffect, useMemo, useState } from 'react';
import type { MapGeometry, MapTile } from '../../domain/overlay/mapGeometry';
import type { BaseMapStyle } from '../../domain/types';
import type { AppServices } from '../../services/AppServices';
import type { MapImage } from '../../services/MapTileSource';
import { getErrorCode, type ServiceErrorCode } from '../../services/ServiceError';
import { useServices } from '../hooks';
import { releaseFiles } from '../releaseFiles';

export type BaseMapState =
  | { status: 'notNeeded' | 'notConfigured' | 'loading' }
  | { status: 'failed'; errorCode: ServiceErrorCode; retry: () => void }
  | { status: 'ready'; images: MapImage[] };

interface CaptureRequest {
  style: BaseMapStyle | null;
  tiles: MapTile[];
  attempt: number;
}

/**
 * Captures the geometry's tiles, and again after a failure when the network changes. The files last
 * until the tiles change or the caller unmounts.
 */
export function useBaseMap({ baseMapStyle, tiles }: MapGeometry): BaseMapState {
  const services = useServices();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ request: CaptureRequest; state: BaseMapState }>();
  // Compared by value, so that a reloaded workout does not replace files that an export is using.
  const requestJson = JSON.stringify({ style: baseMapStyle, tiles, attempt });
  const request: CaptureRequest = useMemo(() => JSON.parse(requestJson), [requestJson]);

  useEffect(() => {
    if (request.style === null || !services.mapTileSource.isConfigured) {
      return;
    }
    const controller = new AbortController();
    const storeState = (newState: BaseMapState): void => {
      if (!controller.signal.aborted) {
        setResult({ request, state: newState });
      }
    };
    const capture = captureTiles(services, request.style, request.tiles, controller.signal).then(
      images => {
        storeState({ status: 'ready', images });
        return images;
      },
      error => {
        const retryCapture = (): void => setAttempt(count => count + 1);
        storeState({ status: 'failed', errorCode: getErrorCode(error), retry: retryCapture });
        return [];
      },
    );
    return () => {
      controller.abort();
      capture.then(images => releaseImages(services, images));
    };
  }, [request, services]);

  const state = result?.request === request ? result.state : null;
  useEffect(
    () => (state?.status === 'failed' ? services.networkMonitor.subscribe(state.retry) : undefined),
    [services, state],
  );

  if (baseMapStyle === null) {
    return { status: 'notNeeded' };
  }
  if (!services.mapTileSource.isConfigured) {
    return { status: 'notConfigured' };
  }
  return state ?? { status: 'loading' };
}

/** Stops early when `signal` aborts. A rejection leaves no file. */
async function captureTiles(
  services: AppServices,
  style: BaseMapStyle,
  tiles: MapTile[],
  signal: AbortSignal,
): Promise<MapImage[]> {
  const images: MapImage[] = [];
  try {
    for (const { region, sizePx } of tiles) {
      if (!signal.aborted) {
        images.push(await services.mapTileSource.captureMap(region, style, sizePx));
      }
    }
    return images;
  } catch (error) {
    await releaseImages(services, images);
    throw error;
  }
}

function releaseImages(services: AppServices, images: MapImage[]): Promise<void> {
  return releaseFiles(
    services,
    images.map(image => image.uri),
  );
}
