import { useMemo } from 'react';
import type { OverlayClip } from '../../domain/overlay/clip';
import type { OverlayLayer } from '../../domain/overlay/layers';
import { buildMapGeometry, type MapGeometry } from '../../domain/overlay/mapGeometry';
import { buildMapLayers } from '../../domain/overlay/mapLayers';
import { getAttributionBox } from '../../domain/overlay/mapMetrics';
import { layoutPanel, type PanelLayout } from '../../domain/overlay/panelLayout';
import { isBrandDrawn, type OverlayPrefs } from '../../domain/overlay/prefs';
import { buildMetricSeries, type MetricSeries } from '../../domain/overlay/readings';
import type { HeartRateSample } from '../../domain/types';
import { selectIsPro } from '../billing/entitlement';
import { selectLocale } from '../deviceSlice';
import { useAppSelector } from '../hooks';
import { selectUnitSystem } from '../settings';
import { useBaseMap, type BaseMapState } from './useBaseMap';

export interface OverlayContent {
  geometry: MapGeometry;
  baseMap: BaseMapState;
  mapLayers: OverlayLayer[];
  series: MetricSeries[];
  panel: PanelLayout;
}

/** Lays out the overlay for the whole clip. Moving it recomputes nothing. */
export function useOverlayContent(
  clip: OverlayClip,
  prefs: OverlayPrefs,
  heartRates: HeartRateSample[],
): OverlayContent {
  const { mode, style, shape, hideRouteEnds, metrics } = prefs;
  const unitSystem = useAppSelector(selectUnitSystem);
  const { uses24HourClock } = useAppSelector(selectLocale);
  const hasBrand = isBrandDrawn(prefs, useAppSelector(selectIsPro));
  const attributionBox = getAttributionBox(shape, prefs.sizePct);

  const geometry = useMemo(
    () => buildMapGeometry(clip, { mode, style, shape, hideRouteEnds }, attributionBox),
    [clip, mode, style, shape, hideRouteEnds, attributionBox],
  );
  const baseMap = useBaseMap(geometry);
  const images = baseMap.status === 'ready' ? baseMap.images : null;
  const mapLayers = useMemo(() => buildMapLayers(clip, geometry, images), [clip, geometry, images]);
  const series = useMemo(
    () => buildMetricSeries(clip, metrics, { heartRates, unitSystem, uses24HourClock }),
    [clip, metrics, heartRates, unitSystem, uses24HourClock],
  );
  const panel = useMemo(() => layoutPanel(series, hasBrand, shape), [series, hasBrand, shape]);
  return { geometry, baseMap, mapLayers, series, panel };
}
