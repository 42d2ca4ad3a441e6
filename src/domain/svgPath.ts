import type { Point } from './types';

/** SVG path data for a polyline. One point gives a zero-length line, which a round cap shows. */
export function buildPolylinePath(points: Point[]): string {
  const pairs = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return pairs.length === 0 ? '' : `M${pairs[0]}L${pairs.join(' ')}`;
}
