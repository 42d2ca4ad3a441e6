import { useMemo, type ReactElement } from 'react';
import { sampleEvenly } from '../../domain/collections';
import { formatCoordinate } from '../../domain/format/text';
import { interpolatePosition } from '../../domain/route/position';
import type { MapMarker } from '../../services/MapView';
import type { TimelineState } from '../../store/mediaQueries';
import { colors } from '../../theme/colors';
import { createPhotoMarker, createShapeMarker } from '../map/markers';
import { RouteMap, type RouteMapProps } from '../map/RouteMap';
import type { EntryLabels } from './useEntryLabels';
import { useTimelineSelection } from './useTimelineSelection';

const MAX_DOT_COUNT = 60;

export interface TimelineMapProps extends Omit<RouteMapProps, 'markers' | 'lines'> {
  timeline: TimelineState;
  labels: EntryLabels;
  onOpenViewer: () => void;
}

/** The route with a dot for each item and a photo pin on the selected one. */
export function TimelineMap({
  timeline,
  labels,
  onOpenViewer,
  ...mapProps
}: TimelineMapProps): ReactElement {
  const { track } = mapProps;
  const { entries, selectedEntry, selectAsset } = useTimelineSelection(timeline);
  const dots = useMemo(
    () =>
      sampleEvenly(entries, MAX_DOT_COUNT).map(entry =>
        createShapeMarker(
          {
            id: entry.item.assetId,
            coordinate: interpolatePosition(track, entry.timeMs),
            accessibilityLabel: `Pin: ${labels.formatName(entry)}`,
            onPress: () => selectAsset(entry.item.assetId),
          },
          'dot',
        ),
      ),
    [entries, track, labels, selectAsset],
  );

  const listSelectionMarkers = (): MapMarker[] => {
    if (!selectedEntry) {
      return [];
    }
    const coordinate = interpolatePosition(track, selectedEntry.timeMs);
    const positionLabel = `Selected position ${formatCoordinate(coordinate)}`;
    const viewerLabel = `Open ${labels.formatName(selectedEntry)}`;
    return [
      createShapeMarker(
        { id: 'selected-position', coordinate, accessibilityLabel: positionLabel },
        'largeDot',
        colors.action,
      ),
      createPhotoMarker(
        {
          id: 'selected-photo',
          coordinate,
          accessibilityLabel: viewerLabel,
          onPress: onOpenViewer,
        },
        selectedEntry.item.assetId,
      ),
    ];
  };

  return <RouteMap {...mapProps} markers={[...dots, ...listSelectionMarkers()]} />;
}
