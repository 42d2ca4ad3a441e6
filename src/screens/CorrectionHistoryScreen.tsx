import History from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { Screen, ScreenFooter } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LoadingView, StatusView } from '../components/common/StatusView';
import { HistoryList } from '../components/corrections/history/HistoryList';
import { WriteProgressPanel } from '../components/corrections/WriteProgressPanel';
import type { ScreenPropsOf } from '../navigation/types';
import { selectWriteProgress } from '../store/corrections/correctionsSlice';
import { batchSummaryFormat, selectBatchSummaries } from '../store/corrections/journalRecords';
import { useAppSelector } from '../store/hooks';
import { useRecords } from '../store/persistence/useRecords';
import { colors } from '../theme/colors';

export function CorrectionHistoryScreen({
  navigation,
  route,
}: ScreenPropsOf<'CorrectionHistory'>): ReactElement {
  const workoutId = route.params?.workoutId;
  const progress = useAppSelector(selectWriteProgress);
  return (
    <Screen>
      <ScreenHeader title="Correction history" subtitle={workoutId && 'This workout'} />
      <HistoryContent
        workoutId={workoutId}
        onShowAll={() => navigation.setParams({ workoutId: undefined })}
      />
      {progress && (
        <ScreenFooter>
          <WriteProgressPanel progress={progress} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

interface HistoryContentProps {
  workoutId: string | undefined;
  onShowAll: () => void;
}

function HistoryContent({ workoutId, onShowAll }: HistoryContentProps): ReactElement {
  const { status, retry } = useRecords(batchSummaryFormat);
  const allBatches = useAppSelector(selectBatchSummaries);
  const batches = useMemo(
    () => allBatches.filter(batch => workoutId === undefined || batch.workout.id === workoutId),
    [allBatches, workoutId],
  );
  const showAllAction =
    batches.length < allBatches.length
      ? { label: 'Show all workouts', onPress: onShowAll }
      : undefined;
  if (status === 'loading') {
    return <LoadingView label="Loading your history" />;
  }
  if (status === 'error') {
    return (
      <StatusView
        icon={TriangleAlert}
        iconColor={colors.error}
        title="Couldn’t load your history"
        message="It’s still on this device. Try again in a moment."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (batches.length === 0) {
    return (
      <StatusView
        icon={History}
        title={workoutId ? 'No corrections for this workout yet' : 'No corrections yet'}
        message="Every location you change with Fix locations is kept here, so you can always put it back."
        action={showAllAction}
      />
    );
  }
  const footer = showAllAction ? <Button {...showAllAction} variant="link" /> : null;
  return <HistoryList batches={batches} footer={footer} />;
}
