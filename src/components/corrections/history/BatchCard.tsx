import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BatchSummary } from '../../../domain/corrections/journal';
import { formatClockTime, formatDate, formatDatedWorkoutTitle } from '../../../domain/format/dates';
import { formatInteger } from '../../../domain/format/quantities';
import { formatCount } from '../../../domain/format/text';
import { selectIsWriting } from '../../../store/corrections/correctionsSlice';
import { selectLocale } from '../../../store/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { activityColors, colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { ACTIVITY_ICONS } from '../../common/activityIcons';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconTile } from '../../common/IconTile';
import { Tag } from '../../common/Tag';
import { Touchable } from '../../common/Touchable';
import { ThumbnailStrip } from '../ThumbnailStrip';

export interface BatchCardProps {
  batch: BatchSummary;
  isExpanded: boolean;
  onToggle: () => void;
  onUndo: () => void;
}

export function BatchCard({ batch, isExpanded, onToggle, onUndo }: BatchCardProps): ReactElement {
  const { uses24HourClock } = useAppSelector(selectLocale);
  const isWriting = useAppSelector(selectIsWriting);
  const { workout, entryCount, undoneCount } = batch;
  const createdAt = moment(batch.createdAt);
  const title = formatDatedWorkoutTitle(workout);
  const caption = [
    `${formatCount(entryCount, 'location')} changed ${formatDate(createdAt)}`,
    formatClockTime(createdAt, uses24HourClock),
  ].join(', ');
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.heading}>
        <IconTile
          icon={ACTIVITY_ICONS[workout.activityType]}
          color={activityColors[workout.activityType]}
        />
        <View style={styles.titles}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color={colors.muted}>
            {caption}
          </AppText>
          {undoneCount > 0 && undoneCount < entryCount && (
            <AppText variant="caption" color={colors.body}>
              {formatInteger(undoneCount)} undone
            </AppText>
          )}
        </View>
        <Chevron size={20} color={colors.muted} />
      </Touchable>
      <View style={styles.footer}>
        <ThumbnailStrip assetIds={batch.coverAssetIds} totalCount={entryCount} />
        {undoneCount === entryCount ? (
          <Tag icon={Undo2} label="Undone" />
        ) : (
          <Button
            label="Undo"
            accessibilityLabel={`Undo all of ${title}`}
            variant="secondary"
            size="pill"
            isDisabled={isWriting}
            onPress={onUndo}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
