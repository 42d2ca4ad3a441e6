import { useEffect, useState } from 'react';

/** A row that scrolls past sooner than this reads nothing, which saves Health Connect's quota. */
const SETTLE_DELAY_MS = 150;

/** True once a recycled row has shown `workoutId` long enough to load its details. */
export function useIsRowSettled(workoutId: string, isEnabled: boolean): boolean {
  const [settledId, setSettledId] = useState<string | null>(null);
  useEffect(() => {
    if (isEnabled) {
      const timer = setTimeout(() => setSettledId(workoutId), SETTLE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isEnabled, workoutId]);
  return settledId === workoutId;
}
