import type { ReactElement } from 'react';
import type { OriginalDownloadPolicy, UnitSystem } from '../../domain/types';
import { selectLocale } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { selectSettings, updateSettings, type AppSettings } from '../../store/settings';
import { SegmentedControl } from '../common/SegmentedControl';
import { useFailureToast } from '../common/ToastProvider';
import { SettingsSection } from './SettingsSection';

const UNIT_OPTIONS = [
  { value: 'device', label: 'Automatic' },
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
] as const;

const UNIT_NAMES: Record<UnitSystem, string> = {
  metric: 'kilometres and metres',
  imperial: 'miles and feet',
};

const DOWNLOAD_OPTIONS = [
  { value: 'off', label: 'Off' },
  { value: 'wifi', label: 'Wi-Fi only' },
  { value: 'always', label: 'Always' },
] as const;

const DOWNLOAD_NOTES: Record<OriginalDownloadPolicy, string> = {
  off: 'Pacepin shows the size and asks before it downloads an original from iCloud.',
  wifi: 'Originals in iCloud download on Wi-Fi when you save. On mobile data, Pacepin asks first.',
  always: 'Originals in iCloud download when you save, on mobile data too.',
};

export function UnitsSection(): ReactElement {
  const { units } = useAppSelector(selectSettings);
  const deviceUnits = useAppSelector(selectLocale).unitSystem;
  const saveSettings = useSaveSettings();
  const note =
    units === 'device'
      ? `Follows your device: ${UNIT_NAMES[deviceUnits]}.`
      : `Workouts and overlays use ${UNIT_NAMES[units]}.`;
  return (
    <SettingsSection title="Units" note={note}>
      <SegmentedControl
        accessibilityLabel="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={value => saveSettings({ units: value })}
      />
    </SettingsSection>
  );
}

/** Renders nothing where the library has no cloud originals. `PermissionsSection` then says why. */
export function DownloadsSection(): ReactElement | null {
  const { hasCloudOriginals } = useServices().mediaLibrary.capabilities;
  const { originalDownload } = useAppSelector(selectSettings);
  const saveSettings = useSaveSettings();
  if (!hasCloudOriginals) {
    return null;
  }
  return (
    <SettingsSection title="Original downloads" note={DOWNLOAD_NOTES[originalDownload]}>
      <SegmentedControl
        accessibilityLabel="Original downloads"
        options={DOWNLOAD_OPTIONS}
        value={originalDownload}
        onChange={value => saveSettings({ originalDownload: value })}
      />
    </SettingsSection>
  );
}

function useSaveSettings(): (changes: Partial<AppSettings>) => void {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast();
  return changes =>
    reportFailure(dispatch(updateSettings(changes)), 'Couldn’t save that setting. Try again.');
}
