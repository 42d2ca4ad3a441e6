import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { ClockOffset, Workout } from '../../domain/types';
import type { MediaTally } from '../../domain/workouts/mediaTally';
import type { ServiceErrorCode } from '../../services/ServiceError';
import { mediaLibraryChanged } from '../events';
import { rootReducer } from '../rootReducer';

/** A workout's matched items, and the inputs that they were computed from. */
export interface MatchEntry {
  workout: Workout;
  offsets: ClockOffset[] | undefined;
  /** Keeps its identity while the same items match. */
  tally: MediaTally;
  libraryRevision: number;
}

/** The matched items that lack a location, and the inputs that they were computed from. */
export interface MissingEntry {
  match: MatchEntry;
  tally: MediaTally;
  /** The state's `locationRevision` when the read started. */
  locationRevision: number;
}

export interface MediaIndexState {
  /** Both by workout ID. An outdated entry stays on screen until it is replaced. */
  matches: Record<string, MatchEntry | undefined>;
  missing: Record<string, MissingEntry | undefined>;
  libraryRevision: number;
  locationRevision: number;
  /** Missing entries with a lower `locationRevision` are outdated. */
  minLocationRevision: number;
  /** True during a burst of library changes. */
  isLibraryChanging: boolean;
  /** The number of visible screens that show the index. Indexing pauses at zero. */
  observerCount: number;
  errorCode: ServiceErrorCode | null;
}

const initialState: MediaIndexState = {
  matches: {},
  missing: {},
  libraryRevision: 0,
  locationRevision: 0,
  minLocationRevision: 0,
  isLibraryChanging: false,
  observerCount: 0,
  errorCode: null,
};

const slice = createSlice({
  name: 'mediaIndex',
  initialState,
  reducers: {
    observerAdded(state) {
      state.observerCount += 1;
    },
    observerRemoved(state) {
      state.observerCount -= 1;
    },
    matchesComputed(state, action: PayloadAction<MatchEntry[]>) {
      action.payload.forEach(entry => (state.matches[entry.workout.id] = entry));
    },
    missingComputed(state, action: PayloadAction<MissingEntry[]>) {
      for (const entry of action.payload) {
        const { id } = entry.match.workout;
        if (entry.locationRevision >= (state.missing[id]?.locationRevision ?? 0)) {
          state.missing[id] = entry;
        }
      }
    },
    /** Reads that start from now on take precedence over those in progress. */
    locationRevisionAdvanced(state) {
      state.locationRevision += 1;
    },
    indexInvalidated(state) {
      state.libraryRevision += 1;
      state.locationRevision += 1;
      state.minLocationRevision = state.locationRevision;
      state.errorCode = null;
    },
    librarySettled(state) {
      state.isLibraryChanging = false;
    },
    indexingFailed(state, action: PayloadAction<ServiceErrorCode>) {
      state.errorCode = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(mediaLibraryChanged, state => {
      state.libraryRevision += 1;
      state.isLibraryChanging = Object.keys(state.matches).length > 0;
      state.errorCode = null;
    }),
});

declare module '../rootReducer' {
  export interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { selectSlice: selectMediaIndex } = slice.injectInto(rootReducer);

export const {
  observerAdded,
  observerRemoved,
  matchesComputed,
  missingComputed,
  locationRevisionAdvanced,
  indexInvalidated,
  librarySettled,
  indexingFailed,
} = slice.actions;
