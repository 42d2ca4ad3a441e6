import type { MediaSummary, TimeRange, Workout } from './types';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

export interface Interval {
  startMs: number;
  endMs: number;
}

export type WorkoutZone = Pick<Workout, 'start' | 'utcOffsetMinutes'>;

/** The workout's own offset, else the device's on the workout's date. */
export function getUtcOffsetMinutes(workout: WorkoutZone): number {
  return workout.utcOffsetMinutes ?? -new Date(workout.start).getTimezoneOffset();
}

/** Reads a time that has no offset as if it were UTC. */
export function parseLocalTimeMs(localTime: string): number {
  return Date.parse(`${localTime}Z`);
}

/** The instant of capture. A time without an offset is resolved in the workout's offset. */
export function getCaptureTimeMs(item: MediaSummary, workout: WorkoutZone): number {
  return item.localCaptureTime
    ? parseLocalTimeMs(item.localCaptureTime) - getUtcOffsetMinutes(workout) * MS_PER_MINUTE
    : Date.parse(item.captureTime);
}

export function widenTimeRange({ start, end }: TimeRange, marginMs: number): TimeRange {
  return {
    start: new Date(Date.parse(start) - marginMs).toISOString(),
    end: new Date(Date.parse(end) + marginMs).toISOString(),
  };
}
