import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import { formatCount } from '../../domain/format/text';
import { recoverFiles, useGetInterruptedWritesQuery } from '../../store/corrections/fileRecovery';
import { useAppDispatch } from '../../store/hooks';
import { Banner } from '../common/Banner';
import { describeError } from '../common/errorMessages';
import { useFailureToast, useToast } from '../common/ToastProvider';

/** Offers to restore files whose location write was cut short. Android only. */
export function InterruptedWritesBanner(): ReactElement | null {
  const { data: assetIds = [] } = useGetInterruptedWritesQuery();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  if (assetIds.length === 0) {
    return null;
  }
  const restoreFiles = async (): Promise<void> => {
    const result = await dispatch(recoverFiles());
    if (result.status === 'cancelled') {
      return;
    }
    const [failure] = result.failures;
    showToast(
      failure
        ? { tone: 'error', message: `Couldn’t restore. ${describeError(failure.errorCode)}` }
        : { tone: 'success', message: `${formatCount(assetIds.length, 'file')} restored` },
    );
  };
  return (
    <Banner
      icon={FileWarning}
      tone="warning"
      title={`${formatCount(assetIds.length, 'file needs', 'files need')} restoring`}
      message="Pacepin closed while saving a location. It kept a backup, so nothing is lost."
      action={{
        label: 'Restore',
        onPress: () => reportFailure(restoreFiles(), 'Couldn’t restore. Try again.'),
      }}
    />
  );
}
