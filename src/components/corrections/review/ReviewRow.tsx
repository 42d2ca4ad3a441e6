import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getReviewStatus, isChecked, type ReviewItem } from '../../../domain/corrections/review';
import type { Workout } from '../../../domain/types';
import {
  proposalsDeselected,
  proposalsSelected,
  selectIsWriting,
  selectReviewedProposals,
} from '../../../store/corrections/correctionsSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/settings';
import { colors, withOpacity } from '../../../theme/colors';
import { DISABLED_OPACITY, spacing } from '../../../theme/layout';
import { cardStyles } from '../../common/Card';
import { CheckCircle } from '../../common/CheckCircle';
import { Touchable } from '../../common/Touchable';
import { ItemSummary, formatItemLabel } from '../ItemSummary';
import { useTimeFormatter } from '../useTimeFormatter';
import { describeReviewItem } from './describeReviewItem';

export interface ReviewRowProps {
  workout: Workout;
  reviewItem: ReviewItem;
}

/** Selects its own state, so that a toggle renders this row alone. */
export const ReviewRow = memo(function ReviewRowView({
  workout,
  reviewItem,
}: ReviewRowProps): ReactElement {
  const { item, timeMs, proposal } = reviewItem;
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const formatTime = useTimeFormatter(workout);
  const unitSystem = useAppSelector(selectUnitSystem);
  const isWriting = useAppSelector(selectIsWriting);
  const reviewed = useAppSelector(state => selectReviewedProposals(state)[item.assetId]);
  const status = proposal ? getReviewStatus(proposal, reviewed) : 'proposed';
  const isRowChecked = isChecked(status);
  const context = { workout, unitSystem, status, errorCode: reviewed?.errorCode };
  const summary = {
    assetId: item.assetId,
    type: item.type,
    time: formatTime(timeMs),
    ...describeReviewItem(reviewItem, context),
  };
  const toggleSelection = (): void => {
    if (proposal) {
      haptics.trigger('adjustment');
      dispatch(isRowChecked ? proposalsDeselected([proposal]) : proposalsSelected([proposal]));
    }
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isRowChecked}
      aria-label={formatItemLabel(summary)}
      disabled={!proposal || isWriting}
      onPress={toggleSelection}
      style={[
        cardStyles.card,
        styles.row,
        status === 'selected' && styles.selected,
        status === 'failed' && styles.failed,
      ]}
    >
      <View style={!proposal && styles.unselectable}>
        <CheckCircle isChecked={isRowChecked} />
      </View>
      <ItemSummary {...summary} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...cardStyles.listRow,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  selected: { borderColor: withOpacity(colors.action, 0.55) },
  failed: { borderColor: withOpacity(colors.error, 0.55) },
  unselectable: { opacity: DISABLED_OPACITY },
});
