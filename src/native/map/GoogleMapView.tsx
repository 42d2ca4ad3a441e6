import { useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import type { MapViewProps } from '../../services/MapView';
import { GoogleMapLine } from './GoogleMapLine';
import { GoogleMapMarker } from './GoogleMapMarker';
import { buildMapPadding, buildPaddedCamera } from './mapCamera';
import { FLAT_MAP_PROPS, MAP_STYLE_PROPS } from './mapStyles';

export function GoogleMapView({
  size,
  region,
  lines,
  markers,
  attributionInsets,
  isInteractive,
  onTilesLoad,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const padding = buildMapPadding(attributionInsets, size);
  const camera = buildPaddedCamera(region, size, padding);
  const [visibleWorldPerPoint, setVisibleWorldPerPoint] = useState(0);

  function handleRegionChange({ longitudeDelta }: Region): void {
    // The difference is negative when the view spans the antimeridian.
    const visibleFraction = ((longitudeDelta + 360) % 360) / 360;
    setVisibleWorldPerPoint(visibleFraction / (size.width - padding.left - padding.right));
  }

  function handleMarkerPress(): void {
    // iOS ignores `moveOnMarkerPress` and centres the marker.
    if (Platform.OS === 'ios' && !isInteractive) {
      mapRef.current?.animateCamera(camera);
    }
  }

  return (
    <MapView
      {...FLAT_MAP_PROPS}
      {...MAP_STYLE_PROPS.muted}
      ref={mapRef}
      style={size}
      initialCamera={camera}
      camera={camera}
      mapPadding={padding}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      zoomTapEnabled={isInteractive}
      onMapLoaded={() => onTilesLoad()}
      onMarkerPress={handleMarkerPress}
      onRegionChangeComplete={handleRegionChange}
    >
      {lines
        .filter(line => line.coordinates.length > 1)
        .map((line, index) => (
          // Neither platform removes a dash pattern from a mounted line.
          <GoogleMapLine
            key={`line:${line.id}:${line.isDashed}`}
            line={line}
            zIndex={index}
            worldPerPoint={visibleWorldPerPoint || region.mercatorWidth / size.width}
          />
        ))}
      {markers.map((marker, index) => (
        <GoogleMapMarker
          key={`marker:${marker.id}:${marker.contentKey}`}
          marker={marker}
          zIndex={lines.length + index}
        />
      ))}
    </MapView>
  );
}
