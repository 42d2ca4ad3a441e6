import type { DeviceLocale } from '../../services/DeviceLocale';
import type { Spec } from '../specs/NativeDeviceLocale';

export function createDeviceLocale(module: Spec): DeviceLocale {
  return {
    getPreferences: () => {
      const { firstWeekday, measurementSystem, uses24HourClock } = module.getPreferences();
      return {
        firstWeekday: firstWeekday - 1,
        unitSystem: measurementSystem === 'metric' ? 'metric' : 'imperial',
        uses24HourClock,
      };
    },
  };
}
