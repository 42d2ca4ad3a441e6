import type { ReactElement } from 'react';
import { DefaultsEditor } from '../components/overlay/DefaultsEditor';
import { PrefsLoader } from '../components/overlay/PrefsLoader';
import { saveDefaultPrefs } from '../store/overlay/prefs';

const TITLE = 'Overlay defaults';

export function OverlayDefaultsScreen(): ReactElement {
  return (
    <PrefsLoader title={TITLE} savePrefs={saveDefaultPrefs}>
      {editablePrefs => <DefaultsEditor title={TITLE} {...editablePrefs} />}
    </PrefsLoader>
  );
}
