import type { Workout } from '../types';
import { interpolatePosition } from './position';
import type { RouteTrack } from './track';

/**
 * Returns a function from a time to the distance covered by then. It does not advance during a
 * pause, and it is scaled to end at the workout's recorded distance.
 */
export function createDistanceReader(
  workout: Workout,
  track: RouteTrack,
): (timeMs: number) => number {
  const getTrackDistanceM = (timeMs: number): number =>
    interpolatePosition(track, timeMs).distanceM;
  const pauses = workout.pauses.map(({ start, end }) => ({
    startM: getTrackDistanceM(Date.parse(start)),
    endM: getTrackDistanceM(Date.parse(end)),
  }));
  const removePausedTravel = (trackDistanceM: number): number =>
    pauses.reduce(
      (activeM, { startM, endM }) => activeM - Math.max(Math.min(trackDistanceM, endM) - startM, 0),
      trackDistanceM,
    );
  const totalActiveM = removePausedTravel(track.totalDistanceM);
  const scale = workout.distanceM && totalActiveM > 0 ? workout.distanceM / totalActiveM : 1;
  return timeMs => Math.max(removePausedTravel(getTrackDistanceM(timeMs)), 0) * scale;
}
