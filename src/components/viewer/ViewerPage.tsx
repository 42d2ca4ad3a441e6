import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaItem, Size } from '../../domain/types';
import type { MediaPreview } from '../../services/MediaLibrary';
import { useMediaPreview } from '../../store/useMediaPreview';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Banner } from '../common/Banner';
import { describeError } from '../common/errorMessages';
import { LoadingView, StatusView } from '../common/StatusView';
import { usePlayback } from '../media/Playback';
import { PlaybackControls } from '../media/PlaybackControls';
import { VideoSurface } from '../media/VideoSurface';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface ViewerPageProps {
  item: MediaItem;
  name: string;
  size: Size;
  isCurrent: boolean;
}

export function ViewerPage({ item, name, size, isCurrent }: ViewerPageProps): ReactElement {
  const state = useMediaPreview(item.assetId, item.type === 'video');
  if (state.status === 'loading') {
    return <LoadingView label={`Loading the ${item.type}`} />;
  }
  if (state.status === 'error') {
    return (
      <StatusView
        icon={ImageOff}
        iconColor={colors.error}
        title={`Couldn’t load this ${item.type}`}
        message={describeError(state.errorCode)}
        action={{ label: 'Try again', onPress: state.retry }}
      />
    );
  }
  return item.type === 'video' ? (
    <VideoPage item={item} preview={state.preview} isCurrent={isCurrent} />
  ) : (
    <ZoomablePhoto uri={state.preview.imageUri} pageSize={size} accessibilityLabel={name} />
  );
}

interface VideoPageProps extends Pick<ViewerPageProps, 'item' | 'isCurrent'> {
  preview: MediaPreview;
}

function VideoPage({ item, preview, isCurrent }: VideoPageProps): ReactElement {
  const playback = usePlayback(item.durationS);
  useEffect(() => {
    if (!isCurrent) {
      playback.pausePlayback();
    }
  }, [isCurrent, playback]);
  return (
    <>
      <View style={styles.surface}>
        {/* A phone has few video decoders, so a neighbouring page shows only its poster. */}
        <VideoSurface
          preview={isCurrent ? preview : { ...preview, videoUri: null }}
          playback={playback}
        />
      </View>
      <View style={styles.controls}>
        {preview.videoUri === null ? (
          <Banner
            icon={CloudOff}
            message="This video is in iCloud. It plays here once your connection and download setting allow."
          />
        ) : (
          <PlaybackControls playback={playback} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.page,
  },
});
