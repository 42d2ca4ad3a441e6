import type { Point } from '../../src/domain/types';
import { createRandom, pickBetween, type Random } from './random';

export type CourseLayout = 'loop' | 'outAndBack' | 'pointToPoint';
export type CourseSurface = 'trail' | 'road' | 'streets';

const SURFACES = {
  trail: { waypointCount: 10, subdivisionCount: 4, roughness: 0.27 },
  road: { waypointCount: 10, subdivisionCount: 4, roughness: 0.21 },
  streets: { waypointCount: 8, subdivisionCount: 3, roughness: 0.05 },
};

function createLoopWaypoints(random: Random, count: number): Point[] {
  const stretch = pickBetween(random, 1.1, 1.5);
  const startAngle = random() * 2 * Math.PI;
  const waypoints = Array.from({ length: count }, (_, index) => {
    const angle = startAngle + ((index + pickBetween(random, -0.25, 0.25)) / count) * 2 * Math.PI;
    const radius = pickBetween(random, 0.2, 1);
    return { x: Math.cos(angle) * radius * stretch, y: Math.sin(angle) * radius };
  });
  return [...waypoints, interpolatePoint(waypoints[0], waypoints[count - 1], 0.22)];
}

function createOpenWaypoints(random: Random, count: number): Point[] {
  const heading = random() * 2 * Math.PI;
  const waypoints = [{ x: 0, y: 0 }];
  for (let index = 1; index < count; index++) {
    const angle = heading + index * 0.25 + pickBetween(random, -1, 1);
    const { x, y } = waypoints[index - 1];
    waypoints.push({ x: x + Math.cos(angle), y: y + Math.sin(angle) });
  }
  return waypoints;
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Inserts the points that `getInnerPoints` returns into each segment. */
function subdividePath(
  path: Point[],
  getInnerPoints: (from: Point, to: Point) => Point[],
): Point[] {
  return path.flatMap((point, index) =>
    index === 0 ? [point] : [...getInnerPoints(path[index - 1], point), point],
  );
}

function addStreetCorners(path: Point[], random: Random): Point[] {
  const gridAngle = random() * Math.PI;
  const axis = { x: Math.cos(gridAngle), y: Math.sin(gridAngle) };
  return subdividePath(path, (from, to) => {
    const length = (to.x - from.x) * axis.x + (to.y - from.y) * axis.y;
    return random() < 0.75 ? [{ x: from.x + axis.x * length, y: from.y + axis.y * length }] : [];
  });
}

function displaceMidpoints(path: Point[], random: Random, roughness: number): Point[] {
  return subdividePath(path, (from, to) => {
    const { x, y } = interpolatePoint(from, to, pickBetween(random, 0.35, 0.65));
    const offset = pickBetween(random, -roughness, roughness);
    return [{ x: x - (to.y - from.y) * offset, y: y + (to.x - from.x) * offset }];
  });
}

/** One pass of Chaikin's algorithm. */
function roundCorners(path: Point[]): Point[] {
  const innerPoints = path
    .slice(1)
    .flatMap((to, index) =>
      [0.25, 0.75].map(fraction => interpolatePoint(path[index], to, fraction)),
    );
  return [path[0], ...innerPoints, path[path.length - 1]];
}

export function measureSegments(path: Point[]): number[] {
  return path.slice(1).map((to, index) => Math.hypot(to.x - path[index].x, to.y - path[index].y));
}

/** A path of exactly `lengthM`, in metres east and north of its first point. */
export function generateCoursePath(
  layout: CourseLayout,
  surface: CourseSurface,
  lengthM: number,
  seed: number,
): Point[] {
  const random = createRandom(seed);
  const { waypointCount, subdivisionCount, roughness } = SURFACES[surface];
  let path =
    layout === 'loop'
      ? createLoopWaypoints(random, waypointCount)
      : createOpenWaypoints(random, waypointCount - 2);
  if (surface === 'streets') {
    path = addStreetCorners(displaceMidpoints(path, random, 0.15), random);
  }
  for (let pass = 0; pass < subdivisionCount; pass++) {
    path = displaceMidpoints(path, random, roughness);
  }
  path = roundCorners(roundCorners(path));
  if (layout === 'outAndBack') {
    path = [...path, ...path.slice(0, -1).reverse()];
  }
  const scale = lengthM / measureSegments(path).reduce((sum, length) => sum + length);
  const [origin] = path;
  return path.map(({ x, y }) => ({ x: (x - origin.x) * scale, y: (y - origin.y) * scale }));
}
