import type { DeviceLocale, LocalePreferences } from '../src/services/DeviceLocale';

export class FakeDeviceLocale implements DeviceLocale {
  preferences: LocalePreferences;

  constructor(overrides: Partial<LocalePreferences>) {
    this.preferences = {
      firstWeekday: 1,
      unitSystem: 'metric',
      uses24HourClock: true,
      ...overrides,
    };
  }

  getPreferences(): LocalePreferences {
    return { ...this.preferences };
  }
}
