import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { OverlayStyle } from '../../../domain/overlay/prefs';
import type { RouteTrack } from '../../../domain/route/track';
import type { BaseMapStyle } from '../../../domain/types';
import { colors } from '../../../theme/colors';
import { RouteOutline } from '../../map/RouteOutline';
import { ROUTE_COLORS } from '../drawing/overlayColors';
import { TILE_PICTURE_HEIGHT } from './OptionTile';

const TERRAIN_COLORS: Record<BaseMapStyle, Record<'land' | 'forest' | 'water' | 'road', string>> = {
  standard: { land: '#ECEEDD', forest: '#C5E0BB', water: '#9FD0EC', road: '#FFFFFF' },
  satellite: { land: '#5C6D3B', forest: '#2C4A2B', water: '#16404E', road: '#8F8E6B' },
  muted: { land: colors.mapLand, forest: '#243730', water: colors.mapWater, road: '#333E3B' },
};

const FOREST_PATH = 'M0 0H44Q40 14 26 16T0 30ZM100 50H52Q58 36 74 36T100 24Z';
const WATER_PATH = 'M100 0V15Q90 20 84 12T72 0ZM0 50V40Q12 36 20 50Z';
const ROAD_PATH = 'M-2 36Q24 26 46 28T102 17M62-2Q56 20 40 52';

export interface StyleSwatchProps {
  mapStyle: OverlayStyle;
  track: RouteTrack;
}

/** The route over a sketch of the style's colours. It loads no tiles. */
export function StyleSwatch({ mapStyle, track }: StyleSwatchProps): ReactElement {
  const terrain = mapStyle === 'routeOnly' ? null : TERRAIN_COLORS[mapStyle];
  return (
    <>
      {terrain && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 50"
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
        >
          <Rect width={100} height={50} fill={terrain.land} />
          <Path d={FOREST_PATH} fill={terrain.forest} />
          <Path d={WATER_PATH} fill={terrain.water} />
          <Path d={ROAD_PATH} fill="none" stroke={terrain.road} strokeWidth={1.5} />
        </Svg>
      )}
      <View>
        <RouteOutline
          track={track}
          size={TILE_PICTURE_HEIGHT}
          color={terrain ? ROUTE_COLORS[mapStyle].covered : colors.title}
        />
      </View>
    </>
  );
}
