import type { RouteTrack } from '../route/track';
import type { MediaSummary, Workout } from '../types';

export const MAX_VIDEO_DURATION_S = 3600;

/** The part of a workout that one photo or video covers. */
export interface OverlayClip {
  workout: Workout;
  track: RouteTrack;
  /** The instant of playhead 0. */
  startMs: number;
  /** 0 for a photo. */
  durationS: number;
}

export function isVideoTooLong({ durationS }: Pick<MediaSummary, 'durationS'>): boolean {
  return (durationS ?? 0) > MAX_VIDEO_DURATION_S;
}
