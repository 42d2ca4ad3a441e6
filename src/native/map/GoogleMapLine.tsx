import { useMemo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { PlatformName } from '../../domain/platform/platformName';
import type { MapLine } from '../../services/MapView';
import { buildDashPattern } from './dashPattern';
import { convertToLatLng } from './mapCamera';

interface GoogleMapLineProps {
  line: MapLine;
  zIndex: number;
  worldPerPoint: number;
}

export function GoogleMapLine({ line, zIndex, worldPerPoint }: GoogleMapLineProps): ReactElement {
  const coordinates = useMemo(() => line.coordinates.map(convertToLatLng), [line.coordinates]);
  const scale = { pixelRatio: PixelRatio.get(), worldPerPoint };
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      // Android draws dots in place of dashes when the cap is round.
      lineCap={line.isDashed ? 'butt' : 'round'}
      lineDashPattern={
        line.isDashed ? buildDashPattern(line, Platform.OS as PlatformName, scale) : undefined
      }
      zIndex={zIndex}
    />
  );
}
