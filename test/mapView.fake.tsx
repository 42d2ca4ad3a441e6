import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../src/services/MapView';

/** A map whose tiles load at once. Read its props with `screen.getByTestId('map-view').props`. */
export function FakeMapView(props: MapViewProps) {
  const { markers, onTilesLoad } = props;
  useEffect(() => onTilesLoad(), [onTilesLoad]);
  return (
    <View testID="map-view" {...props}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          accessibilityRole={marker.onPress ? 'button' : 'image'}
          onPress={marker.onPress}
        >
          {marker.renderContent(() => {})}
        </Pressable>
      ))}
    </View>
  );
}
