import type { BaseMapStyle } from '../../src/domain/types';

export type Rgb = readonly [number, number, number];

export interface TerrainStyle {
  /** Ground colours at evenly spaced heights, from the water level to the peaks. */
  groundColors: Rgb[];
  forestColor: Rgb;
  forestOpacity: number;
  /** How much slopes facing the light are brightened. */
  shading: number;
  /** The strength of fine detail that reads as trees and rock. */
  texture: number;
  contourColor: string | null;
  roadColor: string | null;
  waterColor: string;
  shoreColor: string;
}

export const TERRAIN_STYLES: Record<BaseMapStyle, TerrainStyle> = {
  muted: {
    groundColors: [
      [23, 27, 28],
      [25, 32, 31],
      [30, 41, 38],
      [37, 54, 48],
      [45, 68, 58],
    ],
    forestColor: [26, 42, 35],
    forestOpacity: 0,
    shading: 0.1,
    texture: 0,
    contourColor: 'rgb(170 205 190 / 13%)',
    roadColor: null,
    waterColor: '#172e40',
    shoreColor: '#24445a',
  },
  standard: {
    groundColors: [
      [226, 236, 212],
      [234, 238, 218],
      [240, 237, 222],
      [236, 229, 214],
      [248, 246, 241],
    ],
    forestColor: [186, 219, 178],
    forestOpacity: 0.85,
    shading: 0.05,
    texture: 0,
    contourColor: 'rgb(125 105 65 / 20%)',
    roadColor: '#ffffff',
    waterColor: '#9fd0ec',
    shoreColor: '#7db8dc',
  },
  satellite: {
    groundColors: [
      [82, 106, 56],
      [98, 116, 62],
      [116, 120, 74],
      [134, 126, 104],
      [190, 186, 178],
    ],
    forestColor: [34, 62, 38],
    forestOpacity: 0.92,
    shading: 0.3,
    texture: 0.22,
    contourColor: null,
    roadColor: 'rgb(205 196 170 / 55%)',
    waterColor: '#16404e',
    shoreColor: '#4d7a72',
  },
};
