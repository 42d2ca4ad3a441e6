import type { ActivityType } from '../domain/types';

export const colors = {
  page: '#151718',
  card: '#1E2024',
  raised: '#24272C',
  control: '#363A41',
  hairline: 'rgba(255,255,255,0.06)',
  divider: 'rgba(255,255,255,0.14)',
  outline: '#767B82',

  title: '#FFFFFF',
  body: '#BDC3CB',
  muted: '#A3A8AF',

  action: '#8DC28A',
  actionLabel: '#1A1A1A',
  actionTint: '#1A3326',
  pro: '#FFB800',
  warning: '#F0B830',
  info: '#8AA6BF',
  mismatch: '#F09A76',
  heartRate: '#EE8A9B',
  error: '#F0807C',
  errorFill: '#C23B37',
  errorTint: '#3D1A1A',

  mapLand: '#1C2523',
  mapWater: '#1B3040',
  mapCasing: '#101312',
  black: '#000000',
  scrim: 'rgba(0,0,0,0.55)',
  floatingControl: 'rgba(24,26,29,0.88)',
  transparent: 'transparent',
} as const;

const CATEGORY = {
  orange: '#E8845C',
  blue: '#5B9BF0',
  purple: '#B57AE0',
  teal: '#4ECDC4',
  pink: '#E0697E',
} as const;

export const activityColors: Record<ActivityType, string> = {
  running: CATEGORY.orange,
  walking: CATEGORY.teal,
  hiking: colors.action,
  cycling: CATEGORY.blue,
  swimming: CATEGORY.teal,
  paddling: CATEGORY.blue,
  rowing: CATEGORY.blue,
  skiing: CATEGORY.pink,
  snowboarding: CATEGORY.pink,
  skating: CATEGORY.pink,
  wheelchair: CATEGORY.orange,
  climbing: CATEGORY.orange,
  strength: CATEGORY.purple,
  yoga: CATEGORY.pink,
  other: colors.info,
};

/** `hexColor` has the form `#RRGGBB`. The default opacity is that of tinted fills. */
export function withOpacity(hexColor: string, opacity: number = 0.14): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
