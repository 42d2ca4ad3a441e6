import type { Coordinate } from '../types';

const LOCATION_PATTERN = /^([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)/;

/** Reads `±D.D`, `±DM.M` or `±DMS.S`. Minutes and seconds have two digits each. */
function parseAngle(text: string, degreeDigitCount: number): number {
  const sign = text.startsWith('-') ? -1 : 1;
  const digits = text.slice(1);
  const sexagesimalDigitCount = digits.split('.')[0].length - degreeDigitCount;
  const degrees = Number(digits.slice(0, degreeDigitCount));
  const remainder = digits.slice(degreeDigitCount);
  switch (sexagesimalDigitCount) {
    case 2:
      return sign * (degrees + Number(remainder) / 60);
    case 4:
      return (
        sign * (degrees + Number(remainder.slice(0, 2)) / 60 + Number(remainder.slice(2)) / 3600)
      );
    default:
      return sign * Number(digits);
  }
}

/** Parses a video location such as `-30.5000-060.2500+012.000/`. Null when it is not valid. */
export function parseIso6709(text: string): Coordinate | null {
  const match = LOCATION_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const lat = parseAngle(match[1], 2);
  const lon = parseAngle(match[2], 3);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
