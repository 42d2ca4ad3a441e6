import { useState, type ReactElement } from 'react';
import { ReviewQueueEnd } from '../components/corrections/review/ReviewQueueEnd';
import { ReviewQueueFrame } from '../components/corrections/review/ReviewQueueFrame';
import { WorkoutReview } from '../components/corrections/review/WorkoutReview';
import type { ScreenPropsOf } from '../navigation/types';

export function CorrectionsScreen({
  navigation,
  route,
}: ScreenPropsOf<'Corrections'>): ReactElement {
  const { workoutId, reviewQueue } = route.params;
  const [isQueueFinished, setIsQueueFinished] = useState(false);
  if (!reviewQueue) {
    return <WorkoutReview workoutId={workoutId} />;
  }
  if (isQueueFinished) {
    return <ReviewQueueEnd workoutCount={reviewQueue.length} />;
  }
  const index = reviewQueue.indexOf(workoutId);
  const advanceQueue = (): void =>
    index + 1 < reviewQueue.length
      ? navigation.setParams({ workoutId: reviewQueue[index + 1] })
      : setIsQueueFinished(true);
  return (
    <ReviewQueueFrame index={index} workoutCount={reviewQueue.length} onAdvance={advanceQueue}>
      <WorkoutReview workoutId={workoutId} />
    </ReviewQueueFrame>
  );
}
