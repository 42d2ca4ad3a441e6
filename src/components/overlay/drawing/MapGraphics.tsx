import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Graphic } from '../../../domain/overlay/layers';
import {
  COVERED_ROUTE_WIDTH,
  FRAME_WIDTH,
  MAP_RECT,
  MAP_SIZE,
  MARKER_HALO_RADIUS,
  MARKER_RADIUS,
  REMAINING_ROUTE_WIDTH,
  ROUTE_CASING_WIDTH,
} from '../../../domain/overlay/mapMetrics';
import { expandRect } from '../../../domain/overlay/rects';
import { buildPolylinePath } from '../../../domain/svgPath';
import type { Point } from '../../../domain/types';
import { colors } from '../../../theme/colors';
import { GLASS, ROUTE_COLORS } from './overlayColors';
import { Shadow } from './Shadow';

const GAP_DASHES = [14, 48];
const MARKER_RING_WIDTH = 16;

export type GraphicOf<Kind extends Graphic['kind']> = Extract<Graphic, { kind: Kind }>;

/** The plain background. Its layer's mask gives it the map's shape. */
export function BackdropGraphic(): ReactElement {
  return <Rect width={MAP_SIZE} height={MAP_SIZE} fill={GLASS.color} fillOpacity={GLASS.opacity} />;
}

export function RouteGraphic({ style, lines, gaps, covered }: GraphicOf<'route'>): ReactElement {
  const { casing, remaining, covered: coveredColor } = ROUTE_COLORS[style];
  return (
    <G>
      <Polylines lines={gaps} color={casing} width={ROUTE_CASING_WIDTH * 0.7} isDashed />
      <Polylines lines={lines} color={casing} width={ROUTE_CASING_WIDTH} />
      <Polylines lines={gaps} color={remaining} width={REMAINING_ROUTE_WIDTH * 0.8} isDashed />
      <Polylines lines={lines} color={remaining} width={REMAINING_ROUTE_WIDTH} />
      <Polylines lines={covered} color={coveredColor} width={COVERED_ROUTE_WIDTH} />
    </G>
  );
}

export function TrailGraphic({ style, lines }: GraphicOf<'trail'>): ReactElement {
  return (
    <Polylines lines={lines} color={ROUTE_COLORS[style].covered} width={COVERED_ROUTE_WIDTH} />
  );
}

export function MarkerGraphic({ style, center }: GraphicOf<'marker'>): ReactElement {
  const { covered } = ROUTE_COLORS[style];
  const position = { cx: center.x, cy: center.y };
  return (
    <G>
      <Circle {...position} r={MARKER_HALO_RADIUS} fill={covered} fillOpacity={0.26} />
      <Circle {...position} r={MARKER_RADIUS + 6} fill={colors.black} fillOpacity={0.35} />
      <Circle {...position} r={MARKER_RADIUS} fill={colors.title} />
      <Circle {...position} r={MARKER_RADIUS - MARKER_RING_WIDTH} fill={covered} />
    </G>
  );
}

export function FrameGraphic({ cornerRadius }: GraphicOf<'frame'>): ReactElement {
  // The stroke straddles the mask's edge, and so hides its jagged pixels.
  const inset = FRAME_WIDTH / 2 - 2;
  return (
    <G>
      <Shadow rect={MAP_RECT} cornerRadius={cornerRadius} />
      <Rect
        {...expandRect(MAP_RECT, -inset)}
        rx={Math.max(cornerRadius - inset, 0)}
        fill="none"
        stroke={colors.title}
        strokeWidth={FRAME_WIDTH}
      />
    </G>
  );
}

interface PolylinesProps {
  lines: Point[][];
  color: string;
  width: number;
  isDashed?: boolean;
}

function Polylines({ lines, color, width, isDashed }: PolylinesProps): ReactElement | null {
  return lines.length === 0 ? null : (
    <Path
      d={lines.map(buildPolylinePath).join('')}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? GAP_DASHES : undefined}
    />
  );
}
