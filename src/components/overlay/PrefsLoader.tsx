import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useState, type ReactElement } from 'react';
import type { OverlayPrefs } from '../../domain/overlay/prefs';
import { useAppDispatch, useServices } from '../../store/hooks';
import { getDefaultPrefs, overlayPrefsFormat } from '../../store/overlay/prefs';
import { useRecords } from '../../store/persistence/useRecords';
import type { AppThunk } from '../../store/types';
import { colors } from '../../theme/colors';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { LoadingView, StatusView } from '../common/StatusView';
import { useFailureToast } from '../common/ToastProvider';

export interface EditablePrefs {
  prefs: OverlayPrefs;
  onChange: (changes: Partial<OverlayPrefs>) => void;
}

export interface PrefsLoaderProps {
  /** The header's title while there is no content. */
  title: string;
  savePrefs: (changes: Partial<OverlayPrefs>) => AppThunk;
  children: (editablePrefs: EditablePrefs) => ReactElement;
}

/** Renders `children` with the stored preferences. A change shows at once, even if it cannot be stored. */
export function PrefsLoader({ title, savePrefs, children }: PrefsLoaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast();
  const { isOverlayBaseMapEnabled } = useServices().config;
  const { status, records, retry } = useRecords(overlayPrefsFormat);
  const [edits, setEdits] = useState<Partial<OverlayPrefs>>({});
  const onChange = useCallback(
    (changes: Partial<OverlayPrefs>) => {
      setEdits(current => ({ ...current, ...changes }));
      reportFailure(dispatch(savePrefs(changes)), 'These settings couldn’t be kept for next time.');
    },
    [dispatch, reportFailure, savePrefs],
  );

  if (status === 'ready') {
    const prefs = { ...getDefaultPrefs(records), ...edits };
    const style = isOverlayBaseMapEnabled ? prefs.style : 'routeOnly';
    return children({ prefs: { ...prefs, style }, onChange });
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      {status === 'loading' ? (
        <LoadingView label="Loading your overlay settings" />
      ) : (
        <StatusView
          icon={CircleAlert}
          iconColor={colors.error}
          title="Your overlay settings couldn’t be loaded"
          message="Nothing has been changed."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </Screen>
  );
}
