import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isFilterActive } from '../../domain/workouts/filter';
import { useAppSelector } from '../../store/hooks';
import { selectFilter, selectHasWorkouts } from '../../store/workouts/workoutsSlice';
import { IconButton } from '../common/IconButton';
import { FilterSheet } from './FilterSheet';

export function FilterButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasWorkouts = useAppSelector(selectHasWorkouts);
  const isFiltered = useAppSelector(state => isFilterActive(selectFilter(state)));
  return (
    <View>
      {hasWorkouts && (
        <IconButton
          icon={SlidersHorizontal}
          accessibilityLabel="Filter workouts"
          isActive={isFiltered}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
