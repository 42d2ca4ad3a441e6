import { encodeRecord } from '../src/store/persistence/recordFormat';
import { DEFAULT_SETTINGS, settingsFormat } from '../src/store/settings';

/** The stored values of a user who has finished onboarding. */
export const ONBOARDED_VALUES = {
  'settings/app': encodeRecord(settingsFormat, {
    ...DEFAULT_SETTINGS,
    hasCompletedOnboarding: true,
  }),
};
