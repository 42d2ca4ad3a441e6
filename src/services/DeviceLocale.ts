import type { UnitSystem } from '../domain/types';

export interface LocalePreferences {
  /** 0 is Sunday. */
  firstWeekday: number;
  unitSystem: UnitSystem;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}
