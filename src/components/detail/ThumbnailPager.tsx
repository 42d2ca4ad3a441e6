import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TimelineEntry, TimelinePhase } from '../../domain/timeline';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Thumbnail } from '../media/Thumbnail';
import type { EntryLabels } from './useEntryLabels';
import type { TimelineSelection } from './useTimelineSelection';

export const PAGER_THUMBNAIL_SIZE = 72;
const RING_WIDTH = 2;
const RING_INSET = 2 * RING_WIDTH;
const PHASE_ROW_HEIGHT = 22;
export const PAGER_HEIGHT = PAGER_THUMBNAIL_SIZE + 2 * RING_INSET + PHASE_ROW_HEIGHT;

const PHASE_LABELS: Record<TimelinePhase, string> = {
  before: 'Before',
  during: 'During',
  after: 'After',
};

export interface ThumbnailPagerProps {
  selection: TimelineSelection;
  labels: EntryLabels;
  onOpenViewer: () => void;
}

/** Pressing a thumbnail selects it. Pressing the selected one opens the viewer. */
export function ThumbnailPager({
  selection: { entries, selectedIndex, selectAsset },
  labels,
  onOpenViewer,
}: ThumbnailPagerProps): ReactElement {
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const isMotionReduced = useReducedMotion();
  const centeredIndexRef = useRef(0);

  useEffect(() => {
    if (centeredIndexRef.current !== selectedIndex) {
      centeredIndexRef.current = selectedIndex;
      listRef.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }, [selectedIndex, isMotionReduced]);

  return (
    <View style={styles.pager}>
      <FlashList
        ref={listRef}
        horizontal
        data={entries}
        keyExtractor={entry => entry.item.assetId}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: entry, index }) => (
          <PagerCell
            entry={entry}
            name={labels.formatName(entry)}
            isSelected={index === selectedIndex}
            isFirstOfPhase={entries[index - 1]?.phase !== entry.phase}
            isLastOfPhase={entries[index + 1]?.phase !== entry.phase}
            onPress={index === selectedIndex ? onOpenViewer : selectAsset}
          />
        )}
      />
    </View>
  );
}

interface PagerCellProps {
  entry: TimelineEntry;
  name: string;
  isSelected: boolean;
  isFirstOfPhase: boolean;
  isLastOfPhase: boolean;
  onPress: (assetId: string) => void;
}

const PagerCell = memo(function PagerCellView({
  entry: { item, phase },
  name,
  isSelected,
  isFirstOfPhase,
  isLastOfPhase,
  onPress,
}: PagerCellProps): ReactElement {
  const phaseColor = phase === 'during' ? colors.action : colors.muted;
  return (
    <View>
      <Touchable
        aria-label={name}
        aria-selected={isSelected}
        accessibilityHint={isSelected ? 'Opens it full size' : 'Shows it on the route'}
        onPress={() => onPress(item.assetId)}
        style={[styles.ring, isSelected && styles.selectedRing]}
      >
        <Thumbnail
          assetId={item.assetId}
          size={PAGER_THUMBNAIL_SIZE}
          isVideo={item.type === 'video'}
        />
      </Touchable>
      <View
        style={[
          styles.phaseRow,
          isFirstOfPhase && styles.phaseStart,
          isLastOfPhase && styles.phaseEnd,
        ]}
      >
        {isFirstOfPhase && (
          <AppText variant="micro" color={phaseColor} maxFontSizeMultiplier={1.3}>
            {PHASE_LABELS[phase]}
          </AppText>
        )}
        <View style={[styles.phaseLine, { backgroundColor: phaseColor }]} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pager: { height: PAGER_HEIGHT, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg - RING_INSET },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.input + RING_INSET,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.action },
  phaseRow: {
    height: PHASE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  phaseStart: { paddingLeft: RING_INSET },
  phaseEnd: { paddingRight: RING_INSET },
  phaseLine: { flex: 1, height: 2, opacity: 0.35 },
});
