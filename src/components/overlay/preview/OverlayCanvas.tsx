import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { OverlayLayer } from '../../../domain/overlay/layers';
import { MAP_SIZE } from '../../../domain/overlay/mapMetrics';
import type { PanelLayout } from '../../../domain/overlay/panelLayout';
import { MAX_PANEL_SCALE, computePlacement } from '../../../domain/overlay/placement';
import { MAX_SIZE_PCT, type OverlayPosition } from '../../../domain/overlay/prefs';
import type { Size } from '../../../domain/types';
import { usePlaybackValue, type Playback } from '../../media/Playback';
import { LayerStack } from './LayerStack';
import { useOverlayGesture } from './useOverlayGesture';

const MAX_SCALES = { map: MAX_SIZE_PCT / 100, panel: MAX_PANEL_SCALE };

export interface OverlayCanvasProps {
  mapLayers: OverlayLayer[];
  panel: PanelLayout;
  position: OverlayPosition;
  outputSize: Size;
  pointsPerPixel: number;
  playback: Playback;
  onPositionChange: (position: OverlayPosition) => void;
}

/** Fills its parent, the media. A drag or a pinch anywhere on it moves or resizes the overlay. */
export function OverlayCanvas(props: OverlayCanvasProps): ReactElement {
  const { mapLayers, panel, position, outputSize, pointsPerPixel, playback } = props;
  const geometry = { outputSize, panelSize: panel.size, pointsPerPixel };
  const { gesture, livePosition } = useOverlayGesture({
    ...geometry,
    position,
    onChange: props.onPositionChange,
  });
  const groupProps = { ...geometry, livePosition, playback };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Overlay preview"
        accessibilityHint="Use the size and position controls to move the overlay"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <LayerGroup {...groupProps} name="map" layers={mapLayers} />
        <LayerGroup {...groupProps} name="panel" layers={panel.layers} />
      </View>
    </GestureDetector>
  );
}

interface LayerGroupProps {
  name: 'map' | 'panel';
  layers: OverlayLayer[];
  livePosition: SharedValue<OverlayPosition>;
  outputSize: Size;
  panelSize: Size;
  pointsPerPixel: number;
  playback: Playback;
}

/** Drawn once at the group's largest size and scaled down, so that a gesture renders nothing. */
function LayerGroup(props: LayerGroupProps): ReactElement {
  const { name, layers, livePosition, outputSize, panelSize, pointsPerPixel, playback } = props;
  const shortEdge = Math.min(outputSize.width, outputSize.height) * pointsPerPixel;
  const drawnScale = (shortEdge * MAX_SCALES[name]) / MAP_SIZE;
  const { width, height } = name === 'map' ? { width: MAP_SIZE, height: MAP_SIZE } : panelSize;
  const placementStyle = useAnimatedStyle(() => {
    const { x, y, scale } = computePlacement(livePosition.get(), outputSize, panelSize)[name];
    return {
      transform: [
        { translateX: x * pointsPerPixel },
        { translateY: y * pointsPerPixel },
        { scale: (scale * pointsPerPixel) / drawnScale },
      ],
    };
  });
  return (
    <Animated.View
      testID={`overlay-${name}-group`}
      style={[
        styles.group,
        { width: width * drawnScale, height: height * drawnScale },
        placementStyle,
      ]}
    >
      <PlayingLayers
        layers={layers}
        scale={drawnScale}
        playback={playback}
        isStepped={name === 'panel'}
      />
    </Animated.View>
  );
}

interface PlayingLayersProps {
  layers: OverlayLayer[];
  scale: number;
  playback: Playback;
  /** True when the layers change only on whole seconds. */
  isStepped: boolean;
}

function PlayingLayers({ layers, scale, playback, isStepped }: PlayingLayersProps): ReactElement {
  const timeS = usePlaybackValue(playback, ({ playheadS }) =>
    isStepped ? Math.floor(playheadS) : playheadS,
  );
  return <LayerStack layers={layers} timeS={timeS} scale={scale} />;
}

const styles = StyleSheet.create({
  group: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
