import type { ReactElement } from 'react';
import { RoutedWorkoutLoader } from '../components/common/WorkoutLoader';
import { EntryLoader } from '../components/overlay/EntryLoader';
import { OverlayEditor } from '../components/overlay/OverlayEditor';
import { PrefsLoader } from '../components/overlay/PrefsLoader';
import type { ScreenPropsOf } from '../navigation/types';
import { saveEditorPrefs } from '../store/overlay/prefs';

const TITLE = 'Overlay';

export function OverlayEditorScreen({ route }: ScreenPropsOf<'OverlayEditor'>): ReactElement {
  const { workoutId, assetId } = route.params;
  return (
    <PrefsLoader title={TITLE} savePrefs={saveEditorPrefs}>
      {editablePrefs => (
        <RoutedWorkoutLoader workoutId={workoutId} title={TITLE}>
          {({ workout, track }) => (
            <EntryLoader workout={workout} assetId={assetId} title={TITLE}>
              {entry => (
                <OverlayEditor
                  title={TITLE}
                  workout={workout}
                  track={track}
                  entry={entry}
                  {...editablePrefs}
                />
              )}
            </EntryLoader>
          )}
        </RoutedWorkoutLoader>
      )}
    </PrefsLoader>
  );
}
