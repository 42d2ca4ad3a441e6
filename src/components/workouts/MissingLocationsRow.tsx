import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatWorkoutTitle, toWorkoutTime } from '../../domain/format/dates';
import { formatMediaCount } from '../../domain/format/text';
import type { WorkoutTally } from '../../store/workouts/mediaIndexSelectors';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { CountedThumbnail } from './CountedThumbnail';
import { WorkoutBadge } from './WorkoutBadge';
import { rowStyles } from './WorkoutRow';

export interface MissingLocationsRowProps extends WorkoutTally {
  onPress: () => void;
}

export function MissingLocationsRow({
  workout,
  tally,
  onPress,
}: MissingLocationsRowProps): ReactElement {
  const title = formatWorkoutTitle(workout);
  const date = formatDate(toWorkoutTime(workout));
  const count = formatMediaCount(tally.items);
  return (
    <Touchable
      aria-label={`${title}, ${date}, ${count} without a location`}
      onPress={() => onPress()}
      style={[cardStyles.card, rowStyles.row]}
    >
      <WorkoutBadge workout={workout} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color={colors.muted}>
          {date}
        </AppText>
        <AppText variant="captionStrong" color={colors.warning}>
          {count}
        </AppText>
      </View>
      <View style={styles.trailing}>
        <CountedThumbnail tally={tally} />
        <ChevronRight size={18} color={colors.muted} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.xs,
  },
});
