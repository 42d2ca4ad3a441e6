import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sampleEvenly } from '../../../domain/collections';
import { createUniformInsets } from '../../../domain/mercator';
import { interpolatePosition } from '../../../domain/route/position';
import type { RouteTrack } from '../../../domain/route/track';
import type { TimelineEntry } from '../../../domain/timeline';
import { spacing } from '../../../theme/layout';
import { createPhotoMarker, createShapeMarker, type MarkerOptions } from '../../map/markers';
import { PHOTO_PIN_SIZE } from '../../map/PhotoPin';
import { RouteMap } from '../../map/RouteMap';

/** Each marker is a native view that moves with the slider. */
const MAX_DOT_COUNT = 30;
const PADDING = {
  ...createUniformInsets(spacing.section),
  top: PHOTO_PIN_SIZE.height + spacing.xs,
  bottom: spacing.xl,
};

export interface ClockMapProps {
  track: RouteTrack;
  matches: TimelineEntry[];
  pinnedEntry: TimelineEntry;
  offsetS: number;
}

export function ClockMap({ track, matches, pinnedEntry, offsetS }: ClockMapProps): ReactElement {
  const describeMarker = ({ item, timeMs }: TimelineEntry): MarkerOptions => ({
    id: item.assetId,
    coordinate: interpolatePosition(track, timeMs + offsetS * 1000),
    accessibilityLabel: 'Photo position',
  });
  const otherMatches = matches.filter(entry => entry !== pinnedEntry);
  const markers = sampleEvenly(otherMatches, MAX_DOT_COUNT).map(entry =>
    createShapeMarker(describeMarker(entry), 'dot'),
  );
  if (otherMatches.length < matches.length) {
    const options = describeMarker(pinnedEntry);
    const pinOptions = { ...options, id: 'pin', accessibilityLabel: 'Chosen photo' };
    markers.push(
      createShapeMarker(options, 'largeDot'),
      createPhotoMarker(pinOptions, pinnedEntry.item.assetId),
    );
  }
  return (
    <RouteMap track={track} markers={markers} padding={PADDING} isInteractive style={styles.map} />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
