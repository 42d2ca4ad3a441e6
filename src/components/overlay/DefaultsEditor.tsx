import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { DEFAULT_OVERLAY_PREFS } from '../../domain/overlay/prefs';
import { createSampleClip } from '../../domain/overlay/sampleClip';
import { useOverlayContent } from '../../store/overlay/useOverlayContent';
import { colors } from '../../theme/colors';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Tag } from '../common/Tag';
import { useToast } from '../common/ToastProvider';
import { usePlayback } from '../media/Playback';
import { BaseMapNotice } from './BaseMapNotice';
import { EditorLayout } from './EditorLayout';
import type { EditablePrefs } from './PrefsLoader';
import { OverlayPreview } from './preview/OverlayPreview';
import { SampleLandscape } from './preview/SampleLandscape';

export interface DefaultsEditorProps extends EditablePrefs {
  title: string;
}

export function DefaultsEditor({ title, prefs, onChange }: DefaultsEditorProps): ReactElement {
  const showToast = useToast();
  const [{ clip, heartRates }] = useState(createSampleClip);
  const content = useOverlayContent(clip, prefs, heartRates);
  const playback = usePlayback(null);

  const handleReset = (): void => {
    onChange(DEFAULT_OVERLAY_PREFS);
    showToast({
      tone: 'info',
      message: 'Back to the original look',
      action: { label: 'Undo', onPress: () => onChange(prefs) },
    });
  };
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle="How new overlays start"
        trailing={<IconButton icon={RotateCcw} accessibilityLabel="Reset" onPress={handleReset} />}
      />
      <EditorLayout
        controlsProps={{ prefs, onChange, track: clip.track, activityType: null }}
        preview={
          <OverlayPreview
            content={content}
            position={prefs}
            outputSize={null}
            playback={playback}
            onPositionChange={onChange}
            badge={<Tag label="Sample" color={colors.title} appearance="floating" />}
          >
            <SampleLandscape />
          </OverlayPreview>
        }
        notices={<BaseMapNotice baseMap={content.baseMap} />}
      />
    </Screen>
  );
}
