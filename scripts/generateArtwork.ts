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
const SEED = 11;

const LAKES = [
  { x: 52, y: 26, radius: 36 },
  { x: 118, y: -178, radius: 30 },
  { x: -290, y: 150, radius: 46 },
];

/** Clockwise from the start. */
const WAYPOINTS = [
  [-44, 100], [-36, 66], [-62, 40], [-104, 38], [-140, 22], [-128, -8], [-96, -22], [-104, -52],
  [-66, -78], [-24, -82], [6, -100], [22, -64], [58, -48], [98, -26], [124, 4], [140, 42],
  [112, 76], [72, 94], [26, 84],
].map(([x, y]) => ({ x, y })); // prettier-ignore
const STEPS_PER_LEG = 4;
const STOP_WAYPOINT_INDEXES = [3, 8, 13];

let randomState = SEED;
const getNoise = createNoise2D(() => (randomState = (randomState * 48271) % 2147483647) / 2 ** 31);

function computeHeight(x: number, y: number): number {
  const hills = 0.72 * getNoise(x / 330, y / 330) + 0.2 * getNoise(x / 120 + 9, y / 120);
  const roughness = 0.05 * getNoise(x / 45, y / 45 + 9);
  const landHeight = Math.max(hills, -0.8) + roughness;
  return LAKES.reduce((height, lake) => {
    const shoreScale = 1 + 0.22 * getNoise(x / 50 + 20, y / 50);
    const distance = (Math.hypot(x - lake.x, (y - lake.y) * 0.8) * shoreScale) / lake.radius;
    const basinWeight = 1 / (1 + (distance / 1.9) ** 3);
    return height + (WATER_HEIGHT - 0.3 + 0.12 * distance - height) * basinWeight;
  }, landHeight);
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}`;
}

/** Quadratic curves between the midpoints of the polyline's segments. */
function buildSmoothPath(points: Point[]): string {
  const curves = points.slice(1, -1).map((point, index) => {
    const next = points[index + 2];
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  const end = formatPoint(points[points.length - 1]);
  return `M${formatPoint(points[0])}Q${curves.join(' ')}L${end}`;
}

/** The outline of the area in which `values` is at least `threshold`. */
function buildContourPath(values: number[], threshold: number): string {
  const toTerrain = (cell: number): number => cell * CELL_SIZE - TERRAIN_SIZE / 2;
  const { coordinates } = contours().size([CELL_COUNT, CELL_COUNT]).contour(values, threshold);
  return coordinates
    .flat()
    .map(ring => ring.map(([x, y]) => ({ x: toTerrain(x), y: toTerrain(y) })))
    .map(ring => simplify(ring, 0.9, true))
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
      const amplitude = step === 0 ? 0 : 4.5;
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
