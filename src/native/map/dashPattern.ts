import { computeDistanceM } from '../../domain/geo';
import { convertMetersToWorld } from '../../domain/mercator';
import type { PlatformName } from '../../domain/platform/platformName';
import type { MapLine } from '../../services/MapView';

export interface MapScale {
  pixelRatio: number;
  /** The fraction of the world's width that one point covers. */
  worldPerPoint: number;
}

const DASH_LENGTH_PER_WIDTH = 2;
/** iOS builds one object per dash, and a misplaced photo can be a continent from its route. */
const MAX_DASH_COUNT = 1000;

/** Returns the dash and gap lengths: in pixels on Android, and in metres on iOS. */
export function buildDashPattern(line: MapLine, platform: PlatformName, scale: MapScale): number[] {
  const { coordinates, width } = line;
  const dashPoints = width * DASH_LENGTH_PER_WIDTH;
  if (platform === 'android') {
    return [dashPoints * scale.pixelRatio, dashPoints * scale.pixelRatio];
  }
  const lineLengthM = coordinates
    .slice(1)
    .reduce(
      (sumM, coordinate, index) => sumM + computeDistanceM(coordinates[index], coordinate),
      0,
    );
  const metersPerPoint = scale.worldPerPoint / convertMetersToWorld(1, coordinates[0].lat);
  const dashM = Math.max(dashPoints * metersPerPoint, lineLengthM / (2 * MAX_DASH_COUNT));
  return [dashM, dashM];
}
