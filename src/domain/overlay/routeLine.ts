import { findFloorIndex, interpolateNumber } from '../math';
import { isGapAfter } from '../route/position';
import { getTrackCoordinate } from '../route/track';
import type { Point, Rect } from '../types';
import type { MapGeometry } from './mapGeometry';

const VERTEX_SPACING = 4;
const MAX_VERTEX_COUNT = 20_000;

export interface LineVertex extends Point {
  /** Along the visible track. */
  distanceM: number;
  /** True when the edge that ends here crosses missing GPS data. */
  followsGap: boolean;
}

/**
 * The visible track in map units. Unlike `buildRouteSegments` it keeps each vertex's distance, so
 * that the covered part can be cut from the same line and lies exactly on it.
 */
export function buildRouteLine(geometry: MapGeometry): LineVertex[] {
  const { visibleTrack: track, projectCoordinate, metersPerUnit } = geometry;
  const { pointCount, distancesM, totalDistanceM } = track;
  const spacingM = Math.max(VERTEX_SPACING * metersPerUnit, totalDistanceM / MAX_VERTEX_COUNT);
  const vertices: LineVertex[] = [];
  let previousIndex = 0;
  for (let index = 0; index < pointCount; index++) {
    const isEnd = index === 0 || index === pointCount - 1;
    // Looking one point ahead keeps both ends of every long edge.
    if (isEnd || distancesM[index + 1] - distancesM[previousIndex] > spacingM) {
      const { x, y } = projectCoordinate(getTrackCoordinate(track, index));
      const followsGap = index === previousIndex + 1 && isGapAfter(track, previousIndex);
      vertices.push({ x, y, distanceM: distancesM[index], followsGap });
      previousIndex = index;
    }
  }
  return vertices;
}

/** The part of `line` between two distances, with interpolated ends. */
export function sliceLine(line: LineVertex[], fromM: number, toM: number): LineVertex[] {
  const fromIndex = findVertexIndex(line, fromM);
  const toIndex = findVertexIndex(line, toM);
  return [
    interpolateVertex(line, fromIndex, fromM),
    ...line.slice(fromIndex + 1, toIndex + 1),
    interpolateVertex(line, toIndex, toM),
  ];
}

/** The runs of consecutive edges that are gaps, or that are not, and that can touch `area`. */
export function listPolylines(line: LineVertex[], isGap: boolean, area?: Rect): Point[][] {
  const polylines: Point[][] = [];
  let polyline: Point[] | null = null;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    if (to.followsGap !== isGap || (area && !isEdgeNear(from, to, area))) {
      polyline = null;
    } else if (polyline) {
      polyline.push(to);
    } else {
      polyline = [from, to];
      polylines.push(polyline);
    }
  }
  return polylines;
}

function isEdgeNear(from: Point, to: Point, { x, y, width, height }: Rect): boolean {
  return (
    (from.x >= x || to.x >= x) &&
    (from.x <= x + width || to.x <= x + width) &&
    (from.y >= y || to.y >= y) &&
    (from.y <= y + height || to.y <= y + height)
  );
}

function findVertexIndex(line: LineVertex[], distanceM: number): number {
  return Math.max(
    findFloorIndex(line.length, index => line[index].distanceM, distanceM),
    0,
  );
}

function interpolateVertex(line: LineVertex[], index: number, distanceM: number): LineVertex {
  const from = line[index];
  const to = line[index + 1] ?? from;
  const lengthM = to.distanceM - from.distanceM;
  const fraction = lengthM > 0 ? (distanceM - from.distanceM) / lengthM : 0;
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
    distanceM,
    followsGap: to.followsGap,
  };
}
