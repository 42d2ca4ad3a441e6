import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Coordinate } from '../../domain/types';
import type { MapMarker } from '../../services/MapView';
import { colors } from '../../theme/colors';
import { radii, sizes } from '../../theme/layout';
import { PHOTO_PIN_SIZE, PhotoPin } from './PhotoPin';

export interface MarkerOptions {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  onPress?: () => void;
}

export type MarkerShape = 'dot' | 'largeDot' | 'ring' | 'square';

/** A small shape, centred in a touch target. */
export function createShapeMarker(
  options: MarkerOptions,
  shape: MarkerShape,
  color: string = colors.title,
): MapMarker {
  const fill: ViewStyle = shape === 'ring' ? { borderColor: color } : { backgroundColor: color };
  return {
    ...options,
    size: { width: sizes.touchTarget, height: sizes.touchTarget },
    anchor: 'center',
    contentKey: `${shape} ${color}`,
    renderContent: (): ReactElement => (
      <View style={styles.target}>
        <View style={[styles.shape, styles[shape], fill]} />
      </View>
    ),
  };
}

/** A thumbnail that points at its coordinate. */
export function createPhotoMarker(options: MarkerOptions, assetId: string): MapMarker {
  return {
    ...options,
    size: PHOTO_PIN_SIZE,
    anchor: 'bottom',
    contentKey: assetId,
    renderContent: onContentLoad => <PhotoPin assetId={assetId} onLoad={onContentLoad} />,
  };
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.mapCasing },
  dot: { width: 12, height: 12 },
  largeDot: { width: 17, height: 17 },
  ring: { width: 15, height: 15, borderWidth: 3, backgroundColor: colors.mapCasing },
  square: { width: 15, height: 15, borderRadius: 4 },
});
