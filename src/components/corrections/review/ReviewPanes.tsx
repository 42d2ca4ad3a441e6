import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buildReviewItems, isSelectable } from '../../../domain/corrections/review';
import type { TimelineEntry } from '../../../domain/timeline';
import { spacing } from '../../../theme/layout';
import type { RoutedWorkout } from '../../common/WorkoutLoader';
import { MapSplitLayout } from '../MapSplitLayout';
import { EmptyReview } from './EmptyReview';
import { ReviewFooter } from './ReviewFooter';
import { ReviewMap } from './ReviewMap';
import { ReviewNotices } from './ReviewNotices';
import { ReviewRow } from './ReviewRow';
import { SelectionBar } from './SelectionBar';

export interface ReviewPanesProps extends RoutedWorkout {
  entries: TimelineEntry[];
}

/** Does not read the selection: each part that shows it subscribes by itself. */
export function ReviewPanes({ workout, track, entries }: ReviewPanesProps): ReactElement {
  const reviewItems = useMemo(
    () => buildReviewItems(workout, track, entries),
    [workout, track, entries],
  );
  const selectableItems = useMemo(() => reviewItems.filter(isSelectable), [reviewItems]);
  return (
    <MapSplitLayout
      map={<ReviewMap track={track} items={selectableItems} />}
      mapHeightFraction={0.22}
    >
      {reviewItems.length > 0 && <SelectionBar items={selectableItems} />}
      <FlashList
        data={reviewItems}
        keyExtractor={({ item }) => item.assetId}
        renderItem={({ item }) => <ReviewRow workout={workout} reviewItem={item} />}
        ListHeaderComponent={
          <ReviewNotices
            workout={workout}
            reviewItems={reviewItems}
            selectableItems={selectableItems}
          />
        }
        ListEmptyComponent={<EmptyReview workoutId={workout.id} />}
        // A banner that appears above the rows must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <ReviewFooter workout={workout} items={selectableItems} />
    </MapSplitLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
