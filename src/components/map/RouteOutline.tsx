import { useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { createProjector, createUniformInsets, fitRegion } from '../../domain/mercator';
import { buildRouteSegments } from '../../domain/route/segments';
import type { RouteTrack } from '../../domain/route/track';
import { buildPolylinePath } from '../../domain/svgPath';

export interface RouteOutlineProps {
  track: RouteTrack;
  /** The edge length of the square. */
  size: number;
  color: string;
}

/** The route's shape as a small icon. */
export function RouteOutline({ track, size, color }: RouteOutlineProps): ReactElement {
  const path = useMemo(() => {
    const square = { width: size, height: size };
    const segments = buildRouteSegments(track, track.totalDistanceM / (size * 10));
    const coordinates = segments.flatMap(segment => segment.coordinates);
    const region = fitRegion(coordinates, square, createUniformInsets(size / 7));
    return buildPolylinePath(coordinates.map(createProjector(region, square)));
  }, [track, size]);
  return (
    <Svg width={size} height={size}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
