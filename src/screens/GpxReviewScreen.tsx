import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import type { LucideIcon } from 'lucide-react-native';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { RoutedWorkoutLoader, type RoutedWorkout } from '../components/common/WorkoutLoader';
import { MapPanelLayout } from '../components/gpx/MapPanelLayout';
import { PrivacyMap } from '../components/gpx/PrivacyMap';
import { PrivacySummary } from '../components/gpx/PrivacySummary';
import { useGpxShare } from '../components/gpx/useGpxShare';
import { useExportGate } from '../components/unlocks/useExportGate';
import { getGpxFileName, type GpxOptions } from '../domain/gpx/serializeGpx';
import type { RouteTrack } from '../domain/route/track';
import { trimRouteEnds } from '../domain/route/trimming';
import type { ScreenPropsOf } from '../navigation/types';

const TITLE = 'Privacy review';
/** This screen and the options below it. */
const GPX_SCREEN_COUNT = 2;

export function GpxReviewScreen({ route, navigation }: ScreenPropsOf<'GpxReview'>): ReactElement {
  const { workoutId, options } = route.params;
  const handleShared = (): void => {
    if (navigation.isFocused()) {
      navigation.pop(GPX_SCREEN_COUNT);
    }
  };
  return (
    <RoutedWorkoutLoader workoutId={workoutId} title={TITLE}>
      {content => <GpxReview {...content} options={options} onShared={handleShared} />}
    </RoutedWorkoutLoader>
  );
}

interface GpxReviewProps extends RoutedWorkout {
  options: GpxOptions;
  onShared: () => void;
}

function GpxReview({ workout, track, options, onShared }: GpxReviewProps): ReactElement {
  const trimmedTrack = useMemo(() => trimRouteEnds(track), [track]);
  const { requestExport, unlockSheet } = useExportGate(workout);
  const { activeTrack, shareTrack } = useGpxShare(workout, options, onShared);

  // Both choices look the same: neither is a default.
  const renderChoice = (
    label: string,
    icon: LucideIcon,
    choice: RouteTrack | null,
  ): ReactElement => (
    <Button
      label={label}
      icon={icon}
      isBusy={activeTrack !== null && activeTrack === choice}
      isDisabled={choice === null || (activeTrack !== null && activeTrack !== choice)}
      onPress={() => choice && requestExport(() => shareTrack(choice))}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={getGpxFileName(workout)} />
      <MapPanelLayout
        map={<PrivacyMap track={track} trimmedTrack={trimmedTrack} />}
        actions={
          <>
            {renderChoice('Share full route', Share, track)}
            {renderChoice('Share without start and end', Scissors, trimmedTrack)}
          </>
        }
      >
        <PrivacySummary
          workout={workout}
          track={track}
          options={options}
          canTrim={trimmedTrack !== null}
        />
      </MapPanelLayout>
      {unlockSheet}
    </Screen>
  );
}
