import type { UnknownAction } from '@reduxjs/toolkit';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACTIVITIES } from '../../domain/activities';
import { NO_FILTER, type WorkoutFilter } from '../../domain/workouts/filter';
import { useAppDispatch } from '../../store/hooks';
import { activityToggled, filterChanged } from '../../store/workouts/workoutsSlice';
import { activityColors, colors } from '../../theme/colors';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { chipStyles } from './FilterControls';

export interface ActiveFiltersProps {
  filter: WorkoutFilter;
}

/** One chip for each active filter. Pressing a chip removes that filter. */
export function ActiveFilters({ filter }: ActiveFiltersProps): ReactElement {
  const dispatch = useAppDispatch();
  const renderChip = (label: string, color: string, removal: UnknownAction): ReactElement => (
    <Chip
      key={label}
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      color={color}
      trailingIcon={X}
      onPress={() => dispatch(removal)}
    />
  );
  return (
    <View style={chipStyles.chips}>
      {filter.activityTypes.map(type =>
        renderChip(ACTIVITIES[type].label, activityColors[type], activityToggled(type)),
      )}
      {filter.requiresRoute &&
        renderChip('Has route', colors.action, filterChanged({ requiresRoute: false }))}
      {filter.requiresMedia &&
        renderChip('Has media', colors.action, filterChanged({ requiresMedia: false }))}
      <Button
        label="Clear all"
        variant="link"
        size="inline"
        onPress={() => dispatch(filterChanged(NO_FILTER))}
      />
    </View>
  );
}
