import { buildRouteTrack, type RouteTrack } from '../route/track';
import type { HeartRateSample, RoutePoint, Workout } from '../types';
import type { OverlayClip } from './clip';

const START_MS = Date.parse('2025-09-20T06:12:00Z');
const DURATION_S = 3 * 3600;
const POINT_COUNT = 720;
const CAPTURE_FRACTION = 0.56;
/** Open country in the Picos de Europa. */
const CENTER = { lat: 43.262, lon: -4.978 };
const RADIUS_DEGREES = 0.011;

export interface SampleClip {
  clip: OverlayClip;
  heartRates: HeartRateSample[];
}

/** An invented mountain loop, for showing preferences without a workout. */
export function createSampleClip(): SampleClip {
  const points = Array.from({ length: POINT_COUNT + 1 }, (_, index) =>
    createLoopPoint(index / POINT_COUNT),
  );
  const track = buildRouteTrack(points) as RouteTrack;
  const workout: Workout = {
    id: 'sample',
    activityType: 'hiking',
    start: points[0].t,
    end: points[POINT_COUNT].t,
    durationS: DURATION_S,
    distanceM: track.totalDistanceM,
    energyKcal: 1240,
    avgHr: 128,
    maxHr: 164,
    hasRoute: true,
    utcOffsetMinutes: 120,
    sourceName: null,
    pauses: [],
  };
  const startMs = START_MS + Math.round(CAPTURE_FRACTION * DURATION_S) * 1000;
  return {
    clip: { workout, track, startMs, durationS: 0 },
    heartRates: [{ timeMs: startMs, bpm: 142 }],
  };
}

function createLoopPoint(fraction: number): RoutePoint {
  const angle = 2 * Math.PI * (fraction + 0.55);
  const radius =
    1 + 0.24 * Math.sin(3 * angle + 1) + 0.15 * Math.sin(5 * angle) + 0.06 * Math.sin(13 * angle);
  const bearing = angle + 0.09 * Math.sin(8 * angle);
  return {
    t: new Date(START_MS + fraction * DURATION_S * 1000).toISOString(),
    lat: CENTER.lat + RADIUS_DEGREES * radius * Math.cos(bearing),
    lon: CENTER.lon + 1.5 * RADIUS_DEGREES * radius * Math.sin(bearing),
    altM: 1080 + 540 * Math.sin(Math.PI * fraction),
    hAccM: 5,
  };
}
