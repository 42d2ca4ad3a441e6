import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { TimelineState } from '../../store/mediaQueries';
import { colors } from '../../theme/colors';
import { describeError } from '../common/errorMessages';
import { LoadingView, StatusView } from '../common/StatusView';
import { useMediaAccessActions } from '../common/useMediaAccessActions';

export interface MediaStatusViewProps {
  state: Exclude<TimelineState, { status: 'ready' }>;
}

/** Fills a screen whose photos are loading, not allowed or unreadable. */
export function MediaStatusView({ state }: MediaStatusViewProps): ReactElement {
  const { allowAccess } = useMediaAccessActions();
  switch (state.status) {
    case 'loading':
      return <LoadingView label="Finding your photos" />;
    case 'noAccess':
      return (
        <StatusView
          icon={Images}
          title="Pacepin can’t see your photos"
          message="Allow photo access to find what you shot on the way. Nothing changes until you confirm."
          action={allowAccess}
        />
      );
    case 'error':
      return (
        <StatusView
          icon={TriangleAlert}
          iconColor={colors.error}
          title="Couldn’t load your photos"
          message={describeError(state.errorCode)}
          action={{ label: 'Try again', onPress: state.retry }}
        />
      );
  }
}
