import { useMemo } from 'react';
import { getMediaQueryRange, matchMediaWithOffsets } from '../domain/matching';
import { buildTimeline, type TimelineEntry } from '../domain/timeline';
import type { ClockOffset, MediaItem, Workout } from '../domain/types';
import type { MediaLibrary, MediaPreview } from '../services/MediaLibrary';
import { getErrorCode, type ServiceErrorCode } from '../services/ServiceError';
import { api } from './api';
import { selectClockOffsets } from './clockOffsets';
import { selectCanReadMedia } from './deviceSlice';
import { useAppSelector } from './hooks';

/** Loads the details of a workout's matched items, with `offsets` applied to their times. */
async function loadMatchedItems(
  mediaLibrary: MediaLibrary,
  workout: Workout,
  offsets: ClockOffset[],
): Promise<MediaItem[]> {
  const offsetsByWorkoutId = { [workout.id]: offsets };
  const summaries = await mediaLibrary.listAssets(getMediaQueryRange(workout, offsets));
  const candidates = mediaLibrary.capabilities.areSummaryTimesExact
    ? matchMediaWithOffsets([workout], summaries, offsetsByWorkoutId).get(workout.id) ?? []
    : summaries;
  const items = await mediaLibrary.getAssets(candidates.map(summary => summary.assetId));
  return matchMediaWithOffsets([workout], items, offsetsByWorkoutId).get(workout.id) ?? [];
}

export const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    getTimeline: build.query<TimelineEntry[], { workout: Workout; offsets: ClockOffset[] }>({
      query:
        ({ workout, offsets }) =>
        async ({ mediaLibrary }) =>
          buildTimeline(workout, await loadMatchedItems(mediaLibrary, workout, offsets)),
      serializeQueryArgs: ({ queryArgs: { workout, offsets } }) => ({
        window: [workout.id, workout.start, workout.end, workout.utcOffsetMinutes],
        offsets,
      }),
      providesTags: ['Media'],
    }),
    getPreview: build.query<MediaPreview, { assetId: string; allowNetwork: boolean }>({
      query:
        ({ assetId, allowNetwork }) =>
        ({ mediaLibrary }) =>
          mediaLibrary.getPreview(assetId, { allowNetwork }),
    }),
  }),
});

export const { useGetPreviewQuery } = mediaApi;

export type TimelineState =
  | { status: 'noAccess' | 'loading' }
  | { status: 'error'; errorCode: ServiceErrorCode; retry: () => void }
  | { status: 'ready'; entries: TimelineEntry[] };

/** The workout's matched items in capture order, with its clock offsets applied. */
export function useTimeline(workout: Workout): TimelineState {
  const canReadMedia = useAppSelector(selectCanReadMedia);
  const offsets = useAppSelector(state => selectClockOffsets(state, workout.id));
  const { currentData, error, isFetching, refetch } = mediaApi.useGetTimelineQuery(
    { workout, offsets },
    { skip: !canReadMedia },
  );
  const hasFailed = error !== undefined && !isFetching;
  return useMemo(() => {
    if (!canReadMedia) {
      return { status: 'noAccess' };
    }
    if (hasFailed) {
      return { status: 'error', errorCode: getErrorCode(error), retry: refetch };
    }
    return currentData ? { status: 'ready', entries: currentData } : { status: 'loading' };
  }, [canReadMedia, currentData, error, hasFailed, refetch]);
}
