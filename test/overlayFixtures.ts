import fc from 'fast-check';
import type { OverlayClip } from '../src/domain/overlay/clip';
import { layoutExport } from '../src/domain/overlay/exportLayout';
import { buildMapGeometry } from '../src/domain/overlay/mapGeometry';
import { buildMapLayers } from '../src/domain/overlay/mapLayers';
import { getAttributionBox } from '../src/domain/overlay/mapMetrics';
import { layoutPanel } from '../src/domain/overlay/panelLayout';
import {
  DEFAULT_OVERLAY_PREFS,
  MAX_SIZE_PCT,
  MIN_SIZE_PCT,
  OVERLAY_METRICS,
  OVERLAY_MODES,
  OVERLAY_SHAPES,
  OVERLAY_STYLES,
  type OverlayPrefs,
} from '../src/domain/overlay/prefs';
import { buildMetricSeries, type ReadingOptions } from '../src/domain/overlay/readings';
import { buildRouteTrack } from '../src/domain/route/track';
import type { RoutePoint, Size, Workout } from '../src/domain/types';
import { buildRouteA, buildRoutePoint, buildWorkout, toIsoTime } from './fixtures';

export const START_MS = Date.parse(toIsoTime('08:00:00'));
export const METERS_PER_DEGREE = 111_195;

export const READING_OPTIONS: ReadingOptions = {
  heartRates: [],
  unitSystem: 'metric',
  uses24HourClock: true,
};

/** A point `elapsedS` after 08:00, in metres north and east of (10, 20). */
export function buildOffsetPoint(elapsedS: number, northM: number, eastM = 0): RoutePoint {
  return buildRoutePoint({
    t: new Date(START_MS + elapsedS * 1000).toISOString(),
    lat: 10 + northM / METERS_PER_DEGREE,
    lon: 20 + eastM / METERS_PER_DEGREE / Math.cos((10 * Math.PI) / 180),
    altM: 500 + 200 * Math.sin(elapsedS / 90),
  });
}

/** One point a second from 08:00, at a speed that varies around `speedMps`. */
export function buildWindingRoute(durationS: number, speedMps: number, turnRate = 0.02) {
  let [northM, eastM] = [0, 0];
  return Array.from({ length: durationS + 1 }, (_, elapsedS) => {
    const heading = 0.8 + elapsedS * turnRate * 0.1 + Math.sin(elapsedS * turnRate);
    const stepM = speedMps * (1 + 0.3 * Math.sin(elapsedS / 7));
    northM += stepM * Math.cos(heading);
    eastM += stepM * Math.sin(heading);
    return buildOffsetPoint(elapsedS, northM, eastM);
  });
}

/** By default, a photo taken on Route A at 08:30. */
export function buildClip({
  points = buildRouteA(),
  elapsedS = 1800,
  durationS = 0,
  workout = {} as Partial<Workout>,
} = {}): OverlayClip {
  return {
    workout: buildWorkout(workout),
    track: buildRouteTrack(points)!,
    startMs: START_MS + elapsedS * 1000,
    durationS,
  };
}

/** Every stage from a clip to its export layout, with a captured base map. */
export function layoutOverlay(
  clip: OverlayClip,
  changes: Partial<OverlayPrefs> = {},
  outputSize: Size = { width: 3840, height: 2160 },
  readingOptions = READING_OPTIONS,
) {
  const prefs = { ...DEFAULT_OVERLAY_PREFS, ...changes };
  const geometry = buildMapGeometry(clip, prefs, getAttributionBox(prefs.shape, prefs.sizePct));
  const images = geometry.tiles.map(({ sizePx }, index) => ({
    uri: `file:///map-${index}.png`,
    size: { width: sizePx.width, height: sizePx.height + 120 },
    regionRect: { x: 0, y: 0, ...sizePx },
    attributionRect: { x: 0, y: sizePx.height, width: 360, height: 120 },
  }));
  const mapLayers = buildMapLayers(clip, geometry, images);
  const series = buildMetricSeries(clip, prefs.metrics, readingOptions);
  const panel = layoutPanel(series, prefs.showBrand, prefs.shape);
  return { geometry, mapLayers, panel, layout: layoutExport(mapLayers, panel, prefs, outputSize) };
}

export const prefsArbitrary: fc.Arbitrary<OverlayPrefs> = fc.record({
  mode: fc.constantFrom(...OVERLAY_MODES),
  style: fc.constantFrom(...OVERLAY_STYLES),
  shape: fc.constantFrom(...OVERLAY_SHAPES),
  xPct: fc.integer({ min: 0, max: 100 }),
  yPct: fc.integer({ min: 0, max: 100 }),
  sizePct: fc.integer({ min: MIN_SIZE_PCT, max: MAX_SIZE_PCT }),
  metrics: fc.subarray([...OVERLAY_METRICS]),
  showBrand: fc.boolean(),
  hideRouteEnds: fc.boolean(),
});

export const mediaSizeArbitrary = fc.record({
  width: fc.integer({ min: 240, max: 16_000 }),
  height: fc.integer({ min: 240, max: 9000 }),
});

/** Photos and videos, from before the start of a 15-minute route to after its end. */
export const clipArbitrary = fc
  .record({
    speedMps: fc.constantFrom(0, 0.1, 1.2, 4, 15),
    turnRate: fc.constantFrom(0, 0.02, 0.07, 0.3),
    elapsedS: fc.integer({ min: -120, max: 1020 }),
    durationS: fc.constantFrom(0, 0.4, 12.5, 240),
  })
  .map(({ speedMps, turnRate, ...timing }) =>
    buildClip({ points: buildWindingRoute(900, speedMps, turnRate), ...timing }),
  );
