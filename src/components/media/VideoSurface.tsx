import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Video, { ViewType, type VideoRef } from 'react-native-video';
import type { MediaPreview } from '../../services/MediaLibrary';
import { useToast } from '../common/ToastProvider';
import { usePlaybackValue, type Playback } from './Playback';

const PROGRESS_INTERVAL_MS = 50;
const SEEK_TOLERANCE_MS = 20;

export interface VideoSurfaceProps {
  preview: MediaPreview;
  playback: Playback;
}

/** Fills its parent, letterboxed. Without a playable file, the playhead runs over the poster. */
export function VideoSurface({ preview, playback }: VideoSurfaceProps): ReactElement {
  const { imageUri, videoUri } = preview;
  const showToast = useToast();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const handleError = (): void => {
    playback.pausePlayback();
    setFailedUri(videoUri);
    showToast({ tone: 'error', message: 'This video can’t be played here.' });
  };
  return (
    <>
      <Image source={{ uri: imageUri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      {videoUri === null || videoUri === failedUri ? (
        <PosterClock playback={playback} />
      ) : (
        <VideoPlayer uri={videoUri} playback={playback} onError={handleError} />
      )}
    </>
  );
}

interface VideoPlayerProps {
  uri: string;
  playback: Playback;
  onError: () => void;
}

function VideoPlayer({ uri, playback, onError }: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  const [isLoaded, setIsLoaded] = useState(false);
  const isPlaying = usePlaybackValue(playback, state => state.isPlaying);
  const seekRequest = usePlaybackValue(playback, state => state.seekRequest);

  useEffect(() => {
    const { playheadS } = playback.getState();
    if (isLoaded && (seekRequest || playheadS > 0)) {
      videoRef.current?.seek(playheadS, SEEK_TOLERANCE_MS);
    }
  }, [isLoaded, playback, seekRequest]);

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={!isPlaying}
      resizeMode="contain"
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      viewType={ViewType.TEXTURE}
      shutterColor="transparent"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={() => setIsLoaded(true)}
      onProgress={({ currentTime }) => playback.reportProgress(currentTime)}
      onEnd={playback.reportEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PosterClock({ playback }: { playback: Playback }): null {
  const isPlaying = usePlaybackValue(playback, state => state.isPlaying);
  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const originMs = Date.now() - playback.getState().playheadS * 1000;
    const timer = setInterval(() => {
      const timeS = (Date.now() - originMs) / 1000;
      if (timeS < playback.durationS) {
        playback.reportProgress(timeS);
      } else {
        playback.reportEnd();
      }
    }, PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, playback]);
  return null;
}
