import { useNavigation } from '@react-navigation/native';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Layers from 'lucide-react-native/icons/layers';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isMissingLocation } from '../../domain/corrections/proposals';
import type { Workout } from '../../domain/types';
import { spacing } from '../../theme/layout';
import { useAlbumLink } from '../albums/useAlbumLink';
import { Button } from '../common/Button';
import { useExportGate } from '../unlocks/useExportGate';
import { ActionTile } from './ActionTile';
import type { TimelineSelection } from './useTimelineSelection';

export interface DetailActionsProps {
  workout: Workout;
  hasTrack: boolean;
  selection: TimelineSelection;
  isWide: boolean;
}

export function DetailActions({
  workout,
  hasTrack,
  selection: { entries, selectedEntry },
  isWide,
}: DetailActionsProps): ReactElement {
  const navigation = useNavigation();
  const { requestExport, unlockSheet } = useExportGate(workout);
  const workoutId = workout.id;
  const albumLink = useAlbumLink(workoutId);
  const missingCount = useMemo(
    () => (hasTrack ? entries.filter(entry => isMissingLocation(entry.item, workout)).length : 0),
    [hasTrack, entries, workout],
  );
  const openEditor = (): void => {
    if (selectedEntry) {
      navigation.navigate('OverlayEditor', { workoutId, assetId: selectedEntry.item.assetId });
    }
  };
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
      <Button
        icon={Layers}
        label="Create overlay"
        isDisabled={!hasTrack || !selectedEntry}
        onPress={openEditor}
        style={isWide && styles.wideButton}
      />
      {unlockSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  wideTiles: { flex: 3 },
  wideButton: { flex: 2 },
});
