import { useEffect, useState } from 'react';
import type { Workout, WorkoutTotals } from '../../domain/types';
import { healthApi } from '../healthQueries';
import { useServices } from '../hooks';

/** A row that scrolls past sooner than this spends none of Health Connect's quota. */
const TOTALS_DELAY_MS = 150;

/**
 * The workout's totals, or null while they load where the list pages lack them. After a failure
 * they are the listed ones, which are null.
 */
export function useRowTotals(workout: Workout): WorkoutTotals | null {
  const { listIncludesTotals } = useServices().healthSource;
  const [settledId, setSettledId] = useState<string | null>(null);
  useEffect(() => {
    if (!listIncludesTotals) {
      const timer = setTimeout(() => setSettledId(workout.id), TOTALS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [listIncludesTotals, workout.id]);

  const { getTotals } = healthApi.endpoints;
  getTotals.useQuerySubscription(workout.id, { skip: settledId !== workout.id });
  const { currentData, isError } = getTotals.useQueryState(workout.id, {
    skip: listIncludesTotals,
  });
  return listIncludesTotals ? workout : currentData ?? (isError ? workout : null);
}
