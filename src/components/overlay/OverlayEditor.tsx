import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useMemo, type ReactElement } from 'react';
import { getOriginalBytes, getOutputSize } from '../../domain/overlay/output';
import type { TimelineEntry } from '../../domain/timeline';
import type { HeartRateSample } from '../../domain/types';
import { useGetHeartRateQuery } from '../../store/healthQueries';
import { useServices } from '../../store/hooks';
import { useGetOriginalInfoQuery } from '../../store/overlay/originalQueries';
import { useOverlayContent } from '../../store/overlay/useOverlayContent';
import { useThumbnail } from '../../store/thumbnails';
import { useMediaPreview } from '../../store/useMediaPreview';
import { colors } from '../../theme/colors';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Tag } from '../common/Tag';
import { TotalsNotice } from '../common/TotalsNotice';
import type { RoutedWorkout } from '../common/WorkoutLoader';
import { usePlayback } from '../media/Playback';
import { PlaybackControls } from '../media/PlaybackControls';
import { BaseMapNotice } from './BaseMapNotice';
import { EditorLayout } from './EditorLayout';
import { formatOriginalSize } from './export/exportMessages';
import { useSaveFlow } from './export/useSaveFlow';
import { HiddenEndsNotice } from './HiddenEndsNotice';
import type { EditablePrefs } from './PrefsLoader';
import { OverlayPreview } from './preview/OverlayPreview';
import { PreviewMedia, PreviewNotice } from './preview/PreviewMedia';

const NO_HEART_RATES: HeartRateSample[] = [];

export interface OverlayEditorProps extends RoutedWorkout, EditablePrefs {
  title: string;
  entry: TimelineEntry;
}

export function OverlayEditor(props: OverlayEditorProps): ReactElement {
  const { title, workout, track, entry, prefs, onChange } = props;
  const { item, timeMs } = entry;
  const isVideo = item.type === 'video';
  const durationS = isVideo ? item.durationS ?? 0 : 0;
  const { capabilities } = useServices().overlayExporter;
  const clip = useMemo(
    () => ({ workout, track, startMs: timeMs, durationS }),
    [workout, track, timeMs, durationS],
  );
  const outputSize = useMemo(() => getOutputSize(item, capabilities), [item, capabilities]);
  const playback = usePlayback(durationS);
  const previewState = useMediaPreview(item.assetId, isVideo);
  const { value: thumbnailUri } = useThumbnail(item.assetId);
  const { currentData: original } = useGetOriginalInfoQuery(item.assetId);
  const heartRate = useGetHeartRateQuery(workout.id, {
    skip: !prefs.metrics.includes('heartRate'),
  });
  const content = useOverlayContent(clip, prefs, heartRate.currentData ?? NO_HEART_RATES);
  const isContentLoading = content.baseMap.status === 'loading' || heartRate.isFetching;
  const { requestSave, sheets } = useSaveFlow({ item, clip, prefs, content, isContentLoading });

  const handleSave = (): void => {
    playback.pausePlayback();
    requestSave();
  };
  const cloudBadge = original?.isCloudOnly && (
    <Tag
      label={`Original: ${formatOriginalSize(
        original,
        getOriginalBytes(item, original),
      )}, downloads on save`}
      icon={CloudDownload}
      color={colors.title}
      appearance="floating"
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title={title}
        trailing={<Button label="Save" size="pill" onPress={handleSave} />}
      />
      <EditorLayout
        controlsProps={{
          prefs,
          onChange,
          track: content.geometry.visibleTrack,
          activityType: workout.activityType,
        }}
        preview={
          <>
            <OverlayPreview
              content={content}
              position={prefs}
              outputSize={outputSize}
              playback={playback}
              onPositionChange={onChange}
              badge={cloudBadge}
              ambientImageUri={thumbnailUri}
            >
              <PreviewMedia state={previewState} isVideo={isVideo} playback={playback} />
            </OverlayPreview>
            {isVideo && <PlaybackControls playback={playback} />}
          </>
        }
        notices={
          <>
            <PreviewNotice state={previewState} isVideo={isVideo} />
            <BaseMapNotice baseMap={content.baseMap} />
            <HiddenEndsNotice
              geometry={content.geometry}
              mapStyle={prefs.style}
              isVideo={isVideo}
              onShowEnds={() => onChange({ hideRouteEnds: false })}
            />
            <TotalsNotice workoutId={workout.id} />
            {heartRate.isError && (
              <Banner
                icon={HeartPulse}
                tone="warning"
                message="Your heart rate couldn’t be read."
                action={{ label: 'Try again', onPress: heartRate.refetch }}
              />
            )}
          </>
        }
      />
      {sheets}
    </Screen>
  );
}
