import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Workout } from '../../domain/types';
import { listDistinctItems, type MediaTally } from '../../domain/workouts/mediaTally';
import { selectOffsetsByWorkoutId } from '../clockOffsets';
import { selectCanReadMedia, selectMediaStatus } from '../deviceSlice';
import type { RootState } from '../types';
import { selectMediaIndex, type MatchEntry, type MediaIndexState } from './mediaIndexSlice';
import { selectLoadState, selectWorkouts } from './workoutsSlice';

/** Keeps the latest result only: results over a whole library are large. */
export const LATEST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

const NO_ENTRIES = {};

export interface WorkoutTally {
  workout: Workout;
  tally: MediaTally;
}

/** Empty without library access. */
export function selectMatches(state: RootState): MediaIndexState['matches'] {
  return selectCanReadMedia(state) ? selectMediaIndex(state).matches : NO_ENTRIES;
}

function selectMissing(state: RootState): MediaIndexState['missing'] {
  return selectCanReadMedia(state) ? selectMediaIndex(state).missing : NO_ENTRIES;
}

/** The workouts whose matched items are unknown or outdated, newest first. */
export const selectUnmatchedWorkouts = createSelector(
  [
    selectWorkouts,
    selectMatches,
    selectOffsetsByWorkoutId,
    (state: RootState) => selectMediaIndex(state).libraryRevision,
  ],
  (workouts, matches, offsets, libraryRevision) =>
    workouts.filter(workout => {
      const match = matches[workout.id];
      return (
        match?.workout !== workout ||
        match.offsets !== offsets[workout.id] ||
        match.libraryRevision !== libraryRevision
      );
    }),
  LATEST_ONLY,
);

/** The matches whose items' locations are unknown or outdated, newest first. */
export const selectUncheckedMatches = createSelector(
  [
    selectWorkouts,
    selectMatches,
    selectMissing,
    (state: RootState) => selectMediaIndex(state).minLocationRevision,
  ],
  (workouts, matches, missing, minLocationRevision) =>
    workouts
      .map(workout => matches[workout.id])
      .filter((match): match is MatchEntry => {
        if (!match) {
          return false;
        }
        const entry = missing[match.workout.id];
        if (!entry) {
          return match.workout.hasRoute && match.tally.items.length > 0;
        }
        return (
          entry.match.workout !== match.workout ||
          entry.match.offsets !== match.offsets ||
          entry.match.tally !== match.tally ||
          entry.locationRevision < minLocationRevision
        );
      }),
  LATEST_ONLY,
);

export function selectIsMatching(state: RootState): boolean {
  return selectCanIndex(state) && selectUnmatchedWorkouts(state).length > 0;
}

export function selectHasIndexingWork(state: RootState): boolean {
  return (
    selectIsMatching(state) || (selectCanIndex(state) && selectUncheckedMatches(state).length > 0)
  );
}

/** True while the number of missing locations can still change. */
export function selectIsCountingMissing(state: RootState): boolean {
  return selectLoadState(state).status === 'loading' || selectHasIndexingWork(state);
}

/** False when a failure or a missing permission can hide items that lack a location. */
export function selectHasCheckedAllMedia(state: RootState): boolean {
  return (
    selectLoadState(state).status === 'complete' &&
    selectCanIndex(state) &&
    selectMediaStatus(state).canReadLocations
  );
}

/** The workouts with items that a correction can give a location, newest first. */
export const selectMissingTallies = createSelector(
  [selectWorkouts, selectMissing],
  (workouts, missing): WorkoutTally[] => {
    const tallies: WorkoutTally[] = [];
    for (const workout of workouts) {
      const tally = missing[workout.id]?.tally;
      if (tally && tally.items.length > 0) {
        tallies.push({ workout, tally });
      }
    }
    return tallies;
  },
  LATEST_ONLY,
);

export const selectMissingItems = createSelector(
  [selectMissingTallies],
  tallies => listDistinctItems(tallies.map(({ tally }) => tally)),
  LATEST_ONLY,
);

function selectCanIndex(state: RootState): boolean {
  return selectCanReadMedia(state) && selectMediaIndex(state).errorCode === null;
}
