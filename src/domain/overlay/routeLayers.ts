import { splitIntoChunks } from '../collections';
import { findFloorIndex, interpolateNumber } from '../math';
import { interpolatePosition } from '../route/position';
import type { RouteTrack } from '../route/track';
import type { OverlayClip } from './clip';
import { createLayer, type OverlayLayer } from './layers';
import type { MapGeometry } from './mapGeometry';
import { COVERED_ROUTE_WIDTH, MARKER_RADIUS, ROUTE_CASING_WIDTH } from './mapMetrics';
import type { OverlayStyle } from './prefs';
import { computeBounds, expandRect, intersectRects } from './rects';
import { buildRouteLine, listPolylines, sliceLine, type LineVertex } from './routeLine';

/** The trail grows in steps that the marker covers, so it appears to grow continuously. */
const TRAIL_STEP_LENGTH = 0.7 * MARKER_RADIUS;
const MAX_TRAIL_STEP_COUNT = 300;
/** Each step redraws its chunk, which keeps both the images and the active layers few. */
const STEPS_PER_CHUNK = 15;

/** The route as it is at playhead 0, then the trail that the clip adds to it. */
export function buildRouteLayers(
  clip: OverlayClip,
  geometry: MapGeometry,
  style: OverlayStyle,
): OverlayLayer[] {
  const line = buildRouteLine(geometry);
  const { visibleTrack } = geometry;
  const startM = interpolatePosition(visibleTrack, clip.startMs).distanceM;
  const endM = interpolatePosition(visibleTrack, clip.startMs + clip.durationS * 1000).distanceM;
  const coveredLine = startM > 0 ? sliceLine(line, 0, startM) : [];

  const tileLayers = geometry.tiles.flatMap((tile, index) => {
    const area = expandRect(tile.rect, ROUTE_CASING_WIDTH);
    const lines = listPolylines(line, false, area);
    const gaps = listPolylines(line, true, area);
    const points = [...lines, ...gaps].flat();
    if (points.length === 0) {
      return [];
    }
    const rect = intersectRects(tile.rect, expandRect(computeBounds(points), ROUTE_CASING_WIDTH));
    const covered = listPolylines(coveredLine, false, area);
    return rect.width > 0 && rect.height > 0
      ? createLayer(`route-${index}`, { kind: 'route', style, lines, gaps, covered }, rect)
      : [];
  });
  const stepM = Math.max(
    TRAIL_STEP_LENGTH * geometry.metersPerUnit,
    (endM - startM) / MAX_TRAIL_STEP_COUNT,
  );
  const steps = Array.from({ length: Math.ceil((endM - startM) / stepM) }, (_, index) => {
    const toM = Math.min(startM + (index + 1) * stepM, endM);
    const timeS = (findArrivalTimeMs(visibleTrack, toM) - clip.startMs) / 1000;
    return { fromM: startM + index * stepM, toM, timeS };
  });
  return [
    ...tileLayers,
    ...splitIntoChunks(steps, STEPS_PER_CHUNK).flatMap(chunk =>
      buildTrailChunk(line, chunk, style),
    ),
  ];
}

interface TrailStep {
  fromM: number;
  toM: number;
  timeS: number;
}

function buildTrailChunk(
  line: LineVertex[],
  steps: TrailStep[],
  style: OverlayStyle,
): OverlayLayer[] {
  return steps.flatMap(({ toM, timeS }, index) => {
    const lines = listPolylines(sliceLine(line, steps[0].fromM, toM), false);
    if (lines.length === 0) {
      return [];
    }
    const rect = expandRect(computeBounds(lines.flat()), COVERED_ROUTE_WIDTH);
    return createLayer(`trail-${toM}`, { kind: 'trail', style, lines }, rect, {
      startS: timeS,
      endS: steps[index + 1]?.timeS ?? null,
    });
  });
}

/** `distanceM` is over 0 and at most the track's length. */
function findArrivalTimeMs(track: RouteTrack, distanceM: number): number {
  const { pointCount, distancesM, timesMs } = track;
  const isReached = (index: number): number => Number(distancesM[index] >= distanceM);
  const before = Math.min(findFloorIndex(pointCount, isReached, 0), pointCount - 2);
  const fraction = (distanceM - distancesM[before]) / (distancesM[before + 1] - distancesM[before]);
  return interpolateNumber(timesMs[before], timesMs[before + 1], Math.min(fraction, 1));
}
