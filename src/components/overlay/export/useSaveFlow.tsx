import { useState, type ReactElement } from 'react';
import { useServices } from '../../../store/hooks';
import type { ExportOutcome } from '../../../store/overlay/exportOverlay';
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
  const requestSave = (): void => requestExport(() => setIsReviewing(true));

  const handleReviewClosed = (outcome: ExportOutcome | null): void => {
    setIsReviewing(false);
    if (outcome?.status === 'saved') {
      haptics.trigger('success');
      showToast(describeSavedExport(outcome, reviewProps.item.type));
    } else if (outcome?.status === 'locked') {
      requestSave();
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
