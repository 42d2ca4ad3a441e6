import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { HeartRateSample, Workout, WorkoutTotals } from '../domain/types';
import { api } from './api';

export const healthApi = api.injectEndpoints({
  endpoints: build => ({
    getTotals: build.query<WorkoutTotals, string>({
      query: workoutId => services => services.healthSource.getTotals(workoutId),
      providesTags: ['Health'],
      // Each call counts against Health Connect's quota.
      keepUnusedDataFor: 900,
    }),
    getHeartRate: build.query<HeartRateSample[], string>({
      query: workoutId => services => services.healthSource.getHeartRate(workoutId),
      providesTags: ['Health'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetTotalsQuery, useGetHeartRateQuery } = healthApi;

/** Returns `workout` with the totals that its list page lacks, once they have loaded. */
export function useWorkoutWithTotals(workout: Workout): Workout {
  const { currentData: totals } = useGetTotalsQuery(workout.id);
  return useMemo(() => {
    const workoutWithTotals = { ...workout, ...totals };
    // Screens derive their content from the workout, so an unchanged one keeps its identity.
    return shallowEqual(workoutWithTotals, workout) ? workout : workoutWithTotals;
  }, [workout, totals]);
}
