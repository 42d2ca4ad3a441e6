import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  findNearestEntry,
  listMatches,
  type Camera,
} from '../../../domain/corrections/cameraClock';
import { describeClockOffset, formatCameraName } from '../../../domain/corrections/descriptions';
import { formatInteger } from '../../../domain/format/quantities';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { AppText } from '../../common/AppText';
import { SectionHeader } from '../../common/SectionHeader';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Tag } from '../../common/Tag';
import type { RoutedWorkout } from '../../common/WorkoutLoader';
import { MapSplitLayout } from '../MapSplitLayout';
import { CameraPicker } from './CameraPicker';
import { ClockFooter } from './ClockFooter';
import { ClockMap } from './ClockMap';
import { OffsetSteppers } from './OffsetSteppers';
import { PhotoPositioner } from './PhotoPositioner';
import { useClockDraft } from './useClockDraft';

const METHODS = [
  { value: 'steppers', label: 'Shift the time' },
  { value: 'slider', label: 'Slide a photo' },
] as const;

export interface ClockEditorProps extends RoutedWorkout {
  /** Not empty. */
  cameras: Camera[];
}

export function ClockEditor({ workout, track, cameras }: ClockEditorProps): ReactElement {
  const draft = useClockDraft(workout, cameras);
  const { camera, offsetS } = draft;
  const [method, setMethod] = useState<(typeof METHODS)[number]['value']>('steppers');
  const [pinnedAssetId, setPinnedAssetId] = useState<string | null>(null);
  const matches = listMatches(workout, camera, offsetS);
  // The slider's photo must not change while the offset does.
  const defaultPinOffsetS = method === 'slider' ? camera.savedOffsetS : offsetS;
  const pinnedEntry =
    camera.entries.find(({ item }) => item.assetId === pinnedAssetId) ??
    findNearestEntry(workout, camera, defaultPinOffsetS);
  const matchLabel = [matches.length, camera.entries.length].map(formatInteger).join(' of ');
  return (
    <MapSplitLayout
      map={<ClockMap track={track} matches={matches} pinnedEntry={pinnedEntry} offsetS={offsetS} />}
      mapHeightFraction={0.28}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View aria-live="polite">
          <AppText variant="eyebrow" color={colors.action}>
            {formatCameraName(camera.cameraKey)}
          </AppText>
          <View style={styles.readout}>
            <AppText variant="figure">{describeClockOffset(offsetS)}</AppText>
            <Tag
              label={`${matchLabel} match`}
              color={matches.length === camera.entries.length ? colors.action : colors.warning}
            />
          </View>
        </View>
        <SegmentedControl
          accessibilityLabel="How to set the clock"
          options={METHODS}
          value={method}
          onChange={setMethod}
        />
        {method === 'steppers' ? (
          <OffsetSteppers offsetS={offsetS} onStep={draft.stepOffset} />
        ) : (
          <PhotoPositioner
            key={camera.cameraKey}
            workout={workout}
            entries={camera.entries}
            pinnedEntry={pinnedEntry}
            offsetS={offsetS}
            onPin={entry => setPinnedAssetId(entry.item.assetId)}
            onOffsetChange={draft.setOffsetS}
          />
        )}
        <AppText variant="caption" color={colors.muted}>
          {method === 'steppers'
            ? 'Use − if the camera was ahead of the real time, and + if it was behind.'
            : 'Pick a photo you recognise and slide it to where you took it. The others follow.'}{' '}
          The times in your photos never change.
        </AppText>
        {cameras.length > 1 && (
          <>
            <SectionHeader title="Camera" />
            <CameraPicker cameras={cameras} draft={draft} />
          </>
        )}
      </ScrollView>
      <ClockFooter draft={draft} />
    </MapSplitLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xxs,
  },
});
