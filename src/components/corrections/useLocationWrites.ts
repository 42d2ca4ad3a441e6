import type { CorrectionBatch } from '../../domain/corrections/journal';
import type { SelectableItem } from '../../domain/corrections/review';
import type { Workout } from '../../domain/types';
import { getErrorCode } from '../../services/ServiceError';
import { applyCorrections } from '../../store/corrections/applyCorrections';
import { undoCorrections } from '../../store/corrections/undoCorrections';
import type { WriteReport } from '../../store/corrections/writeTypes';
import { useAppDispatch, useServices } from '../../store/hooks';
import { describeError } from '../common/errorMessages';
import { useToast } from '../common/ToastProvider';
import { countOutcomes, describeReport } from './writeMessages';

export interface LocationWrites {
  startApply: (workout: Workout, confirmedItems: SelectableItem[]) => void;
  startUndo: (batch: CorrectionBatch, assetId?: string) => void;
}

/** Each write ends in a toast, also when the user has left the screen. */
export function useLocationWrites(): LocationWrites {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const showToast = useToast();

  const showReport = (report: WriteReport): void => {
    const toast = describeReport(report);
    const canUndo = report.kind === 'apply' && countOutcomes(report, 'written') > 0;
    const undoAction = { label: 'Undo', onPress: () => startUndo(report.batch) };
    showToast({ ...toast, action: canUndo ? undoAction : undefined });
    if (toast.tone === 'success') {
      haptics.trigger('success');
    }
  };
  const showError = (error: unknown): void => {
    const message = `Nothing was changed. ${describeError(getErrorCode(error))}`;
    showToast({ tone: 'error', message });
  };
  const startUndo: LocationWrites['startUndo'] = (batch, assetId) => {
    dispatch(undoCorrections(batch, assetId)).then(showReport, showError);
  };
  const startApply: LocationWrites['startApply'] = (workout, confirmedItems) => {
    dispatch(applyCorrections(workout, confirmedItems)).then(showReport, showError);
  };
  return { startApply, startUndo };
}
