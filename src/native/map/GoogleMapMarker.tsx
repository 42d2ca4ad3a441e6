import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker as MarkerHandle } from 'react-native-maps';
import type { MapMarker } from '../../services/MapView';
import { convertToLatLng } from './mapCamera';

interface GoogleMapMarkerProps {
  marker: MapMarker;
  zIndex: number;
}

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
/** Longer than Android's 300 ms image fade. */
const TRACKING_DURATION_MS = 400;

/**
 * The map draws a bitmap of the content, and redraws it on every frame while it tracks changes. It
 * does so only briefly, after mounting and after an image has loaded.
 */
export function GoogleMapMarker({ marker, zIndex }: GoogleMapMarkerProps): ReactElement {
  const markerRef = useRef<MarkerHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [drawnLoadCount, setDrawnLoadCount] = useState<number | null>(null);
  const handleContentLoad = useCallback(() => setLoadCount(count => count + 1), []);

  useEffect(() => {
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnLoadCount(loadCount);
    }, TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [loadCount]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={convertToLatLng(marker.coordinate)}
      anchor={ANCHORS[marker.anchor]}
      zIndex={zIndex}
      tracksViewChanges={drawnLoadCount !== loadCount}
      tappable={marker.onPress !== undefined}
      onPress={() => marker.onPress?.()}
      accessibilityLabel={marker.accessibilityLabel}
    >
      <View collapsable={false} style={marker.size}>
        {marker.renderContent(handleContentLoad)}
      </View>
    </Marker>
  );
}
