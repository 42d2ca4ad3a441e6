import { toWorkoutTime } from '../format/dates';
import { normalizeLongitude } from '../geo';
import type { RouteTrack } from '../route/track';
import type { WorkoutZone } from '../time';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** About 1 cm. */
const COORDINATE_DIGITS = 7;
const COORDINATE_SCALE = 10 ** COORDINATE_DIGITS;
/** A larger value is a sensor fault, and could print with an exponent. */
const MAX_ALTITUDE_M = 100_000;

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Pacepin" xmlns="http://www.topografix.com/GPX/1/1" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">
<trk>
<trkseg>`;
const DOCUMENT_END = '</trkseg>\n</trk>\n</gpx>\n';

export interface GpxOptions {
  includeTimestamps: boolean;
  includeElevation: boolean;
}

/** GPX 1.1 with one `trk` and one `trkseg`. It holds nothing but the points. */
export function serializeGpx(track: RouteTrack, options: GpxOptions): string {
  const { pointCount, lats, lons, altitudesM, timesMs } = track;
  const lines = [DOCUMENT_START];
  for (let index = 0; index < pointCount; index++) {
    const lat = lats[index].toFixed(COORDINATE_DIGITS);
    const lon = formatLongitude(lons[index]);
    const elevation = options.includeElevation ? formatElevationElement(altitudesM[index]) : '';
    const time = options.includeTimestamps ? formatTimeElement(timesMs[index]) : '';
    lines.push(`<trkpt lat="${lat}" lon="${lon}">${elevation}${time}</trkpt>`);
  }
  lines.push(DOCUMENT_END);
  return lines.join('\n');
}

export function hasElevation(track: RouteTrack): boolean {
  return track.altitudesM.some(isUsableAltitude);
}

export function getGpxFileName(workout: WorkoutZone): string {
  return `workout-${toWorkoutTime(workout).format('YYYY-MM-DD')}.gpx`;
}

/** Rounds first, because the schema excludes 180. */
function formatLongitude(lon: number): string {
  const roundedLon = Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE;
  return normalizeLongitude(roundedLon).toFixed(COORDINATE_DIGITS);
}

function formatElevationElement(altM: number): string {
  return isUsableAltitude(altM) ? `<ele>${altM.toFixed(2)}</ele>` : '';
}

function formatTimeElement(timeMs: number): string {
  return `<time>${new Date(timeMs).toISOString().replace('.000Z', 'Z')}</time>`;
}

/** False for NaN, which marks a missing altitude. */
function isUsableAltitude(altM: number): boolean {
  return Math.abs(altM) <= MAX_ALTITUDE_M;
}
