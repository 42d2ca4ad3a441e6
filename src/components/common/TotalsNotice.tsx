import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { getErrorCode } from '../../services/ServiceError';
import { useGetTotalsQuery } from '../../store/healthQueries';
import { useServices } from '../../store/hooks';
import { Banner } from './Banner';
import { describeError } from './errorMessages';

export interface TotalsNoticeProps {
  workoutId: string;
}

/** Totals that failed to load would otherwise look like metrics that were not recorded. */
export function TotalsNotice({ workoutId }: TotalsNoticeProps): ReactElement | null {
  const { listIncludesTotals } = useServices().healthSource;
  const { currentData, error, isError, refetch } = useGetTotalsQuery(workoutId, {
    skip: listIncludesTotals,
  });
  if (!isError || currentData) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon={TriangleAlert}
      title="Couldn’t load this workout’s totals"
      message={describeError(getErrorCode(error))}
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}
