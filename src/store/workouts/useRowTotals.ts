import { useEffect, useMemo, useState } from 'react';
import type { Workout } from '../../domain/types';
import { useGetTotalsQuery } from '../healthQueries';
import { useServices } from '../hooks';

/** A row that scrolls past sooner than this spends none of Health Connect's quota. */
const TOTALS_DELAY_MS = 150;

/** Returns `workout` with its totals, which are loaded where the list pages lack them. */
export function useRowTotals(workout: Workout): Workout {
  const { listIncludesTotals } = useServices().healthSource;
  const [settledId, setSettledId] = useState<string | null>(null);
  useEffect(() => {
    if (!listIncludesTotals) {
      const timer = setTimeout(() => setSettledId(workout.id), TOTALS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [listIncludesTotals, workout.id]);

  const { currentData: totals } = useGetTotalsQuery(workout.id, { skip: settledId !== workout.id });
  return useMemo(() => (totals ? { ...workout, ...totals } : workout), [workout, totals]);
}
