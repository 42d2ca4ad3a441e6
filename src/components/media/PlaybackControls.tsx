import type { ReactElement } from 'react';
import { usePlaybackValue, type Playback } from './Playback';
import { PlaybackBar } from './PlaybackBar';

export interface PlaybackControlsProps {
  playback: Playback;
}

export function PlaybackControls({ playback }: PlaybackControlsProps): ReactElement {
  const { isPlaying, playheadS } = usePlaybackValue(playback, state => state);
  return (
    <PlaybackBar
      isPlaying={isPlaying}
      playheadS={playheadS}
      durationS={playback.durationS}
      onTogglePlayback={playback.togglePlayback}
      onSeek={playback.seekTo}
    />
  );
}
