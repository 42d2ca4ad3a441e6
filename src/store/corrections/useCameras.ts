import { useMemo } from 'react';
import {
  findClockHint,
  groupByCamera,
  type Camera,
  type ClockHint,
} from '../../domain/corrections/cameraClock';
import { getMediaQueryRange } from '../../domain/matching';
import type { MediaItem, TimeRange, Workout } from '../../domain/types';
import { getErrorCode, type ServiceErrorCode } from '../../services/ServiceError';
import { api } from '../api';
import { selectClockOffsets } from '../clockOffsets';
import { selectCanReadMedia } from '../deviceSlice';
import { useAppSelector } from '../hooks';

const { useGetItemsInRangeQuery } = api.injectEndpoints({
  endpoints: build => ({
    getItemsInRange: build.query<MediaItem[], TimeRange>({
      query:
        range =>
        async ({ mediaLibrary }) => {
          const summaries = await mediaLibrary.listAssets(range);
          return mediaLibrary.getAssets(summaries.map(summary => summary.assetId));
        },
      providesTags: ['Media'],
    }),
  }),
});

export type CamerasState =
  | { status: 'noAccess' | 'loading' }
  | { status: 'error'; errorCode: ServiceErrorCode; retry: () => void }
  | { status: 'ready'; cameras: Camera[] };

/** The cameras that were used around the time of `workout`. */
export function useCameras(workout: Workout): CamerasState {
  const canReadMedia = useAppSelector(selectCanReadMedia);
  const offsets = useAppSelector(state => selectClockOffsets(state, workout.id));
  const { currentData, error, isFetching, refetch } = useGetItemsInRangeQuery(
    getMediaQueryRange(workout, []),
    { skip: !canReadMedia },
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

/** Null while loading and after an error too: the review works without the hint. */
export function useClockHint(workout: Workout): ClockHint | null {
  const state = useCameras(workout);
  const cameras = state.status === 'ready' ? state.cameras : null;
  return useMemo(() => cameras && findClockHint(workout, cameras), [workout, cameras]);
}
