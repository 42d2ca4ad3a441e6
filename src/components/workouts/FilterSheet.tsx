import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/format/text';
import { NO_FILTER } from '../../domain/workouts/filter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFilteredWorkoutCount } from '../../store/workouts/listSelectors';
import {
  filterChanged,
  selectHasWorkouts,
  selectIsFiltered,
} from '../../store/workouts/workoutsSlice';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { FilterControls } from './FilterControls';

/** The filter button and the sheet that it opens. Each change applies to the list at once. */
export function FilterSheet(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <View>
      <FilterButton onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title="Filter workouts"
        actions={<FilterActions onDone={closeSheet} />}
        onClosed={closeSheet}
      >
        <FilterControls />
      </Sheet>
    </View>
  );
}

function FilterButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const hasWorkouts = useAppSelector(selectHasWorkouts);
  const isFiltered = useAppSelector(selectIsFiltered);
  return hasWorkouts ? (
    <IconButton
      icon={SlidersHorizontal}
      accessibilityLabel="Filter workouts"
      isActive={isFiltered}
      onPress={onPress}
    />
  ) : null;
}

function FilterActions({ onDone }: { onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const isFiltered = useAppSelector(selectIsFiltered);
  const workoutCount = useAppSelector(selectFilteredWorkoutCount);
  return (
    <>
      <Button
        label={workoutCount > 0 ? `Show ${formatCount(workoutCount, 'workout')}` : 'Done'}
        onPress={onDone}
      />
      <Button
        label="Reset"
        variant="quiet"
        isDisabled={!isFiltered}
        onPress={() => dispatch(filterChanged(NO_FILTER))}
      />
    </>
  );
}
