import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { Size } from '../../domain/types';
import { colors } from '../../theme/colors';
import { useSvgId } from '../common/useSvgId';

const GRID_STEP = 16;
const MAJOR_GRID_STEP = 4 * GRID_STEP;

/** Graph paper under a soft glow. It suggests no terrain, because it knows none. */
export const PlainBackground = memo(function PlainBackgroundSvg({
  size,
}: {
  size: Size;
}): ReactElement {
  const glowId = useSvgId();
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={glowId} cx="50%" cy="50%" rx="65%" ry="65%">
          <Stop offset="0" stopColor={colors.action} stopOpacity={0.13} />
          <Stop offset="1" stopColor={colors.action} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect {...size} fill={colors.mapLand} />
      <Rect {...size} fill={`url(#${glowId})`} />
      <Path d={buildGridPath(size, GRID_STEP)} stroke={colors.action} strokeOpacity={0.04} />
      <Path d={buildGridPath(size, MAJOR_GRID_STEP)} stroke={colors.action} strokeOpacity={0.07} />
    </Svg>
  );
});

function buildGridPath({ width, height }: Size, step: number): string {
  const listOffsets = (length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / step) },
      (_, index) => ((length / 2) % step) + index * step,
    );
  const columns = listOffsets(width).map(x => `M${x} 0V${height}`);
  const rows = listOffsets(height).map(y => `M0 ${y}H${width}`);
  return [...columns, ...rows].join('');
}
