import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Image from 'lucide-react-native/icons/image';
import Route from 'lucide-react-native/icons/route';
import Video from 'lucide-react-native/icons/video';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportRecord } from '../../domain/exportHistory/exportRecord';
import { formatClockTime, formatDatedWorkoutTitle } from '../../domain/format/dates';
import { formatBytes } from '../../domain/format/text';
import { selectCanReadMedia, selectLocale } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectWorkoutById } from '../../store/workouts/workoutsSlice';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { Thumbnail } from '../media/Thumbnail';

const PICTURE_SIZE = 52;

const KINDS = {
  photo: { label: 'Photo overlay', icon: Image },
  video: { label: 'Video overlay', icon: Video },
  gpx: { label: 'GPX file', icon: Route },
} as const;

export interface ExportRowProps {
  record: ExportRecord;
}

/** Opens the record's workout, while that is still in the health store. */
export function ExportRow({ record }: ExportRowProps): ReactElement {
  const { workoutId, workout, kind, outputAssetId } = record;
  const navigation = useNavigation();
  const { uses24HourClock } = useAppSelector(selectLocale);
  const canReadMedia = useAppSelector(selectCanReadMedia);
  const hasWorkout = useAppSelector(state => selectWorkoutById(state, workoutId) !== undefined);
  const time = moment(record.createdAt);
  const timeText = `${time.format('D MMM')}, ${formatClockTime(time, uses24HourClock)}`;
  return (
    <Touchable
      disabled={!hasWorkout}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId })}
      style={[cardStyles.card, styles.row]}
    >
      {outputAssetId !== null && canReadMedia ? (
        <Thumbnail assetId={outputAssetId} size={PICTURE_SIZE} isVideo={kind === 'video'} />
      ) : (
        <IconTile icon={KINDS[kind].icon} size={PICTURE_SIZE} />
      )}
      <View style={styles.text}>
        <AppText variant="label">{KINDS[kind].label}</AppText>
        <AppText variant="caption" color={colors.body}>
          {formatDatedWorkoutTitle(workout)}
        </AppText>
        <AppText variant="caption" color={colors.muted}>
          {`${kind === 'gpx' ? 'Shared' : 'Saved'} ${timeText} · ${formatBytes(record.bytes)}`}
        </AppText>
      </View>
      {hasWorkout && <ChevronRight size={18} color={colors.muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...cardStyles.listRow, padding: spacing.md },
  text: { flex: 1 },
});
