import * as v from 'valibot';
import type { OriginalDownloadPolicy, UnitSystem } from '../domain/types';
import { selectLocale } from './deviceSlice';
import type { RecordFormat } from './persistence/recordFormat';
import { selectRecords, updateRecord } from './persistence/records';
import type { AppThunk, RootState } from './types';

export interface AppSettings {
  hasCompletedOnboarding: boolean;
  units: UnitSystem | 'device';
  originalDownload: OriginalDownloadPolicy;
}

const SETTINGS_ID = 'app';

export const DEFAULT_SETTINGS: AppSettings = {
  hasCompletedOnboarding: false,
  units: 'device',
  originalDownload: 'wifi',
};

export const settingsFormat: RecordFormat<AppSettings> = {
  name: 'settings',
  schema: v.object({
    hasCompletedOnboarding: v.boolean(),
    units: v.picklist(['device', 'metric', 'imperial']),
    originalDownload: v.picklist(['off', 'wifi', 'always']),
  }),
  migrations: [],
};

export function selectSettings(state: RootState): AppSettings {
  return selectRecords(state, settingsFormat)[SETTINGS_ID] ?? DEFAULT_SETTINGS;
}

export function selectUnitSystem(state: RootState): UnitSystem {
  const { units } = selectSettings(state);
  return units === 'device' ? selectLocale(state).unitSystem : units;
}

export function updateSettings(changes: Partial<AppSettings>): AppThunk {
  return updateRecord(settingsFormat, SETTINGS_ID, (settings = DEFAULT_SETTINGS) => ({
    ...settings,
    ...changes,
  }));
}
