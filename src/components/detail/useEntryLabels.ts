import { useMemo } from 'react';
import { formatClockTime, toWorkoutTime } from '../../domain/format/dates';
import { formatDistance, formatQuantity } from '../../domain/format/quantities';
import { formatItemName } from '../../domain/format/text';
import type { RouteTrack } from '../../domain/route/track';
import { createDistanceReader } from '../../domain/route/workoutDistance';
import type { TimelineEntry } from '../../domain/timeline';
import type { Workout } from '../../domain/types';
import { selectLocale } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/settings';

export interface EntryLabels {
  /** "Photo at 10:31". */
  formatName: (entry: TimelineEntry) => string;
  /** "10:31 · at 6.8 km". */
  formatCaption: (entry: TimelineEntry) => string;
}

export function useEntryLabels(workout: Workout, track: RouteTrack | null): EntryLabels {
  const uses24HourClock = useAppSelector(state => selectLocale(state).uses24HourClock);
  const unitSystem = useAppSelector(selectUnitSystem);
  return useMemo(() => {
    const readDistanceM = track && createDistanceReader(workout, track);
    const formatTime = ({ timeMs }: TimelineEntry): string =>
      formatClockTime(toWorkoutTime(workout, timeMs), uses24HourClock);
    const formatProgress = ({ phase, timeMs }: TimelineEntry): string | null => {
      if (phase !== 'during') {
        return phase === 'before' ? 'before the start' : 'after the finish';
      }
      return (
        readDistanceM && `at ${formatQuantity(formatDistance(readDistanceM(timeMs), unitSystem))}`
      );
    };
    return {
      formatName: entry => formatItemName(entry.item.type, formatTime(entry)),
      formatCaption: entry =>
        [formatTime(entry), formatProgress(entry)].filter(Boolean).join(' · '),
    };
  }, [workout, track, uses24HourClock, unitSystem]);
}
