import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatItemName } from '../../../domain/format/text';
import { clampNumber } from '../../../domain/math';
import type { TimelineEntry } from '../../../domain/timeline';
import type { Workout } from '../../../domain/types';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/layout';
import { AppSlider } from '../../common/AppSlider';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import { Thumbnail } from '../../media/Thumbnail';
import { useTimeFormatter } from '../useTimeFormatter';

const THUMBNAIL_SIZE = 56;
/** The first thumbnails are in view without scrolling. */
const LEADING_THUMBNAIL_COUNT = 3;

export interface PhotoPositionerProps {
  workout: Workout;
  entries: TimelineEntry[];
  pinnedEntry: TimelineEntry;
  offsetS: number;
  onPin: (entry: TimelineEntry) => void;
  onOffsetChange: (offsetS: number) => void;
}

/** Derives the offset from where on the route the user says that one item was captured. */
export function PhotoPositioner({
  workout,
  entries,
  pinnedEntry,
  offsetS,
  onPin,
  onOffsetChange,
}: PhotoPositionerProps): ReactElement {
  const formatTime = useTimeFormatter(workout);
  const [initialIndex] = useState(() => entries.indexOf(pinnedEntry) - LEADING_THUMBNAIL_COUNT);
  const startMs = Date.parse(workout.start);
  const endMs = Date.parse(workout.end);
  const durationS = (endMs - startMs) / 1000;
  const stampedElapsedS = (pinnedEntry.timeMs - startMs) / 1000;
  const correctedTime = formatTime(pinnedEntry.timeMs + offsetS * 1000);
  const renderEntry = (entry: TimelineEntry): ReactElement => (
    <Touchable
      role="radio"
      aria-checked={entry === pinnedEntry}
      aria-label={formatItemName(entry.item.type, formatTime(entry.timeMs))}
      onPress={() => onPin(entry)}
      style={[styles.thumbnail, entry === pinnedEntry && styles.pinned]}
    >
      <Thumbnail
        assetId={entry.item.assetId}
        size={THUMBNAIL_SIZE}
        isVideo={entry.item.type === 'video'}
      />
    </Touchable>
  );
  return (
    <View>
      <FlashList
        horizontal
        data={entries}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        keyExtractor={entry => entry.item.assetId}
        renderItem={({ item }) => renderEntry(item)}
        showsHorizontalScrollIndicator={false}
      />
      <AppSlider
        accessibilityLabel="Position along the route"
        aria-valuetext={correctedTime}
        minimumValue={0}
        maximumValue={durationS}
        value={clampNumber(stampedElapsedS + offsetS, 0, durationS)}
        onValueChange={elapsedS => onOffsetChange(elapsedS - stampedElapsedS)}
      />
      <View style={styles.labels}>
        <AppText variant="caption" color={colors.muted}>
          Start
        </AppText>
        <AppText variant="captionStrong" isCentered style={styles.times}>
          Camera {formatTime(pinnedEntry.timeMs)} · really {correctedTime}
        </AppText>
        <AppText variant="caption" color={colors.muted}>
          Finish
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    padding: spacing.xxs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  pinned: { borderColor: colors.action },
  labels: { flexDirection: 'row', gap: spacing.sm },
  times: { flex: 1 },
});
