import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createProjector, type Projector } from '../../domain/mercator';
import { buildPolylinePath } from '../../domain/svgPath';
import type { MapLine, MapMarker, MapViewProps } from '../../services/MapView';
import { Touchable } from '../common/Touchable';

export type SceneLayerProps = Pick<MapViewProps, 'size' | 'region' | 'lines' | 'markers'>;

/** Draws a map's lines and markers with no base map. */
export function SceneLayer({ size, region, lines, markers }: SceneLayerProps): ReactElement {
  const projector = useMemo(() => createProjector(region, size), [region, size]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height}>
        {lines.map(line => (
          <SceneLine key={line.id} line={line} projector={projector} />
        ))}
      </Svg>
      {markers.map(marker => (
        <SceneMarker key={marker.id} marker={marker} projector={projector} />
      ))}
    </View>
  );
}

const SceneLine = memo(function SceneLinePath({
  line,
  projector,
}: {
  line: MapLine;
  projector: Projector;
}) {
  return (
    <Path
      d={buildPolylinePath(line.coordinates.map(projector))}
      fill="none"
      stroke={line.color}
      strokeWidth={line.width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={line.isDashed ? [line.width, line.width * 2.4] : undefined}
    />
  );
});

const SceneMarker = memo(function SceneMarkerView({
  marker,
  projector,
}: {
  marker: MapMarker;
  projector: Projector;
}) {
  const { x, y } = projector(marker.coordinate);
  const { width, height } = marker.size;
  const top = y - (marker.anchor === 'bottom' ? height : height / 2);
  const frame = { left: x - width / 2, top, width, height };
  const content = marker.renderContent(() => {});
  return marker.onPress ? (
    <Touchable
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
      style={[styles.marker, frame]}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={marker.accessibilityLabel}
      style={[styles.marker, styles.passive, frame]}
    >
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
});
