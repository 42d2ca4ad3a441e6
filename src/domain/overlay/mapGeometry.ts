import { clampNumber, findFloorIndex } from '../math';
import {
  convertMetersToWorld,
  convertWorldToCoordinate,
  createProjector,
  createUniformInsets,
  fitRegion,
  NO_INSETS,
  projectToWorld,
  type Projector,
} from '../mercator';
import type { PositionKeyframe } from '../renderPlan';
import { interpolatePosition } from '../route/position';
import { buildRouteSegments } from '../route/segments';
import type { RouteTrack } from '../route/track';
import { trimRouteEnds } from '../route/trimming';
import type { BaseMapStyle, Coordinate, Insets, MapRegion, Rect, Size } from '../types';
import type { OverlayClip } from './clip';
import { MAP_CENTER, MAP_RECT, MAP_SIZE, MARKER_RADIUS } from './mapMetrics';
import type { OverlayPrefs, OverlayShape } from './prefs';
import { areRectsOverlapping, computeBounds, expandRect } from './rects';

const MAX_KEYFRAME_COUNT = 1200;
/** Follow Me shows about this much travel across the map, within the two bounds below. */
const FOLLOW_SPAN_S = 90;
const MIN_FOLLOW_SPAN_M = 500;
const MAX_FOLLOW_SPAN_M = 5000;
/** Follow Me zooms out until a clip needs at most this many captures along each axis. */
const MAX_TILES_PER_AXIS = 3;
const MAX_TILE_SIZE = 2 * MAP_SIZE;
/** Tiles overlap, so that no seam shows at a fractional position. */
const TILE_OVERLAP = 8;

export type MapPrefs = Pick<OverlayPrefs, 'mode' | 'style' | 'shape' | 'hideRouteEnds'>;

export interface MapTile {
  rect: Rect;
  /** The arguments for `MapTileSource.captureMap`. */
  region: MapRegion;
  sizePx: Size;
}

/** Where the map looks during a clip. Positions are in map units, before the camera's offset. */
export interface MapGeometry {
  /** The only route data that drawing may use: it lacks the hidden start and end. */
  visibleTrack: RouteTrack;
  shape: OverlayShape;
  attributionBox: Rect;
  /** Null when no base map may be drawn. */
  baseMapStyle: BaseMapStyle | null;
  /** True when hiding both ends would leave nothing, so the whole route is drawn with no base map. */
  isRouteTooShort: boolean;
  /** The playhead range in which the position is not hidden. */
  markerRange: { startS: number; endS: number | null };
  projectCoordinate: Projector;
  metersPerUnit: number;
  /** The athlete's position, held at the nearest visible point while it is hidden. */
  path: PositionKeyframe[];
  /** The offset of everything on the ground. Empty in Full Route. */
  cameraMotion: PositionKeyframe[];
  tiles: MapTile[];
}

interface TimedCoordinate extends Coordinate {
  timeS: number;
}

export function buildMapGeometry(
  clip: OverlayClip,
  prefs: MapPrefs,
  attributionBox: Rect,
): MapGeometry {
  const trimmedTrack = prefs.hideRouteEnds ? trimRouteEnds(clip.track) : null;
  const visibleTrack = trimmedTrack ?? clip.track;
  const isRouteTooShort = prefs.hideRouteEnds && !trimmedTrack;
  const baseMapStyle = prefs.style === 'routeOnly' || isRouteTooShort ? null : prefs.style;
  const isFollowing = prefs.mode === 'followMe';

  const positions = samplePositions(visibleTrack, clip);
  const region = isFollowing
    ? chooseFollowRegion(visibleTrack, positions)
    : fitWholeRoute(visibleTrack, getRoutePadding(prefs.shape, baseMapStyle && attributionBox));
  const projectCoordinate = createProjector(region, MAP_RECT);
  const path = positions.map(position => ({
    timeS: position.timeS,
    ...projectCoordinate(position),
  }));
  return {
    visibleTrack,
    shape: prefs.shape,
    attributionBox,
    baseMapStyle,
    isRouteTooShort,
    markerRange: trimmedTrack ? getPlayheadRange(trimmedTrack, clip) : { startS: 0, endS: null },
    projectCoordinate,
    metersPerUnit: region.mercatorWidth / MAP_SIZE / convertMetersToWorld(1, region.center.lat),
    path,
    cameraMotion: isFollowing
      ? path.map(({ timeS, x, y }) => ({ timeS, x: MAP_CENTER.x - x, y: MAP_CENTER.y - y }))
      : [],
    tiles: (isFollowing ? listTileRects(path) : [MAP_RECT]).map(rect => createTile(rect, region)),
  };
}

/** The position is linear between route points, so those points are the keyframes. */
function samplePositions(
  track: RouteTrack,
  { startMs, durationS }: OverlayClip,
): TimedCoordinate[] {
  const { pointCount, timesMs } = track;
  const endMs = startMs + durationS * 1000;
  const minSpacingMs = (endMs - startMs) / MAX_KEYFRAME_COUNT;
  const sampleTimesMs = [startMs];
  const firstIndex = findFloorIndex(pointCount, index => timesMs[index], startMs) + 1;
  for (let index = firstIndex; index < pointCount && timesMs[index] < endMs; index++) {
    const nextMs = timesMs[index + 1] ?? Infinity;
    if (index === 0 || nextMs - sampleTimesMs[sampleTimesMs.length - 1] > minSpacingMs) {
      sampleTimesMs.push(timesMs[index]);
    }
  }
  if (endMs > startMs) {
    sampleTimesMs.push(endMs);
  }
  return sampleTimesMs.map(timeMs => {
    const { lat, lon } = interpolatePosition(track, timeMs);
    return { timeS: (timeMs - startMs) / 1000, lat, lon };
  });
}

function getPlayheadRange(track: RouteTrack, clip: OverlayClip): MapGeometry['markerRange'] {
  const startS = (track.timesMs[0] - clip.startMs) / 1000;
  // The added millisecond makes the last point's own instant part of the half-open range.
  const endS = (track.timesMs[track.pointCount - 1] + 1 - clip.startMs) / 1000;
  return { startS: Math.max(startS, 0), endS: endS > clip.durationS ? null : endS };
}

/** Keeps the route and its marker inside the shape and clear of the attribution. */
function getRoutePadding(shape: OverlayShape, attributionBox: Rect | null): Insets {
  const inset = shape === 'circle' ? 200 : 120;
  const bottom = attributionBox ? MAP_SIZE - attributionBox.y + MARKER_RADIUS : inset;
  return { ...createUniformInsets(inset), bottom };
}

function fitWholeRoute(track: RouteTrack, padding: Insets): MapRegion {
  const segments = buildRouteSegments(track);
  return fitRegion(
    segments.flatMap(segment => segment.coordinates),
    MAP_RECT,
    padding,
  );
}

function chooseFollowRegion(track: RouteTrack, positions: Coordinate[]): MapRegion {
  const elapsedS = (track.timesMs[track.pointCount - 1] - track.timesMs[0]) / 1000;
  const meanSpeedMps = elapsedS > 0 ? track.totalDistanceM / elapsedS : 0;
  const spanM = clampNumber(meanSpeedMps * FOLLOW_SPAN_S, MIN_FOLLOW_SPAN_M, MAX_FOLLOW_SPAN_M);
  const { center, mercatorWidth: travelWidth } = fitRegion(positions, MAP_RECT, NO_INSETS);
  const maxTravelInMaps = (MAX_TILES_PER_AXIS * MAX_TILE_SIZE) / MAP_SIZE - 1;
  return {
    center,
    mercatorWidth: Math.max(convertMetersToWorld(spanM, center.lat), travelWidth / maxTravelInMaps),
  };
}

/** A grid over the ground that the camera can see, without the cells that it never reaches. */
function listTileRects(path: PositionKeyframe[]): Rect[] {
  const area = expandRect(computeBounds(path), MAP_SIZE / 2);
  const countTiles = (length: number): number =>
    Math.min(Math.ceil(length / MAX_TILE_SIZE), MAX_TILES_PER_AXIS);
  const columnCount = countTiles(area.width);
  const rowCount = countTiles(area.height);
  const width = area.width / columnCount;
  const height = area.height / rowCount;
  const sweptRects = path.map((point, index) =>
    expandRect(computeBounds([point, path[index + 1] ?? point]), MAP_SIZE / 2),
  );
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: area.x + (index % columnCount) * width,
    y: area.y + Math.floor(index / columnCount) * height,
    width,
    height,
  }))
    .filter(cell => sweptRects.some(sweptRect => areRectsOverlapping(cell, sweptRect)))
    .map(cell => expandRect(cell, TILE_OVERLAP));
}

/** One pixel per unit, whatever the overlay's size, so that resizing needs no new capture. */
function createTile({ x, y, width, height }: Rect, mapRegion: MapRegion): MapTile {
  const sizePx = { width: Math.ceil(width), height: Math.ceil(height) };
  const worldPerUnit = mapRegion.mercatorWidth / MAP_SIZE;
  const mapCenter = projectToWorld(mapRegion.center);
  const center = convertWorldToCoordinate({
    x: mapCenter.x + (x + sizePx.width / 2 - MAP_CENTER.x) * worldPerUnit,
    y: mapCenter.y + (y + sizePx.height / 2 - MAP_CENTER.y) * worldPerUnit,
  });
  return {
    rect: { x, y, ...sizePx },
    region: { center, mercatorWidth: sizePx.width * worldPerUnit },
    sizePx,
  };
}
