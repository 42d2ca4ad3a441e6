import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITIES } from '../../domain/activities';
import type { ActivityType } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActivityTypes } from '../../store/workouts/listSelectors';
import { activityToggled, filterChanged, selectFilter } from '../../store/workouts/workoutsSlice';
import { activityColors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { ACTIVITY_ICONS } from '../common/activityIcons';
import { Chip } from '../common/Chip';
import { ListGroup } from '../common/ListGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';

const REQUIREMENTS = {
  requiresRoute: { icon: Route, label: 'Has route', description: 'Recorded with GPS' },
  requiresMedia: {
    icon: Images,
    label: 'Has media',
    description: 'Photos or videos taken on the way',
  },
};

/** Each control selects its own value, so a change renders that control alone. */
export function FilterControls(): ReactElement {
  const activityTypes = useAppSelector(selectActivityTypes);
  return (
    <>
      <View style={styles.activities}>
        <SectionHeader title="Activity" />
        <View style={chipStyles.chips}>
          {activityTypes.map(type => (
            <ActivityChip key={type} type={type} />
          ))}
        </View>
      </View>
      <ListGroup>
        <RequirementSwitch name="requiresRoute" />
        <RequirementSwitch name="requiresMedia" />
      </ListGroup>
    </>
  );
}

function ActivityChip({ type }: { type: ActivityType }): ReactElement {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => selectFilter(state).activityTypes.includes(type));
  return (
    <Chip
      label={ACTIVITIES[type].label}
      icon={ACTIVITY_ICONS[type]}
      color={activityColors[type]}
      isSelected={isSelected}
      onPress={() => dispatch(activityToggled(type))}
    />
  );
}

function RequirementSwitch({ name }: { name: keyof typeof REQUIREMENTS }): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectFilter(state)[name]);
  return (
    <SwitchRow
      {...REQUIREMENTS[name]}
      isOn={isOn}
      onChange={value => dispatch(filterChanged({ [name]: value }))}
    />
  );
}

export const chipStyles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});

const styles = StyleSheet.create({
  activities: { gap: spacing.xs },
});
