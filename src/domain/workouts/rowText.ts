import { formatDate, toWorkoutTime } from '../format/dates';
import {
  formatDistance,
  formatDuration,
  formatEnergy,
  formatQuantity,
  type Quantity,
} from '../format/quantities';
import type { UnitSystem, Workout, WorkoutTotals } from '../types';

export interface RowText {
  /** The distance, else the duration. Null while the totals load. */
  figure: Quantity | null;
  /** The date, then the duration or, when that is the figure, the energy. */
  caption: string;
}

export function formatRowText(
  workout: Workout,
  totals: WorkoutTotals | null,
  unitSystem: UnitSystem,
): RowText {
  const date = formatDate(toWorkoutTime(workout));
  const duration = formatDuration(workout.durationS);
  if (totals && !totals.distanceM) {
    const { energyKcal } = totals;
    return {
      figure: { value: duration, unit: '' },
      caption: energyKcal ? `${date} · ${formatQuantity(formatEnergy(energyKcal))}` : date,
    };
  }
  return {
    figure: totals && formatDistance(totals.distanceM, unitSystem),
    caption: `${date} · ${duration}`,
  };
}
