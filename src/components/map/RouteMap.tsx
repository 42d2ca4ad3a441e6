import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { NO_INSETS, createUniformInsets, fitRegion } from '../../domain/mercator';
import type { RouteTrack } from '../../domain/route/track';
import type { Coordinate, Insets, Size } from '../../domain/types';
import type { MapLine, MapMarker } from '../../services/MapView';
import { selectNetworkType } from '../../store/deviceSlice';
import { useAppSelector, useServices } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Tag } from '../common/Tag';
import { useLayoutSize } from '../common/useLayoutSize';
import { PlainBackground } from './PlainBackground';
import { buildRouteScene } from './routeScene';
import { SceneLayer } from './SceneLayer';

const DEFAULT_PADDING = createUniformInsets(spacing.section);

export interface RouteMapProps {
  track: RouteTrack;
  /** Drawn above the route. Keep them to about a hundred: each is a native view. */
  markers?: MapMarker[];
  lines?: MapLine[];
  /** Kept in view together with the route. The camera resets when this array's identity changes. */
  extraCoordinates?: Coordinate[];
  /** The space between the route and the view's edges. */
  padding?: Insets;
  attributionInsets?: Insets;
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A route on the provider's map. The plain background shows until tiles load, or if none do. */
export function RouteMap({ style, ...contentProps }: RouteMapProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      {size && <RouteMapContent {...contentProps} size={size} />}
    </View>
  );
}

function RouteMapContent({
  track,
  size,
  markers = [],
  lines = [],
  extraCoordinates,
  padding: { top, right, bottom, left } = DEFAULT_PADDING,
  attributionInsets = NO_INSETS,
  isInteractive = false,
}: Omit<RouteMapProps, 'style'> & { size: Size }): ReactElement {
  const { MapView, mapTileSource } = useServices();
  const isOffline = useAppSelector(selectNetworkType) === 'offline';
  const [hasTiles, setHasTiles] = useState(false);
  const handleTilesLoad = useCallback(() => setHasTiles(true), []);
  const route = useMemo(() => buildRouteScene(track), [track]);
  const region = useMemo(
    () =>
      fitRegion(route.coordinates.concat(extraCoordinates ?? []), size, {
        top,
        right,
        bottom,
        left,
      }),
    [route, extraCoordinates, size, top, right, bottom, left],
  );
  const scene = {
    size,
    region,
    lines: [...route.lines, ...lines],
    markers: [...route.markers, ...markers],
  };
  const notePosition = {
    left: attributionInsets.left + spacing.sm,
    bottom: attributionInsets.bottom + spacing.sm,
  };
  return (
    <>
      {mapTileSource.isConfigured && (hasTiles || !isOffline) && (
        // A flattened view would move the map to another parent, and Android then recreates it.
        <View aria-hidden={!hasTiles} collapsable={false} style={StyleSheet.absoluteFill}>
          <MapView
            {...scene}
            attributionInsets={attributionInsets}
            isInteractive={isInteractive}
            onTilesLoad={handleTilesLoad}
          />
        </View>
      )}
      {!hasTiles && (
        <>
          <PlainBackground size={size} />
          <SceneLayer {...scene} />
        </>
      )}
      {!hasTiles && isOffline && mapTileSource.isConfigured && (
        <View style={[styles.note, notePosition]}>
          <Tag icon={WifiOff} label="Map needs a connection" appearance="floating" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.mapLand, overflow: 'hidden' },
  note: { position: 'absolute' },
});
