import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, computeHaversineM } from '../geo';
import type { Coordinate } from '../types';

const MAX_PLACE_DISTANCE_M = 30_000;
const MAX_LAT_DIFFERENCE = MAX_PLACE_DISTANCE_M / EARTH_RADIUS_M / RADIANS_PER_DEGREE;

/** One country's places as parallel arrays. */
export interface CountryPlaces {
  country: string;
  names: string[];
  lats: number[];
  lons: number[];
}

export interface Place {
  name: string;
  country: string;
}

/** Returns null when no place is within 30 km. */
export function findNearestPlace(
  gazetteer: CountryPlaces[],
  { lat, lon }: Coordinate,
): Place | null {
  let nearestPlace: Place | null = null;
  let nearestDistanceM = MAX_PLACE_DISTANCE_M;
  for (const { country, names, lats, lons } of gazetteer) {
    for (let index = 0; index < names.length; index++) {
      if (Math.abs(lats[index] - lat) > MAX_LAT_DIFFERENCE) {
        continue;
      }
      const distanceM = computeHaversineM(lat, lon, lats[index], lons[index]);
      if (distanceM <= nearestDistanceM) {
        nearestPlace = { name: names[index], country };
        nearestDistanceM = distanceM;
      }
    }
  }
  return nearestPlace;
}
