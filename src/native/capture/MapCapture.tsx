import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import MapView from 'react-native-maps';
import type { BaseMapStyle } from '../../domain/types';
import { ServiceError } from '../../services/ServiceError';
import { FLAT_MAP_PROPS, MAP_STYLE_PROPS } from '../map/mapStyles';
import type { CapturePayload, Spec } from '../specs/NativeMapCapture';
import type { MapCaptureLayout } from './mapCaptureLayout';

interface MapCaptureProps {
  module: Spec;
  layout: MapCaptureLayout;
  mapStyle: BaseMapStyle;
  onCapture: (capture: CapturePayload) => void;
  onError: (error: unknown) => void;
}

const NATIVE_ID = 'pacepin-map-capture';
/** Labels fade in after the tiles have rendered. */
const LABEL_FADE_MS = 300;
const ZOOM_TOLERANCE = 0.01;

async function captureLoadedMap(
  module: Spec,
  map: MapView,
  expectedZoom: number,
): Promise<CapturePayload> {
  // Google clamps the zoom, and the route would then be drawn over the wrong area.
  const { zoom } = await map.getCamera();
  if (zoom === undefined || Math.abs(zoom - expectedZoom) > ZOOM_TOLERANCE) {
    throw new ServiceError('unavailable', `Expected zoom ${expectedZoom}, got ${zoom}`);
  }
  return module.captureMapView(NATIVE_ID);
}

export function MapCapture({
  module,
  layout,
  mapStyle,
  onCapture,
  onError,
}: MapCaptureProps): ReactElement {
  const { viewSize, camera } = layout;
  const mapRef = useRef<MapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const map = mapRef.current;
    if (!isLoaded || !map) {
      return;
    }
    const timer = setTimeout(
      () => captureLoadedMap(module, map, camera.zoom).then(onCapture, onError),
      LABEL_FADE_MS,
    );
    return () => clearTimeout(timer);
  }, [isLoaded, module, camera.zoom, onCapture, onError]);

  return (
    <View nativeID={NATIVE_ID} collapsable={false} style={viewSize}>
      <MapView
        {...FLAT_MAP_PROPS}
        {...MAP_STYLE_PROPS[mapStyle]}
        ref={mapRef}
        style={viewSize}
        initialCamera={camera}
        onMapLoaded={() => setIsLoaded(true)}
      />
    </View>
  );
}
