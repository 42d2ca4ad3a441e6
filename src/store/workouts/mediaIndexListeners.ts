import { getErrorCode } from '../../services/ServiceError';
import { selectClockOffsets } from '../clockOffsets';
import { locationsChanged } from '../corrections/events';
import { selectMediaStatus } from '../deviceSlice';
import { mediaLibraryChanged } from '../events';
import { mediaApi } from '../mediaQueries';
import type { RootState, StartListening } from '../types';
import { buildMissingEntry, indexNextBatch, recheckLocations } from './mediaIndexing';
import { selectHasIndexingWork, selectMatches } from './mediaIndexSelectors';
import {
  indexInvalidated,
  indexingFailed,
  librarySettled,
  missingComputed,
  selectMediaIndex,
} from './mediaIndexSlice';

/** Matching resumes once the library has not changed for this long. */
const LIBRARY_DEBOUNCE_MS = 1000;

export function registerMediaIndexListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => shouldIndex(state),
    effect: async (_action, { dispatch, getState, delay, subscribe, unsubscribe }) => {
      unsubscribe();
      try {
        // Each delay lets the list render and handle touches.
        await delay(0);
        while (shouldIndex(getState())) {
          await dispatch(indexNextBatch());
          await delay(0);
        }
      } catch (error) {
        dispatch(indexingFailed(getErrorCode(error)));
      } finally {
        subscribe();
      }
    },
  });

  startListening({
    actionCreator: mediaLibraryChanged,
    effect: async (_action, { dispatch, getState, delay, cancelActiveListeners }) => {
      cancelActiveListeners();
      if (selectMediaIndex(getState()).isLibraryChanging) {
        await delay(LIBRARY_DEBOUNCE_MS);
        dispatch(librarySettled());
      }
    },
  });

  startListening({
    actionCreator: locationsChanged,
    effect: ({ payload }, { dispatch }) =>
      dispatch(recheckLocations(payload.workoutId)).catch(error => {
        dispatch(indexInvalidated());
        dispatch(indexingFailed(getErrorCode(error)));
      }),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectMediaStatus(state).canReadLocations !==
      selectMediaStatus(previousState).canReadLocations,
    effect: (_action, { dispatch }) => {
      dispatch(indexInvalidated());
    },
  });

  // An opened workout's files have just been read, which also reveals edits made in other apps.
  startListening({
    matcher: mediaApi.endpoints.getTimeline.matchFulfilled,
    effect: ({ payload: entries, meta }, { dispatch, getState }) => {
      const state = getState();
      const { workout, offsets } = meta.arg.originalArgs;
      const match = selectMatches(state)[workout.id];
      if (match && offsets === selectClockOffsets(state, workout.id)) {
        const items = entries.map(entry => entry.item);
        const { locationRevision } = selectMediaIndex(state);
        dispatch(missingComputed([buildMissingEntry(match, items, locationRevision)]));
      }
    },
  });
}

function shouldIndex(state: RootState): boolean {
  const { observerCount, isLibraryChanging } = selectMediaIndex(state);
  return observerCount > 0 && !isLibraryChanging && selectHasIndexingWork(state);
}
