import { useNavigation } from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Layers from 'lucide-react-native/icons/layers';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workout } from '../../domain/types';
import { spacing } from '../../theme/layout';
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
  selection: { selectedEntry },
  isWide,
}: DetailActionsProps): ReactElement {
  const navigation = useNavigation();
  const { requestExport, unlockSheet } = useExportGate(workout);
  const workoutId = workout.id;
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
          isDisabled={!hasTrack}
          onPress={() => navigation.navigate('Corrections', { workoutId })}
        />
        <ActionTile
          icon={FolderPlus}
          label="Link album"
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
