import type { OverlayStyle } from '../../../domain/overlay/prefs';
import { colors } from '../../../theme/colors';

export interface RouteColors {
  casing: string;
  covered: string;
  remaining: string;
}

/** Opaque, because the images of neighbouring tiles overlap. */
export const ROUTE_COLORS: Record<OverlayStyle, RouteColors> = {
  standard: { casing: '#FFFFFF', covered: '#26803F', remaining: '#7D8791' },
  satellite: { casing: '#14201A', covered: '#A9F0A2', remaining: '#F2F5F3' },
  muted: { casing: colors.mapCasing, covered: '#9BDC96', remaining: '#97A19F' },
  routeOnly: { casing: '#1A1F20', covered: '#9BDC96', remaining: '#E4E9E7' },
};

/** Over pure white, this leaves white text a contrast of 7 and the labels 5. */
export const GLASS = { color: '#0D1112', opacity: 0.7 } as const;

export const OVERLAY_TEXT_COLORS = {
  value: colors.title,
  label: '#D9DFDC',
  brandIcon: '#9BDC96',
} as const;
