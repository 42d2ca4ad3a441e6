import type { BaseMapStyle } from '../types';

export const OVERLAY_MODES = ['fullRoute', 'followMe'] as const;
export const OVERLAY_STYLES = ['standard', 'satellite', 'muted', 'routeOnly'] as const;
export const OVERLAY_SHAPES = ['rectangle', 'rounded', 'circle'] as const;
/** In drawing order. */
export const OVERLAY_METRICS = [
  'distance',
  'duration',
  'speed',
  'elevation',
  'heartRate',
  'energy',
  'clock',
] as const;

export const MIN_SIZE_PCT = 15;
export const MAX_SIZE_PCT = 60;

export type OverlayMode = (typeof OVERLAY_MODES)[number];
export type OverlayStyle = BaseMapStyle | 'routeOnly';
export type OverlayShape = (typeof OVERLAY_SHAPES)[number];
export type OverlayMetric = (typeof OVERLAY_METRICS)[number];

export interface OverlayPosition {
  /** 0 is against the left margin and 100 against the right one. */
  xPct: number;
  /** 0 is against the top margin and 100 against the bottom one. */
  yPct: number;
  /** The map's edge length as a percentage of the media's short edge. */
  sizePct: number;
}

export interface OverlayPrefs extends OverlayPosition {
  mode: OverlayMode;
  style: OverlayStyle;
  shape: OverlayShape;
  metrics: OverlayMetric[];
  showBrand: boolean;
  hideRouteEnds: boolean;
}

export const DEFAULT_OVERLAY_PREFS: OverlayPrefs = {
  mode: 'fullRoute',
  style: 'muted',
  shape: 'rounded',
  xPct: 0,
  yPct: 100,
  sizePct: 35,
  metrics: ['distance', 'duration', 'elevation'],
  showBrand: true,
  hideRouteEnds: true,
};

export function isBrandDrawn(prefs: Pick<OverlayPrefs, 'showBrand'>, isPro: boolean): boolean {
  return prefs.showBrand || !isPro;
}

export function toggleMetric(metrics: OverlayMetric[], toggled: OverlayMetric): OverlayMetric[] {
  return OVERLAY_METRICS.filter(metric => metrics.includes(metric) !== (metric === toggled));
}
