import type { MediaLibrary } from '../services/MediaLibrary';
import { useDependencies } from './hooks';
import { ResourceCache } from './ResourceCache';
import { useResource, type ResourceState } from './useResource';

/** One size serves every thumbnail: 96 points at 3 pixels per point. */
const THUMBNAIL_SIZE_PX = 288;

/** Thumbnail URIs by asset ID. */
export function createThumbnailCache(mediaLibrary: MediaLibrary): ResourceCache<string> {
  return new ResourceCache({
    loadValue: assetId => mediaLibrary.getThumbnail(assetId, THUMBNAIL_SIZE_PX),
    maxSize: 300,
    getSize: () => 1,
    concurrency: 6,
  });
}

export function useThumbnail(assetId: string): ResourceState<string> {
  return useResource(useDependencies().thumbnailCache, assetId, 'idle');
}
