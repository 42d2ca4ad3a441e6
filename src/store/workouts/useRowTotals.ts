import type { Workout, WorkoutTotals } from '../../domain/types';
import { healthApi } from '../healthQueries';
import { useServices } from '../hooks';
import { useIsRowSettled } from './useIsRowSettled';

/**
 * The workout's totals, or null while they load where the list pages lack them. After a failure
 * they are the listed ones, which are null.
 */
export function useRowTotals(workout: Workout): WorkoutTotals | null {
  const { listIncludesTotals } = useServices().healthSource;
  const isSettled = useIsRowSettled(workout.id, !listIncludesTotals);
  const { getTotals } = healthApi.endpoints;
  getTotals.useQuerySubscription(workout.id, { skip: !isSettled });
  const { currentData, isError } = getTotals.useQueryState(workout.id, {
    skip: listIncludesTotals,
  });
  return listIncludesTotals ? workout : currentData ?? (isError ? workout : null);
}
