import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buildRouteSegments } from '../../domain/route/segments';
import { sliceTrack, type RouteTrack } from '../../domain/route/track';
import type { MapLine } from '../../services/MapView';
import { colors } from '../../theme/colors';
import { RouteMap } from '../map/RouteMap';

export interface PrivacyMapProps {
  track: RouteTrack;
  trimmedTrack: RouteTrack | null;
}

/** The full route, with the parts that trimming removes highlighted. */
export function PrivacyMap({ track, trimmedTrack }: PrivacyMapProps): ReactElement {
  const lines = useMemo(
    () => listRemovedParts(track, trimmedTrack).map(createHighlightLine),
    [track, trimmedTrack],
  );
  return <RouteMap track={track} lines={lines} style={StyleSheet.absoluteFill} />;
}

function listRemovedParts(track: RouteTrack, trimmedTrack: RouteTrack | null): RouteTrack[] {
  if (!trimmedTrack) {
    return [track];
  }
  const firstKeptIndex = track.timesMs.indexOf(trimmedTrack.timesMs[0]);
  const lastKeptIndex = firstKeptIndex + trimmedTrack.pointCount - 1;
  return [
    sliceTrack(track, 0, firstKeptIndex),
    sliceTrack(track, lastKeptIndex, track.pointCount - 1),
  ];
}

function createHighlightLine(part: RouteTrack, index: number): MapLine {
  return {
    id: `removed-${index}`,
    coordinates: buildRouteSegments(part).flatMap(segment => segment.coordinates),
    color: colors.warning,
    width: 5,
    isDashed: false,
  };
}
