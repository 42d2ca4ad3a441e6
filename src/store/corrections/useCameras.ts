import { useMemo } from 'react';
import {
  findClockHint,
  groupByCamera,
  listUnlocatedJustOutside,
  type Camera,
  type ClockHint,
} from '../../domain/corrections/cameraClock';
import { getMediaQueryRange } from '../../domain/matching';
import { buildTimeline } from '../../domain/timeline';
import type { MediaItem, TimeRange, Workout } from '../../domain/types';
import { getErrorCode, type ServiceErrorCode } from '../../services/ServiceError';
import { api } from '../api';
import { selectClockOffsets } from '../clockOffsets';
import { selectCanReadMedia } from '../deviceSlice';
import { useAppSelector } from '../hooks';

const { useGetItemsInRangeQuery } = api.injectEndpoints({
  endpoints: build => ({
    getItemsInRange: build.query<MediaItem[], { range: TimeRange; includeCamera: boolean }>({
      query:
        ({ range, includeCamera }) =>
        async ({ mediaLibrary }) => {
          const assetIds = (await mediaLibrary.listAssets(range)).map(summary => summary.assetId);
          return mediaLibrary.getAssets(assetIds, { includeCamera });
        },
      providesTags: ['Media'],
    }),
  }),
});

export type CamerasState =
  | { status: 'noAccess' | 'loading' }
  | { status: 'error'; errorCode: ServiceErrorCode; retry: () => void }
  | { status: 'ready'; cameras: Camera[] };

/** The cameras that were used around the time of `workout`. It stays `loading` while disabled. */
export function useCameras(workout: Workout, isEnabled = true): CamerasState {
  const canReadMedia = useAppSelector(selectCanReadMedia);
  const offsets = useAppSelector(state => selectClockOffsets(state, workout.id));
  const { currentData, error, isFetching, refetch } = useGetItemsInRangeQuery(
    { range: getMediaQueryRange(workout, []), includeCamera: true },
    { skip: !canReadMedia || !isEnabled },
  );
  const cameras = useMemo(
    () => currentData && groupByCamera(workout, currentData, offsets),
    [workout, currentData, offsets],
  );
  if (!canReadMedia) {
    return { status: 'noAccess' };
  }
  if (cameras) {
    return { status: 'ready', cameras };
  }
  return error && !isFetching
    ? { status: 'error', errorCode: getErrorCode(error), retry: refetch }
    : { status: 'loading' };
}

/**
 * Null while loading and after an error too: the review works without the hint. Camera names cost
 * a file read each, so they load only when an item could need the hint.
 */
export function useClockHint(workout: Workout): ClockHint | null {
  const { currentData: items } = useGetItemsInRangeQuery({
    range: getMediaQueryRange(workout, []),
    includeCamera: false,
  });
  const hasCandidates = useMemo(
    () => listUnlocatedJustOutside(workout, buildTimeline(workout, items ?? [])).length > 0,
    [workout, items],
  );
  const state = useCameras(workout, hasCandidates);
  const cameras = state.status === 'ready' ? state.cameras : null;
  return useMemo(() => cameras && findClockHint(workout, cameras), [workout, cameras]);
}
