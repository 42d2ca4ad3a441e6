import { ACTIVITIES } from '../activities';
import type { ActivityType, UnitSystem } from '../types';

const MISSING_VALUE = '—';

const METERS_PER_MILE = 1609.344;
const METERS_PER_YARD = 0.9144;
const METERS_PER_FOOT = 0.3048;

const UNITS = {
  metric: {
    long: { meters: 1000, symbol: 'km' },
    short: { meters: 1, symbol: 'm' },
    swim: { meters: 1, symbol: 'm' },
    speedSymbol: 'km/h',
  },
  imperial: {
    long: { meters: METERS_PER_MILE, symbol: 'mi' },
    short: { meters: METERS_PER_FOOT, symbol: 'ft' },
    swim: { meters: METERS_PER_YARD, symbol: 'yd' },
    speedSymbol: 'mph',
  },
} as const;

/** A formatted number and its unit, separate so that they can differ in size. */
export interface Quantity {
  value: string;
  unit: string;
}

const MISSING_QUANTITY: Quantity = { value: MISSING_VALUE, unit: '' };

export function formatQuantity({ value, unit }: Quantity): string {
  return unit === '' ? value : `${value} ${unit}`;
}

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatDistance(distanceM: number | null, unitSystem: UnitSystem): Quantity {
  if (!isPresent(distanceM)) {
    return MISSING_QUANTITY;
  }
  const { meters, symbol } = UNITS[unitSystem].long;
  const distance = distanceM / meters;
  return { value: distance.toFixed(distance < 9.995 ? 2 : 1), unit: symbol };
}

/** Metres or feet. */
export function formatElevation(heightM: number | null, unitSystem: UnitSystem): Quantity {
  const { meters, symbol } = UNITS[unitSystem].short;
  return formatWholeQuantity(isPresent(heightM) ? heightM / meters : null, symbol);
}

/** For the distance between two locations: metres or feet when short, else kilometres or miles. */
export function formatSeparation(distanceM: number, unitSystem: UnitSystem): Quantity {
  const { short, long } = UNITS[unitSystem];
  if (distanceM / short.meters < 999.5) {
    return formatElevation(distanceM, unitSystem);
  }
  const distance = distanceM / long.meters;
  return {
    value: distance < 100 ? distance.toFixed(1) : formatInteger(distance),
    unit: long.symbol,
  };
}

export function getSpeedLabel(activityType: ActivityType): string {
  return ACTIVITIES[activityType].speedDisplay === 'speed' ? 'Speed' : 'Pace';
}

/** Pace for foot activities, pace per 100 m or yd for swimming, and speed for the rest. */
export function formatSpeed(
  speedMps: number | null,
  activityType: ActivityType,
  unitSystem: UnitSystem,
): Quantity {
  if (!isPresent(speedMps) || speedMps <= 0) {
    return MISSING_QUANTITY;
  }
  const { long, swim, speedSymbol } = UNITS[unitSystem];
  switch (ACTIVITIES[activityType].speedDisplay) {
    case 'pace':
      return { value: formatDuration(long.meters / speedMps), unit: `/${long.symbol}` };
    case 'swimPace':
      return { value: formatDuration((100 * swim.meters) / speedMps), unit: `/100 ${swim.symbol}` };
    case 'speed':
      return { value: ((speedMps * 3600) / long.meters).toFixed(1), unit: speedSymbol };
  }
}

export function formatHeartRate(bpm: number | null): Quantity {
  return formatWholeQuantity(bpm, 'bpm');
}

export function formatEnergy(energyKcal: number | null): Quantity {
  return formatWholeQuantity(energyKcal, 'kcal');
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationS: number): string {
  const totalS = Math.max(Math.round(durationS), 0);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = String(totalS % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

function formatWholeQuantity(value: number | null, unit: string): Quantity {
  return isPresent(value) ? { value: formatInteger(value), unit } : MISSING_QUANTITY;
}

function isPresent(value: number | null): value is number {
  return Number.isFinite(value);
}
