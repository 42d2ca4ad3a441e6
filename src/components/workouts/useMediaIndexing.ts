import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { observerAdded, observerRemoved } from '../../store/workouts/mediaIndexSlice';

/** Keeps media counts and missing locations up to date while the calling screen has focus. */
export function useMediaIndexing(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(observerAdded());
      return () => {
        dispatch(observerRemoved());
      };
    }, [dispatch]),
  );
}
