import Clock from 'lucide-react-native/icons/clock';
import FileCode from 'lucide-react-native/icons/file-code';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { formatDistance, formatQuantity } from '../../domain/format/quantities';
import { formatCount } from '../../domain/format/text';
import { getGpxFileName, hasElevation, type GpxOptions } from '../../domain/gpx/serializeGpx';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/settings';
import { colors } from '../../theme/colors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import type { RoutedWorkout } from '../common/WorkoutLoader';

export interface GpxOptionsFormProps extends RoutedWorkout {
  options: GpxOptions;
  onChange: (options: GpxOptions) => void;
}

export function GpxOptionsForm({
  workout,
  track,
  options,
  onChange,
}: GpxOptionsFormProps): ReactElement {
  const unitSystem = useAppSelector(selectUnitSystem);
  const distance = formatDistance(workout.distanceM ?? track.totalDistanceM, unitSystem);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={FileCode}
          label={getGpxFileName(workout)}
          description={`${formatQuantity(distance)} · ${formatCount(
            track.pointCount,
            'GPS point',
          )}`}
        />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          icon={Clock}
          iconColor={options.includeTimestamps ? colors.info : colors.warning}
          label="Include timestamps"
          description={
            options.includeTimestamps
              ? 'When you passed each point'
              : 'Activity sites need timestamps'
          }
          isOn={options.includeTimestamps}
          onChange={includeTimestamps => onChange({ ...options, includeTimestamps })}
        />
        {hasElevation(track) ? (
          <SwitchRow
            icon={Mountain}
            iconColor={colors.info}
            label="Include elevation"
            description="The height recorded at each point"
            isOn={options.includeElevation}
            onChange={includeElevation => onChange({ ...options, includeElevation })}
          />
        ) : (
          <ListRow
            icon={Mountain}
            iconColor={colors.muted}
            label="No elevation to include"
            description="This route was recorded without it"
          />
        )}
      </ListGroup>
    </>
  );
}
