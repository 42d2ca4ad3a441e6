import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACTIVITIES } from '../../domain/activities';
import { NO_FILTER, toggleActivityType, type WorkoutFilter } from '../../domain/workouts/filter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { filterChanged, selectFilter } from '../../store/workouts/workoutsSlice';
import { activityColors, colors } from '../../theme/colors';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { chipStyles } from './FilterSheet';

/** One chip for each active filter. Pressing a chip removes that filter. */
export function ActiveFilters(): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  const renderChip = (label: string, color: string, nextFilter: WorkoutFilter): ReactElement => (
    <Chip
      key={label}
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      color={color}
      trailingIcon={X}
      onPress={() => dispatch(filterChanged(nextFilter))}
    />
  );
  return (
    <View style={chipStyles.chips}>
      {filter.activityTypes.map(type =>
        renderChip(ACTIVITIES[type].label, activityColors[type], toggleActivityType(filter, type)),
      )}
      {filter.requiresRoute &&
        renderChip('Has route', colors.action, { ...filter, requiresRoute: false })}
      {filter.requiresMedia &&
        renderChip('Has media', colors.action, { ...filter, requiresMedia: false })}
      <Button
        label="Clear all"
        variant="link"
        size="inline"
        onPress={() => dispatch(filterChanged(NO_FILTER))}
      />
    </View>
  );
}
