import { createNoise2D } from 'simplex-noise';
import { createRandom } from '../sample/random';

/** Hills per world width: one about every 4.5 km at 45 degrees of latitude. */
export const BASE_FREQUENCY = 6200;
/** From mountain ranges down to knolls. */
const OCTAVES = [
  { scale: 0.19, amplitude: 0.36 },
  { scale: 0.47, amplitude: 0.3 },
  { scale: 1, amplitude: 0.34 },
  { scale: 2.1, amplitude: 0.17 },
  { scale: 4.6, amplitude: 0.055 },
];

/** Terrain below this height is a lake. */
export const WATER_LEVEL = -0.5;

const heightNoise = createNoise2D(createRandom(7));
const vegetationNoise = createNoise2D(createRandom(11));
const roadNoise = createNoise2D(createRandom(13));

/** The height, mostly in (-1, 1), at a Web Mercator position in [0, 1]. */
export function getTerrainHeight(mercatorX: number, mercatorY: number): number {
  return OCTAVES.reduce((height, { scale, amplitude }) => {
    const frequency = BASE_FREQUENCY * scale;
    return height + amplitude * heightNoise(mercatorX * frequency, mercatorY * frequency);
  }, 0);
}

/** Positive values are forest. */
export function getVegetation(mercatorX: number, mercatorY: number): number {
  const x = mercatorX * BASE_FREQUENCY;
  const y = mercatorY * BASE_FREQUENCY;
  return 0.7 * vegetationNoise(x * 1.4, y * 1.4) + 0.3 * vegetationNoise(x * 5, y * 5);
}

/** Roads follow the zero line. */
export function getRoadField(mercatorX: number, mercatorY: number): number {
  const x = mercatorX * BASE_FREQUENCY;
  const y = mercatorY * BASE_FREQUENCY;
  return roadNoise(x * 0.9, y * 0.9) + 0.08 * roadNoise(x * 4, y * 4);
}

/** Detail in (-1, 1), down to about 10 m. */
export function getGroundTexture(mercatorX: number, mercatorY: number): number {
  const x = mercatorX * BASE_FREQUENCY;
  const y = mercatorY * BASE_FREQUENCY;
  return [17, 61, 290].reduce((sum, scale) => sum + vegetationNoise(x * scale, y * scale), 0) / 3;
}
