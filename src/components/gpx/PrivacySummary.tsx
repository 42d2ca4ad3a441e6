import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { formatQuantity, formatSeparation } from '../../domain/format/quantities';
import { hasElevation, type GpxOptions } from '../../domain/gpx/serializeGpx';
import { HIDDEN_END_RADIUS_M } from '../../domain/route/trimming';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/settings';
import { colors } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import type { RoutedWorkout } from '../common/WorkoutLoader';
import { RouteEndRow } from './RouteEndRow';

export interface PrivacySummaryProps extends RoutedWorkout {
  options: GpxOptions;
  canTrim: boolean;
}

/** What the file would reveal. */
export function PrivacySummary({
  workout,
  track,
  options,
  canTrim,
}: PrivacySummaryProps): ReactElement {
  const unitSystem = useAppSelector(selectUnitSystem);
  const radius = formatQuantity(formatSeparation(HIDDEN_END_RADIUS_M, unitSystem));
  const trimmingNote = canTrim
    ? `Sharing without them leaves out the highlighted ${radius} at each end.`
    : `This route is too short to share without the ${radius} at each end.`;
  const timesNote = options.includeTimestamps
    ? 'The file includes the time at every point.'
    : 'The file has no times, so activity sites may refuse it. Its name still shows the date.';
  const elevationNote =
    options.includeElevation && hasElevation(track) ? 'Elevation is included.' : 'No elevation.';
  return (
    <>
      <Banner
        tone="warning"
        icon={ShieldAlert}
        title="Your start and end can show where you live"
        message={trimmingNote}
      />
      <ListGroup>
        <RouteEndRow workout={workout} track={track} end="start" />
        <RouteEndRow workout={workout} track={track} end="end" />
      </ListGroup>
      <AppText variant="caption" color={colors.muted}>
        {`Anyone with this file can see your exact route. ${timesNote} ${elevationNote}`}
      </AppText>
    </>
  );
}
