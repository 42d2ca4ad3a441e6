import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View, useWindowDimensions } from 'react-native';
import { formatCount } from '../../domain/format/text';
import type { WorkoutFilter } from '../../domain/workouts/filter';
import { formatMonth, type WorkoutListItem } from '../../domain/workouts/listItems';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectFilteredWorkoutCount,
  selectIsListLoading,
  selectListItems,
} from '../../store/workouts/listSelectors';
import { refreshLibrary } from '../../store/workouts/refreshing';
import { selectFilter, selectLoadState } from '../../store/workouts/workoutsSlice';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { SectionHeader } from '../common/SectionHeader';
import { StatusContent } from '../common/StatusView';
import { LimitedHistoryNotice } from './HealthNotices';
import { useEmptyListStatus } from './useEmptyListStatus';
import { WorkoutListHeader } from './WorkoutListHeader';
import { WorkoutRow } from './WorkoutRow';
import { WorkoutSkeletons } from './WorkoutSkeletons';

/** A new workout or a notice must appear on screen, not above the first visible row. */
const UNANCHORED = { disabled: true };
/** About the height of the title, a status and the tab bar. Half of the rest goes above the status. */
const STATUS_RESERVED_HEIGHT = 600;

export interface WorkoutListProps {
  selectedWorkoutId: string | null;
  onSelectWorkout: (workoutId: string) => void;
}

/**
 * A filter control responds first, and the rows follow a frame later. `useDeferredValue` is unsafe
 * here: FlashList drops layouts during render, and throws if a row's `onLayout` precedes the commit.
 */
export function WorkoutList(props: WorkoutListProps): ReactElement {
  const filter = useAppSelector(selectFilter);
  const [appliedFilter, setAppliedFilter] = useState(filter);
  useEffect(() => {
    // The first callback runs before the control's own frame is painted.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setAppliedFilter(filter));
    });
    return () => cancelAnimationFrame(frameId);
  }, [filter]);
  return <FilteredList {...props} filter={appliedFilter} />;
}

const FilteredList = memo(function FilteredFlashList({
  filter,
  selectedWorkoutId,
  onSelectWorkout,
}: WorkoutListProps & { filter: WorkoutFilter }): ReactElement {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<WorkoutListItem>>(null);
  const items = useAppSelector(state => selectListItems(state, filter));
  const isRefreshing = useAppSelector(state => {
    const load = selectLoadState(state);
    return load.status === 'loading' && load.isRefreshing;
  });

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<WorkoutListItem>): ReactElement =>
      item.type === 'month' ? (
        <View style={styles.month}>
          <SectionHeader
            title={formatMonth(item.monthIndex)}
            detail={formatCount(item.workoutCount, 'workout')}
          />
        </View>
      ) : (
        <WorkoutRow
          workout={item.workout}
          showsSource={item.isOverlapping}
          isSelected={item.workout.id === selectedWorkoutId}
          onSelect={onSelectWorkout}
        />
      ),
    [selectedWorkoutId, onSelectWorkout],
  );

  return (
    <FlashList
      ref={listRef}
      testID="workout-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={UNANCHORED}
      ListHeaderComponent={<WorkoutListHeader filter={filter} />}
      ListEmptyComponent={EmptyList}
      ListFooterComponent={ListFooter}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => dispatch(refreshLibrary())}
          tintColor={colors.action}
          colors={[colors.action]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  );
});

function EmptyList(): ReactElement {
  const status = useEmptyListStatus();
  const { height, fontScale } = useWindowDimensions();
  const paddingTop = Math.max(height - STATUS_RESERVED_HEIGHT * fontScale, 0) / 2;
  return status ? (
    <View style={{ paddingTop }}>
      <StatusContent {...status} />
    </View>
  ) : (
    <View style={styles.month}>
      <WorkoutSkeletons rowCount={6} accessibilityLabel="Loading workouts" />
    </View>
  );
}

function ListFooter(): ReactElement {
  const isLoadingMore = useAppSelector(
    state => selectIsListLoading(state) && selectFilteredWorkoutCount(state) > 0,
  );
  return (
    <View style={styles.footer}>
      {isLoadingMore ? (
        <WorkoutSkeletons rowCount={1} accessibilityLabel="Loading more workouts" />
      ) : (
        <LimitedHistoryNotice />
      )}
    </View>
  );
}

function getItemKey(item: WorkoutListItem): string {
  return item.type === 'month' ? `month/${item.monthIndex}` : item.workout.id;
}

function getItemType(item: WorkoutListItem): string {
  return item.type;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  month: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingBottom: spacing.lg },
});
