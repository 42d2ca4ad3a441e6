import { formatClockTime, toWorkoutTime } from '../../domain/format/dates';
import type { WorkoutZone } from '../../domain/time';
import { selectLocale } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns a function from an instant to its clock time in the workout's offset. */
export function useTimeFormatter(workout: WorkoutZone): (timeMs: number) => string {
  const { uses24HourClock } = useAppSelector(selectLocale);
  return timeMs => formatClockTime(toWorkoutTime(workout, timeMs), uses24HourClock);
}
