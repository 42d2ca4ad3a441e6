export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 48,
} as const;

export const radii = {
  input: 10,
  control: 12,
  card: 14,
  hero: 18,
  sheet: 20,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  tabBar: 60,
  /** The widest column of text or controls. */
  contentMaxWidth: 640,
  sheetMaxWidth: 520,
  /** Windows at least this wide lay out two panes. */
  wideBreakpoint: 700,
  /** Shorter windows get a one-line tab header and a lower tab bar. */
  shortBreakpoint: 500,
} as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
