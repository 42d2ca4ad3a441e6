import type { ReactElement } from 'react';
import type { Workout } from '../../domain/types';

export interface ExportGate {
  /** Calls `onAllowed` now if export is allowed, else after the user unlocks or buys Pro. */
  requestExport: (onAllowed: () => void) => void;
  /** The caller renders this. */
  unlockSheet: ReactElement | null;
}

export function useExportGate(_workout: Workout): ExportGate {
  return { requestExport: onAllowed => onAllowed(), unlockSheet: null };
}
