import { buildRouteSegments } from '../../domain/route/segments';
import { getTrackCoordinate, type RouteTrack } from '../../domain/route/track';
import type { Coordinate } from '../../domain/types';
import type { MapLine, MapMarker } from '../../services/MapView';
import { colors } from '../../theme/colors';
import { createShapeMarker } from './markers';

export interface RouteScene {
  coordinates: Coordinate[];
  lines: MapLine[];
  markers: MapMarker[];
}

/** The route's line over a dark casing, with dashed gaps and a marker at each end. */
export function buildRouteScene(track: RouteTrack): RouteScene {
  const segments = buildRouteSegments(track);
  const routeLines = segments.map(({ coordinates, isGap }, index) => ({
    id: `route-${index}`,
    coordinates,
    color: colors.action,
    width: isGap ? 2.5 : 4,
    isDashed: isGap,
  }));
  const casings = routeLines
    .filter(line => !line.isDashed)
    .map(line => ({ ...line, id: `${line.id}-casing`, color: colors.mapCasing, width: 7 }));
  const start = getTrackCoordinate(track, 0);
  const end = getTrackCoordinate(track, track.pointCount - 1);
  return {
    coordinates: segments.flatMap(segment => segment.coordinates),
    lines: [...casings, ...routeLines],
    markers: [
      createShapeMarker({ id: 'end', coordinate: end, accessibilityLabel: 'Route end' }, 'square'),
      createShapeMarker(
        { id: 'start', coordinate: start, accessibilityLabel: 'Route start' },
        'ring',
      ),
    ],
  };
}
