import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/format/quantities';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppSlider } from '../common/AppSlider';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { usePlaybackValue, type Playback } from './Playback';

export interface PlaybackControlsProps {
  playback: Playback;
}

export function PlaybackControls({ playback }: PlaybackControlsProps): ReactElement {
  const { durationS, togglePlayback, seekTo } = playback;
  const { isPlaying, playheadS } = usePlaybackValue(playback, state => state);
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
        onPress={togglePlayback}
      />
      <AppSlider
        accessibilityLabel="Video position"
        value={playheadS}
        maximumValue={durationS}
        onValueChange={seekTo}
        style={styles.slider}
      />
      <AppText variant="caption" color={colors.body} style={styles.time}>
        {`${formatDuration(Math.floor(playheadS))} / ${formatDuration(Math.floor(durationS))}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
