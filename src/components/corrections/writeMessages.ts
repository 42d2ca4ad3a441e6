import type { SkipReason } from '../../domain/corrections/journal';
import { formatInteger } from '../../domain/format/quantities';
import { formatCount } from '../../domain/format/text';
import type { ServiceErrorCode } from '../../services/ServiceError';
import type { ItemOutcome, WriteReport } from '../../store/corrections/writeTypes';
import { describeError } from '../common/errorMessages';
import type { ToastMessage } from '../common/Toast';

export const SKIP_DESCRIPTIONS: Record<SkipReason, string> = {
  changedElsewhere: 'Its location has changed since, so it was left as it is.',
  correctedAgain: 'You corrected it again later. Undo that correction first.',
};

export function describeWriteError(errorCode: ServiceErrorCode): string {
  return errorCode === 'unknown' ? 'Its location couldn’t be saved.' : describeError(errorCode);
}

export function countOutcomes({ outcomes }: WriteReport, status: ItemOutcome['status']): number {
  return outcomes.filter(outcome => outcome.status === status).length;
}

/** "3 locations updated · 1 failed". */
export function describeReport(report: WriteReport): ToastMessage {
  const writtenCount = countOutcomes(report, 'written');
  const failedCount = countOutcomes(report, 'failed');
  const skippedCount = countOutcomes(report, 'skipped');
  const verb = report.kind === 'apply' ? 'updated' : 'restored';
  const parts = [
    report.isCancelled && (writtenCount > 0 ? 'Stopped' : 'Cancelled'),
    writtenCount > 0 ? `${formatCount(writtenCount, 'location')} ${verb}` : 'Nothing was changed',
    failedCount > 0 && `${formatInteger(failedCount)} failed`,
    skippedCount > 0 && `${formatInteger(skippedCount)} skipped: changed since`,
  ];
  const message = parts.filter(Boolean).join(' · ');
  if (failedCount > 0) {
    return { tone: 'error', message };
  }
  const isComplete = writtenCount > 0 && skippedCount === 0 && !report.isCancelled;
  return { tone: isComplete ? 'success' : 'info', message };
}
