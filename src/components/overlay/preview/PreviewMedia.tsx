import Film from 'lucide-react-native/icons/film';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import type { MediaPreviewState } from '../../../store/useMediaPreview';
import { colors } from '../../../theme/colors';
import { Banner } from '../../common/Banner';
import type { Playback } from '../../media/Playback';
import { VideoSurface } from '../../media/VideoSurface';

export interface PreviewMediaProps {
  state: MediaPreviewState;
  isVideo: boolean;
  playback: Playback;
}

/** After an error the box stays empty, and the overlay can still be edited over it. */
export function PreviewMedia({ state, isVideo, playback }: PreviewMediaProps): ReactElement | null {
  switch (state.status) {
    case 'loading':
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading the preview"
          color={colors.action}
          style={StyleSheet.absoluteFill}
        />
      );
    case 'error':
      return null;
    case 'ready':
      return isVideo ? (
        <VideoSurface preview={state.preview} playback={playback} />
      ) : (
        <Image source={{ uri: state.preview.imageUri }} style={StyleSheet.absoluteFill} />
      );
  }
}

/** Says why the preview is missing, or is only a still. */
export function PreviewNotice({
  state,
  isVideo,
}: Omit<PreviewMediaProps, 'playback'>): ReactElement | null {
  if (state.status === 'error') {
    return (
      <Banner
        icon={ImageOff}
        tone="warning"
        message="The preview couldn’t be loaded. You can still edit and save."
        action={{ label: 'Try again', onPress: state.retry }}
      />
    );
  }
  const isStill = state.status === 'ready' && isVideo && state.preview.videoUri === null;
  return isStill ? (
    <Banner
      icon={Film}
      message="This video isn’t on your device, so the overlay plays over a still."
    />
  ) : null;
}
