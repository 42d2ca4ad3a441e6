import { formatDate, toWorkoutTime } from '../format/dates';
import {
  formatDistance,
  formatDuration,
  formatEnergy,
  formatQuantity,
  type Quantity,
} from '../format/quantities';
import type { UnitSystem, Workout } from '../types';

export interface RowText {
  /** The distance, else the duration. */
  figure: Quantity;
  /** The date, then the duration or, when that is the figure, the energy. */
  caption: string;
}

export function formatRowText(workout: Workout, unitSystem: UnitSystem): RowText {
  const { distanceM, energyKcal } = workout;
  const date = formatDate(toWorkoutTime(workout));
  const duration = formatDuration(workout.durationS);
  if (distanceM) {
    return { figure: formatDistance(distanceM, unitSystem), caption: `${date} · ${duration}` };
  }
  return {
    figure: { value: duration, unit: '' },
    caption: energyKcal ? `${date} · ${formatQuantity(formatEnergy(energyKcal))}` : date,
  };
}
