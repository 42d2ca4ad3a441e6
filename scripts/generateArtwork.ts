// Writes assets/routeArtwork.json, the invented terrain and route that RouteArtwork draws.
import { writeFileSync } from 'node:fs';
import { contours } from 'd3-contour';
import { createNoise2D } from 'simplex-noise';
import simplify from 'simplify-js';
import type { Point } from '../src/domain/types';

const OUTPUT_PATH = 'assets/routeArtwork.json';
/** The terrain is a square of this size, centred on the origin. */
const TERRAIN_SIZE = 900;
const CELL_SIZE = 5;
const CELL_COUNT = TERRAIN_SIZE / CELL_SIZE;
const CONTOUR_HEIGHTS = Array.from({ length: 17 }, (_, index) => -0.9 + index * 0.125);
const WATER_HEIGHT = -0.98;
/** Each contour adds a thin layer of it, so higher ground is lighter. */
const TERRAIN_FILL = '#2F4740';
const SEED = 11;

const LAKES = [
  { x: 56, y: 26, radius: 32 },
  { x: 136, y: -168, radius: 22 },
  { x: -290, y: 150, radius: 46 },
];

/** Clockwise from the start. */
const WAYPOINTS = [
  [-44, 100], [-36, 66], [-62, 40], [-104, 38], [-140, 22], [-128, -8], [-96, -22], [-104, -52],
  [-66, -78], [-24, -82], [6, -100], [22, -64], [58, -48], [98, -26], [124, 4], [140, 42],
  [112, 76], [72, 94], [26, 84],
].map(([x, y]) => ({ x, y })); // prettier-ignore
const STEPS_PER_LEG = 4;
const STOP_WAYPOINT_INDEXES = [2, 8, 13];

let randomState = SEED;
const getNoise = createNoise2D(() => (randomState = (randomState * 48271) % 2147483647) / 2 ** 31);

function computeHeight(x: number, y: number): number {
  const hills =
    0.72 * getNoise(x / 300 + 1.1, y / 300 + 0.7) + 0.2 * getNoise(x / 120 + 9, y / 120);
  const roughness = 0.05 * getNoise(x / 45, y / 45 + 9);
  const landHeight = Math.max(hills, -0.8) + roughness;
  return LAKES.reduce((height, lake) => {
    const shoreScale = 1 + 0.3 * getNoise(x / 50 + 20, y / 50);
    const distance = (Math.hypot(x - lake.x, (y - lake.y) * 0.8) * shoreScale) / lake.radius;
    const basinWeight = 1 / (1 + (distance / 1.9) ** 3);
    return height + (WATER_HEIGHT - 0.3 + 0.12 * distance - height) * basinWeight;
  }, landHeight);
}

/** Quadratic curves between the midpoints of the polyline's segments, in relative coordinates. */
function buildSmoothPath(exactPoints: Point[]): string {
  const points = exactPoints.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const formatOffset = (from: Point, to: Point): string => `${to.x - from.x} ${to.y - from.y}`;
  const findMidpoint = (index: number): Point => ({
    x: (points[index].x + points[index + 1].x) / 2,
    y: (points[index].y + points[index + 1].y) / 2,
  });
  const midpoints = points.slice(1).map((_, index) => findMidpoint(index));
  const curves = midpoints.slice(1).map((to, index) => {
    const from = midpoints[index];
    return `${formatOffset(from, points[index + 1])} ${formatOffset(from, to)}`;
  });
  const [start, end] = [points[0], points[points.length - 1]];
  const lead = `M${start.x} ${start.y}l${formatOffset(start, midpoints[0])}`;
  return `${lead}q${curves.join(' ')}L${end.x} ${end.y}`.replace(/ -/g, '-');
}

/** The outline of the area in which `values` is at least `threshold`. */
function buildContourPath(values: number[], threshold: number): string {
  const toTerrain = (cell: number): number => cell * CELL_SIZE - TERRAIN_SIZE / 2;
  const { coordinates } = contours().size([CELL_COUNT, CELL_COUNT]).contour(values, threshold);
  return coordinates
    .flat()
    .map(ring => ring.map(([x, y]) => ({ x: toTerrain(x), y: toTerrain(y) })))
    .map(ring => simplify(ring, 1.2, true))
    .filter(ring => ring.length > 5)
    .map(buildSmoothPath)
    .join('');
}

function buildRoutePoints(): Point[] {
  const legs = WAYPOINTS.slice(1).flatMap((to, legIndex) => {
    const from = WAYPOINTS[legIndex];
    return Array.from({ length: STEPS_PER_LEG }, (_, step) => {
      const x = from.x + ((to.x - from.x) * step) / STEPS_PER_LEG;
      const y = from.y + ((to.y - from.y) * step) / STEPS_PER_LEG;
      const amplitude = step === 0 ? 0 : 6.5;
      return {
        x: x + amplitude * getNoise(x / 22, y / 22),
        y: y + amplitude * getNoise(x / 22 + 40, y / 22),
      };
    });
  });
  return [...legs, WAYPOINTS[WAYPOINTS.length - 1]];
}

const heights = Array.from({ length: CELL_COUNT ** 2 }, (_, index) =>
  computeHeight(
    ((index % CELL_COUNT) + 0.5) * CELL_SIZE - TERRAIN_SIZE / 2,
    (Math.floor(index / CELL_COUNT) + 0.5) * CELL_SIZE - TERRAIN_SIZE / 2,
  ),
);
const depths = heights.map(height => -height);

const artwork = {
  terrainSize: TERRAIN_SIZE,
  terrainFill: TERRAIN_FILL,
  contourPaths: CONTOUR_HEIGHTS.map(height => buildContourPath(heights, height)).filter(Boolean),
  lakePath: buildContourPath(depths, -WATER_HEIGHT),
  routePath: buildSmoothPath(buildRoutePoints()),
  routeSize: {
    width: 2 * Math.max(...WAYPOINTS.map(({ x }) => Math.abs(x))),
    height: 2 * Math.max(...WAYPOINTS.map(({ y }) => Math.abs(y))),
  },
  start: WAYPOINTS[0],
  end: WAYPOINTS[WAYPOINTS.length - 1],
  stops: STOP_WAYPOINT_INDEXES.map(index => WAYPOINTS[index]),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(artwork)}\n`);
