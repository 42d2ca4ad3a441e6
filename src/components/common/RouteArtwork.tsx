import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import artwork from '../../../assets/routeArtwork.json';
import { clampNumber } from '../../domain/math';
import type { Point, Size } from '../../domain/types';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useLayoutSize } from './useLayoutSize';
import { useSvgId } from './useSvgId';

const FADE_LENGTH = 90;
const MIN_ROUTE_SCALE = 0.3;
const MAX_ROUTE_SCALE = 1.7;
const INDEX_CONTOUR_INTERVAL = 4;
/** The room above the route for pins, in artwork units. */
const PIN_CLEARANCE = 56;

export interface RouteArtworkProps {
  routeColor: string;
  /** Gives the artwork its size, such as a height or `flex: 1`. */
  style: StyleProp<ViewStyle>;
  /** The edge that blends into the page. */
  fadeEdge?: 'bottom' | 'right';
  /** The height that the status bar or a header covers. The route stays below it. */
  topInset?: number;
  /** Up to three SVG elements, each drawn with its origin on the route. */
  pins?: ReactElement[];
}

/** A decorative topographic map with an invented route. */
export function RouteArtwork({ style, ...options }: RouteArtworkProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {size && <ArtworkSvg {...options} size={size} />}
      </View>
    </View>
  );
}

function ArtworkSvg({
  size,
  routeColor,
  fadeEdge = 'bottom',
  topInset = 0,
  pins = [],
}: Omit<RouteArtworkProps, 'style'> & { size: Size }): ReactElement {
  const fadeId = useSvgId();
  const clearance = pins.length > 0 ? PIN_CLEARANCE : 0;
  const routeScale = clampNumber(
    Math.min(
      (size.width - 2 * spacing.page) / artwork.routeSize.width,
      (size.height - topInset - spacing.page) / (artwork.routeSize.height + clearance),
    ),
    MIN_ROUTE_SCALE,
    MAX_ROUTE_SCALE,
  );
  const centerY = (size.height + topInset + clearance * routeScale - spacing.lg) / 2;
  const coverSize = Math.max(size.width, 2 * centerY, size.height) + spacing.page;
  const terrainScale = Math.max(routeScale, coverSize / artwork.terrainSize);
  const origin = `translate(${size.width / 2} ${centerY})`;
  const fadeAxis =
    fadeEdge === 'bottom'
      ? { x1: 0, x2: 0, y1: size.height - FADE_LENGTH, y2: size.height - 1 }
      : { y1: 0, y2: 0, x1: size.width - FADE_LENGTH, x2: size.width - 1 };
  return (
    <Svg {...size}>
      <Defs>
        <LinearGradient id={fadeId} gradientUnits="userSpaceOnUse" {...fadeAxis}>
          <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.page} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <G transform={`${origin} scale(${terrainScale})`}>
        <Terrain />
      </G>
      <Rect {...size} fill={`url(#${fadeId})`} />
      <G transform={`${origin} scale(${routeScale})`}>
        <Route color={routeColor} />
        {pins.map((pin, index) => (
          <G key={index} transform={formatTranslation(artwork.stops[index])}>
            {pin}
          </G>
        ))}
      </G>
    </Svg>
  );
}

const Terrain = memo(function TerrainGroup(): ReactElement {
  return (
    <G>
      {artwork.contourPaths.map((path, index) => (
        <Path
          key={index}
          d={path}
          fill={artwork.terrainFill}
          fillOpacity={0.07}
          fillRule="evenodd"
          stroke={colors.action}
          strokeOpacity={index % INDEX_CONTOUR_INTERVAL === 0 ? 0.24 : 0.12}
          strokeWidth={0.9}
        />
      ))}
      <Path d={artwork.lakePath} fill={colors.mapWater} stroke={colors.info} strokeOpacity={0.2} />
    </G>
  );
});

function Route({ color }: { color: string }): ReactElement {
  const { routePath, start, end } = artwork;
  return (
    <G fill="none" stroke={colors.mapCasing} strokeLinecap="round" strokeLinejoin="round">
      <Path d={routePath} strokeWidth={8} strokeOpacity={0.7} />
      <Path d={routePath} strokeWidth={4.5} stroke={color} />
      <G transform={formatTranslation(start)}>
        <Circle r={6.5} fill={colors.mapCasing} stroke={colors.title} strokeWidth={3} />
      </G>
      <G transform={formatTranslation(end)}>
        <Rect x={-7} y={-7} width={14} height={14} rx={4} fill={colors.title} strokeWidth={2} />
      </G>
    </G>
  );
}

function formatTranslation({ x, y }: Point): string {
  return `translate(${x} ${y})`;
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.page, overflow: 'hidden' },
});
