import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type LocalePayload = {
  /** 1 is Sunday and 7 is Saturday, as in both platforms' `Calendar`. */
  firstWeekday: number;
  /** `metric`, `uk` or `us`. */
  measurementSystem: string;
  uses24HourClock: boolean;
};

export interface Spec extends TurboModule {
  getPreferences(): LocalePayload;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PacepinDeviceLocale');
