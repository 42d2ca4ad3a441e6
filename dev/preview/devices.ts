import type { Size } from '../../src/domain/types';

/** Window sizes in points, for the panel, browser tests and screenshots. */
export const DEVICE_SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
} satisfies Record<string, Size>;

export type DeviceName = keyof typeof DEVICE_SIZES;
