import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideWindow } from '../components/common/useIsWideWindow';
import { DetailPane } from '../components/detail/DetailPane';
import { clampNumber } from '../domain/math';
import { WorkoutsScreen } from '../screens/WorkoutsScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOpenWorkoutId, workoutSelected } from '../store/selectionSlice';
import {
  selectHasWorkouts,
  selectLoadState,
  selectWorkoutById,
  selectWorkouts,
} from '../store/workouts/workoutsSlice';
import { colors } from '../theme/colors';

/** The list alone, or in a wide window the list beside the open workout, at first the newest. */
export function WorkoutsTab(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // An empty, denied or failed list has no workout to open, so its status takes both panes.
  const canOpenWorkout = useAppSelector(
    state => selectHasWorkouts(state) || selectLoadState(state).status === 'loading',
  );
  const isSplit = useIsWideWindow() && canOpenWorkout;
  const insets = useSafeAreaInsets();
  const listWidth = insets.left + clampNumber(useWindowDimensions().width * 0.33, 320, 400);
  const listInsets = useMemo(() => (isSplit ? { ...insets, right: 0 } : insets), [isSplit, insets]);
  const detailInsets = useMemo(() => ({ ...insets, left: 0 }), [insets]);
  const paneWorkout = useAppSelector(state =>
    isSplit
      ? selectWorkoutById(state, selectOpenWorkoutId(state) ?? '') ?? selectWorkouts(state).at(0)
      : undefined,
  );

  const openWorkout = useCallback(
    (workoutId: string) => {
      dispatch(workoutSelected(workoutId));
      if (!isSplit) {
        navigation.navigate('WorkoutDetail', { workoutId });
      }
    },
    [dispatch, isSplit, navigation],
  );

  return (
    <View style={styles.panes}>
      <View style={isSplit ? { width: listWidth } : styles.fill}>
        <SafeAreaInsetsContext value={listInsets}>
          <WorkoutsScreen
            selectedWorkoutId={paneWorkout?.id ?? null}
            onSelectWorkout={openWorkout}
          />
        </SafeAreaInsetsContext>
      </View>
      {isSplit && (
        <View style={[styles.fill, styles.detailPane]}>
          <SafeAreaInsetsContext value={detailInsets}>
            <DetailPane workout={paneWorkout} />
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  detailPane: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
});
