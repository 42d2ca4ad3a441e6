import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITIES } from '../../domain/activities';
import { formatCount } from '../../domain/format/text';
import {
  NO_FILTER,
  isFilterActive,
  toggleActivityType,
  type WorkoutFilter,
} from '../../domain/workouts/filter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectActivityTypes,
  selectFilteredWorkoutCount,
} from '../../store/workouts/listSelectors';
import { filterChanged, selectFilter } from '../../store/workouts/workoutsSlice';
import { activityColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { ACTIVITY_ICONS } from '../common/activityIcons';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ListGroup } from '../common/ListGroup';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

export interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Each change applies to the list at once. */
export function FilterSheet({ isOpen, onClose }: FilterSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  const activityTypes = useAppSelector(selectActivityTypes);
  const workoutCount = useAppSelector(selectFilteredWorkoutCount);
  const applyFilter = (nextFilter: WorkoutFilter): void => {
    dispatch(filterChanged(nextFilter));
  };
  return (
    <Sheet
      isOpen={isOpen}
      title="Filter workouts"
      onClosed={onClose}
      actions={
        <>
          <Button
            label={workoutCount > 0 ? `Show ${formatCount(workoutCount, 'workout')}` : 'Done'}
            onPress={onClose}
          />
          <Button
            label="Reset"
            variant="quiet"
            isDisabled={!isFilterActive(filter)}
            onPress={() => applyFilter(NO_FILTER)}
          />
        </>
      }
    >
      <View style={styles.activities}>
        <SectionHeader title="Activity" />
        <View style={chipStyles.chips}>
          {activityTypes.map(type => (
            <Chip
              key={type}
              label={ACTIVITIES[type].label}
              icon={ACTIVITY_ICONS[type]}
              color={activityColors[type]}
              isSelected={filter.activityTypes.includes(type)}
              onPress={() => applyFilter(toggleActivityType(filter, type))}
            />
          ))}
        </View>
      </View>
      <ListGroup>
        <SwitchRow
          icon={Route}
          label="Has route"
          description="Recorded with GPS"
          isOn={filter.requiresRoute}
          onChange={requiresRoute => applyFilter({ ...filter, requiresRoute })}
        />
        <SwitchRow
          icon={Images}
          label="Has media"
          description="Photos or videos taken on the way"
          isOn={filter.requiresMedia}
          onChange={requiresMedia => applyFilter({ ...filter, requiresMedia })}
        />
      </ListGroup>
    </Sheet>
  );
}

export const chipStyles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});

const styles = StyleSheet.create({
  activities: { gap: spacing.xs },
});
