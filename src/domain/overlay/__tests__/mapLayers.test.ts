import fc from 'fast-check';
import { buildRouteA } from '../../../../test/fixtures';
import {
  buildClip,
  buildOffsetPoint,
  buildWindingRoute,
  clipArbitrary,
  layoutOverlay,
  prefsArbitrary,
} from '../../../../test/overlayFixtures';
import { createProjector } from '../../mercator';
import { interpolatePosition } from '../../route/position';
import { getTrackCoordinate } from '../../route/track';
import { trimRouteEnds } from '../../route/trimming';
import type { Point, Rect } from '../../types';
import { getLayerRect, interpolateKeyframes, isLayerActive, type OverlayLayer } from '../layers';
import { MAP_CENTER, MAP_CORNER_RADII, MAP_SIZE, MARKER_RADIUS } from '../mapMetrics';
import type { OverlayShape } from '../prefs';

const fractionArbitrary = fc.integer({ min: 0, max: 100 }).map(percent => percent / 100);

function computeSeparation(a: Point, b: Point) {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Negative outside the shape. */
function computeEdgeDistance({ x, y }: Point, shape: OverlayShape) {
  const radius = MAP_CORNER_RADII[shape];
  const dx = Math.abs(x - MAP_CENTER.x) - (MAP_SIZE / 2 - radius);
  const dy = Math.abs(y - MAP_CENTER.y) - (MAP_SIZE / 2 - radius);
  return radius - Math.hypot(Math.max(dx, 0), Math.max(dy, 0)) - Math.min(Math.max(dx, dy), 0);
}

function listCorners({ x, y, width, height }: Rect) {
  return [x, x + width].flatMap(left => [y, y + height].map(top => ({ x: left, y: top })));
}

function containsPoint(rect: Rect, { x, y }: Point) {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

function listLinePoints(layers: OverlayLayer[]) {
  return layers.flatMap(({ content }) => {
    if (content.kind === 'route') {
      return [...content.lines, ...content.gaps, ...content.covered].flat();
    }
    return content.kind === 'trail' ? content.lines.flat() : [];
  });
}

function findMarkerCenter(layers: OverlayLayer[], timeS: number) {
  const marker = layers.find(layer => layer.id === 'marker' && isLayerActive(layer, timeS));
  const rect = marker && getLayerRect(marker, timeS);
  return rect && { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

describe('hidden start and end', () => {
  it('never draws a line within 200 m of either end', () => {
    const timingArbitrary = fc.record({
      elapsedS: fc.constantFrom(-100, 0, 100, 200, 3600, 6900, 7100, 7300),
      durationS: fc.constantFrom(0, 30, 600),
    });
    fc.assert(
      fc.property(prefsArbitrary, timingArbitrary, (prefs, timing) => {
        const clip = buildClip(timing);
        const { geometry, mapLayers } = layoutOverlay(clip, { ...prefs, hideRouteEnds: true });
        const ends = [0, clip.track.pointCount - 1].map(index =>
          geometry.projectCoordinate(getTrackCoordinate(clip.track, index)),
        );
        const separations = listLinePoints(mapLayers).flatMap(point =>
          ends.map(end => computeSeparation(point, end) * geometry.metersPerUnit),
        );

        expect(separations.length).toBeGreaterThan(0);
        expect(Math.min(...separations)).toBeGreaterThan(199);
      }),
      { numRuns: 50 },
    );
  });

  it('gives the same map whatever the hidden parts contain', () => {
    const detour = buildRouteA().map((point, index) =>
      index > 0 && index < 10 ? { ...point, lon: point.lon + 0.001 } : point,
    );
    const listRegions = (points = buildRouteA()) =>
      (['fullRoute', 'followMe'] as const).flatMap(
        mode =>
          layoutOverlay(buildClip({ points, elapsedS: 30, durationS: 60 }), { mode }).geometry
            .tiles,
      );

    expect(listRegions(detour)).toEqual(listRegions());
  });

  it('draws the marker only while the position is visible', () => {
    fc.assert(
      fc.property(clipArbitrary, prefsArbitrary, fractionArbitrary, (clip, prefs, fraction) => {
        const trimmed = prefs.hideRouteEnds ? trimRouteEnds(clip.track) : null;
        const timeS = clip.durationS * fraction;
        const timeMs = clip.startMs + timeS * 1000;
        const isHidden =
          trimmed !== null && (timeMs < trimmed.timesMs[0] || timeMs > trimmed.timesMs.at(-1)!);

        const center = findMarkerCenter(layoutOverlay(clip, prefs).mapLayers, timeS);

        expect(center === undefined).toBe(isHidden);
      }),
    );
  });

  it('holds Follow Me at the nearest visible point', () => {
    const clip = buildClip({ elapsedS: 0, durationS: 60 });
    const { geometry } = layoutOverlay(clip, { mode: 'followMe' });

    expect(geometry.tiles[0].region.center.lat).toBeCloseTo(10.0018, 5);
  });

  it('draws a route with no visible part without a base map', () => {
    const clip = buildClip({ points: [buildOffsetPoint(0, 0), buildOffsetPoint(3600, 300)] });

    const kinds = layoutOverlay(clip).mapLayers.map(layer => layer.content.kind);

    expect(kinds).toEqual(['backdrop', 'route', 'marker', 'frame']);
  });
});

describe('buildMapLayers', () => {
  it('keeps the whole route and its marker inside the shape in Full Route', () => {
    fc.assert(
      fc.property(clipArbitrary, prefsArbitrary, (clip, prefs) => {
        const { mapLayers } = layoutOverlay(clip, { ...prefs, mode: 'fullRoute' });
        const distances = listLinePoints(mapLayers).map(p => computeEdgeDistance(p, prefs.shape));

        expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_RADIUS);
      }),
    );
  });

  it('keeps the attribution whole, static and inside the shape', () => {
    fc.assert(
      fc.property(prefsArbitrary, prefs => {
        const clip = buildClip({ durationS: 5 });
        const { mapLayers } = layoutOverlay(clip, { ...prefs, style: 'satellite' });
        const { rect, motion } = mapLayers.find(layer => layer.id === 'attribution')!;
        const distances = listCorners(rect).map(p => computeEdgeDistance(p, prefs.shape));

        expect(motion).toEqual([]);
        expect(rect.width / rect.height).toBeCloseTo(3);
        expect(Math.min(...distances)).toBeGreaterThan(12);
      }),
      { numRuns: 40 },
    );
  });

  it('covers the map with at most nine tiles at every playhead', () => {
    fc.assert(
      fc.property(clipArbitrary, fractionArbitrary, (clip, fraction) => {
        const prefs = { mode: 'followMe', hideRouteEnds: false } as const;
        const tiles = layoutOverlay(clip, prefs).mapLayers.filter(l => l.id.startsWith('tile'));
        const rects = tiles.map(tile => getLayerRect(tile, clip.durationS * fraction));
        const corners = listCorners({ x: 0, y: 0, width: MAP_SIZE, height: MAP_SIZE });

        expect(tiles.length).toBeLessThanOrEqual(9);
        expect(corners.filter(p => !rects.some(rect => containsPoint(rect, p)))).toEqual([]);
      }),
    );
  });

  it('puts the marker on the interpolated position in every base map image', () => {
    fc.assert(
      fc.property(clipArbitrary, prefsArbitrary, fractionArbitrary, (clip, prefs, fraction) => {
        const timeS = clip.durationS * fraction;
        const changes = { ...prefs, style: 'muted', hideRouteEnds: false } as const;
        const { geometry, mapLayers } = layoutOverlay(clip, changes);
        const position = interpolatePosition(clip.track, clip.startMs + timeS * 1000);
        const marker = findMarkerCenter(mapLayers, timeS)!;

        geometry.tiles.forEach(({ region, sizePx }, index) => {
          const rect = getLayerRect(mapLayers[index], timeS);
          const { x, y } = createProjector(region, sizePx)(position);
          expect(computeSeparation({ x: rect.x + x, y: rect.y + y }, marker)).toBeLessThan(0.5);
        });
      }),
    );
  });

  it('ends the covered line under the marker throughout a video', () => {
    const clip = buildClip({ points: buildWindingRoute(900, 8), elapsedS: 200, durationS: 300 });
    const { geometry, mapLayers } = layoutOverlay(clip, { mode: 'followMe' });

    for (let timeS = 5; timeS <= 300; timeS += 1.7) {
      const trail = mapLayers.filter(l => l.content.kind === 'trail' && isLayerActive(l, timeS));
      const position = interpolateKeyframes(geometry.path, timeS);
      const trailEnd = listLinePoints(trail).at(-1)!;
      expect(computeSeparation(trailEnd, position)).toBeLessThan(MARKER_RADIUS);
    }
  });

  it('follows a route across the antimeridian', () => {
    const points = buildRouteA().map((point, index) => ({
      ...point,
      lat: 10,
      lon: ((179.982 + index / 10_000 + 180) % 360) - 180,
    }));
    const clip = buildClip({ points, elapsedS: 1790, durationS: 20 });

    const { geometry } = layoutOverlay(clip, { mode: 'followMe' });

    expect(computeSeparation(geometry.path[0], geometry.path.at(-1)!)).toBeCloseTo(44, 0);
  });

  it('draws only a marker for a one-point route', () => {
    const clip = buildClip({ points: [buildOffsetPoint(0, 0)], durationS: 10 });

    const center = findMarkerCenter(layoutOverlay(clip).mapLayers, 5)!;

    expect(computeSeparation(center, MAP_CENTER)).toBeCloseTo(0);
  });
});
