import { splitIntoChunks } from '../../domain/collections';
import { isMissingLocation } from '../../domain/corrections/proposals';
import { applyClockOffsets, matchMediaWithOffsets } from '../../domain/matching';
import type { MediaItem, Workout } from '../../domain/types';
import {
  areTalliesEqual,
  getBatchQueryRange,
  buildMediaTally,
} from '../../domain/workouts/mediaTally';
import { selectOffsetsByWorkoutId } from '../clockOffsets';
import type { AppThunk } from '../types';
import {
  selectMatches,
  selectUncheckedMatches,
  selectUnmatchedWorkouts,
} from './mediaIndexSelectors';
import {
  locationRevisionAdvanced,
  matchesComputed,
  missingComputed,
  selectMediaIndex,
  type MatchEntry,
  type MissingEntry,
} from './mediaIndexSlice';
import { selectWorkouts } from './workoutsSlice';

/** Workouts per library query. It is at least the health store's page size. */
const MATCH_BATCH_SIZE = 200;
/** Items per state update. */
const LOCATION_BATCH_SIZE = 1000;
/** Items per `getAssets` call, so that another screen's call never waits long behind one. */
const FILE_READ_CHUNK_SIZE = 100;

/** Does one batch of the outstanding work: first the matches, then their locations. */
export function indexNextBatch(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const unmatchedWorkouts = selectUnmatchedWorkouts(state);
    if (unmatchedWorkouts.length === 0) {
      return dispatch(checkLocations(takeLocationBatch(selectUncheckedMatches(state))));
    }
    // Adjacent workouts only: two that are years apart would query the years between them.
    const startIndex = selectWorkouts(state).indexOf(unmatchedWorkouts[0]);
    const adjacent = new Set(
      selectWorkouts(state).slice(startIndex, startIndex + MATCH_BATCH_SIZE),
    );
    return dispatch(matchWorkouts(unmatchedWorkouts.filter(workout => adjacent.has(workout))));
  };
}

/** Reads the locations of one workout's items again, for it and for workouts that share them. */
export function recheckLocations(workoutId: string): AppThunk {
  return async (dispatch, getState) => {
    const previousMatch = selectMatches(getState())[workoutId];
    if (
      previousMatch &&
      previousMatch.offsets !== selectOffsetsByWorkoutId(getState())[workoutId]
    ) {
      await dispatch(matchWorkouts([previousMatch.workout]));
    }
    const matches = selectMatches(getState());
    const assetIds = new Set(matches[workoutId]?.tally.items.map(item => item.assetId));
    if (assetIds.size > 0) {
      const affectedMatches = Object.values(matches).filter(
        (match): match is MatchEntry =>
          match?.tally.items.some(item => assetIds.has(item.assetId)) ?? false,
      );
      dispatch(locationRevisionAdvanced());
      await dispatch(checkLocations(affectedMatches));
    }
  };
}

/** `items` have the workout's clock offsets applied. */
export function buildMissingEntry(
  match: MatchEntry,
  items: MediaItem[],
  locationRevision: number,
): MissingEntry {
  const { workout } = match;
  const missingItems = workout.hasRoute
    ? items.filter(item => isMissingLocation(item, workout))
    : [];
  return { match, tally: buildMediaTally(workout, missingItems), locationRevision };
}

function matchWorkouts(workouts: Workout[]): AppThunk {
  return async (dispatch, getState, { services: { mediaLibrary } }) => {
    const { matches, libraryRevision } = selectMediaIndex(getState());
    const offsetsById = selectOffsetsByWorkoutId(getState());
    const batchOffsets = workouts.flatMap(workout => offsetsById[workout.id] ?? []);
    const summaries = await mediaLibrary.listAssets(getBatchQueryRange(workouts, batchOffsets));
    const itemsById = matchMediaWithOffsets(workouts, summaries, offsetsById);
    const entries = workouts.map((workout): MatchEntry => {
      const previousTally = matches[workout.id]?.tally;
      const tally = buildMediaTally(workout, itemsById.get(workout.id) ?? []);
      return {
        workout,
        offsets: offsetsById[workout.id],
        tally: previousTally && areTalliesEqual(previousTally, tally) ? previousTally : tally,
        libraryRevision,
      };
    });
    dispatch(matchesComputed(entries));
  };
}

function checkLocations(matches: MatchEntry[]): AppThunk {
  return async (dispatch, getState, { services: { mediaLibrary } }) => {
    const { locationRevision } = selectMediaIndex(getState());
    const assetIds = new Set(
      matches
        .flatMap(({ workout, tally }) => (workout.hasRoute ? tally.items : []))
        .map(item => item.assetId),
    );
    const itemsById = new Map<string, MediaItem>();
    for (const chunk of splitIntoChunks(Array.from(assetIds), FILE_READ_CHUNK_SIZE)) {
      (await mediaLibrary.getAssets(chunk)).forEach(item => itemsById.set(item.assetId, item));
    }
    const entries = matches.map(match => {
      const items = match.tally.items.flatMap(({ assetId }) => itemsById.get(assetId) ?? []);
      const shiftedItems = applyClockOffsets(items, match.offsets ?? []);
      return buildMissingEntry(match, shiftedItems, locationRevision);
    });
    dispatch(missingComputed(entries));
  };
}

function takeLocationBatch(matches: MatchEntry[]): MatchEntry[] {
  let itemCount = 0;
  const lastIndex = matches.findIndex(
    match => (itemCount += match.tally.items.length) >= LOCATION_BATCH_SIZE,
  );
  return lastIndex === -1 ? matches : matches.slice(0, lastIndex + 1);
}
