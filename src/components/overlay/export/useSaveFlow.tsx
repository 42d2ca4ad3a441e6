import { useState, type ReactElement } from 'react';
import { selectNetworkType } from '../../../store/deviceSlice';
import { useAppSelector, useServices } from '../../../store/hooks';
import type { ExportOutcome } from '../../../store/overlay/exportOverlay';
import { useGetOriginalInfoQuery } from '../../../store/overlay/originalQueries';
import { useToast } from '../../common/ToastProvider';
import { useExportGate } from '../../unlocks/useExportGate';
import { describeSavedExport } from './exportMessages';
import { ExportReviewSheet, type ExportReviewSheetProps } from './ExportReviewSheet';

export interface SaveFlow {
  requestSave: () => void;
  /** The caller renders this. */
  sheets: ReactElement;
}

/** The unlock gate, then Export Review, then the toast. */
export function useSaveFlow(reviewProps: Omit<ExportReviewSheetProps, 'onClosed'>): SaveFlow {
  const { haptics } = useServices();
  const showToast = useToast();
  const { requestExport, unlockSheet } = useExportGate(reviewProps.clip.workout);
  const [isReviewing, setIsReviewing] = useState(false);
  const { currentData: original } = useGetOriginalInfoQuery(reviewProps.item.assetId);
  const isOffline = useAppSelector(selectNetworkType) === 'offline';
  const openReview = (): void => setIsReviewing(true);
  // A save that cannot happen says so before it costs an unlock. The export checks the lock again.
  const requestSave = (): void =>
    isOffline && original?.isCloudOnly ? openReview() : requestExport(openReview);

  const handleReviewClosed = (outcome: ExportOutcome | null): void => {
    setIsReviewing(false);
    if (outcome?.status === 'saved') {
      haptics.trigger('success');
      showToast(describeSavedExport(outcome, reviewProps.item.type));
    } else if (outcome?.status === 'locked') {
      requestExport(openReview);
    }
  };

  const sheets = (
    <>
      {isReviewing && <ExportReviewSheet {...reviewProps} onClosed={handleReviewClosed} />}
      {unlockSheet}
    </>
  );
  return { requestSave, sheets };
}
