import { useNavigation } from '@react-navigation/native';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Layers from 'lucide-react-native/icons/layers';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Share from 'lucide-react-native/icons/share';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isMissingLocation } from '../../domain/corrections/proposals';
import type { Workout } from '../../domain/types';
import type { TimelineState } from '../../store/mediaQueries';
import { spacing } from '../../theme/layout';
import { useAlbumLink } from '../albums/useAlbumLink';
import { Button } from '../common/Button';
import { useExportGate } from '../unlocks/useExportGate';
import { ActionTile } from './ActionTile';
import { getEntries, useTimelineSelection } from './useTimelineSelection';

export interface DetailActionsProps {
  workout: Workout;
  hasTrack: boolean;
  timeline: TimelineState;
  isWide: boolean;
}

export const DetailActions = memo(function DetailActionsView({
  workout,
  hasTrack,
  timeline,
  isWide,
}: DetailActionsProps): ReactElement {
  const navigation = useNavigation();
  const { requestExport, unlockSheet } = useExportGate(workout);
  const workoutId = workout.id;
  const albumLink = useAlbumLink(workoutId);
  const entries = getEntries(timeline);
  const missingCount = useMemo(
    () => (hasTrack ? entries.filter(entry => isMissingLocation(entry.item, workout)).length : 0),
    [hasTrack, entries, workout],
  );
  return (
    <View style={[styles.actions, isWide && styles.row]}>
      <View style={[styles.actions, styles.row, isWide && styles.wideTiles]}>
        <ActionTile
          icon={MapPinCheck}
          label="Fix locations"
          badgeCount={missingCount}
          accessibilityHint={missingCount > 0 ? `${missingCount} without a location` : undefined}
          isDisabled={!hasTrack}
          onPress={() => navigation.navigate('Corrections', { workoutId })}
        />
        <ActionTile
          icon={albumLink ? FolderCheck : FolderPlus}
          label={albumLink ? 'Album linked' : 'Link album'}
          accessibilityHint={albumLink?.albumTitle}
          onPress={() => navigation.navigate('LinkAlbum', { workoutId })}
        />
        <ActionTile
          icon={Share}
          label="Export GPX"
          isDisabled={!hasTrack}
          onPress={() => requestExport(() => navigation.navigate('GpxExport', { workoutId }))}
        />
      </View>
      <OverlayButton {...{ workout, hasTrack, timeline, isWide }} />
      {unlockSheet}
    </View>
  );
});

function OverlayButton({ workout, hasTrack, timeline, isWide }: DetailActionsProps): ReactElement {
  const navigation = useNavigation();
  const assetId = useTimelineSelection(timeline).selectedEntry?.item.assetId;
  const openEditor = (): void => {
    if (assetId !== undefined) {
      navigation.navigate('OverlayEditor', { workoutId: workout.id, assetId });
    }
  };
  return (
    <Button
      icon={Layers}
      label="Create overlay"
      isDisabled={!hasTrack || assetId === undefined}
      onPress={openEditor}
      style={isWide && styles.wideButton}
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  wideTiles: { flex: 3 },
  wideButton: { flex: 2 },
});
