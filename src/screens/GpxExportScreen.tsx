import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { RoutedWorkoutLoader } from '../components/common/WorkoutLoader';
import { GpxOptionsForm } from '../components/gpx/GpxOptionsForm';
import { MapPanelLayout } from '../components/gpx/MapPanelLayout';
import { RouteMap } from '../components/map/RouteMap';
import { formatWorkoutTitle } from '../domain/format/dates';
import type { GpxOptions } from '../domain/gpx/serializeGpx';
import type { ScreenPropsOf } from '../navigation/types';

const TITLE = 'Export GPX';
const DEFAULT_OPTIONS: GpxOptions = { includeTimestamps: true, includeElevation: true };

export function GpxExportScreen({ route, navigation }: ScreenPropsOf<'GpxExport'>): ReactElement {
  const { workoutId } = route.params;
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  return (
    <RoutedWorkoutLoader workoutId={workoutId} title={TITLE}>
      {({ workout, track }) => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={formatWorkoutTitle(workout)} />
          <MapPanelLayout
            map={<RouteMap track={track} style={StyleSheet.absoluteFill} />}
            actions={
              <Button
                label="Review and share"
                onPress={() => navigation.navigate('GpxReview', { workoutId, options })}
              />
            }
          >
            <GpxOptionsForm
              workout={workout}
              track={track}
              options={options}
              onChange={setOptions}
            />
          </MapPanelLayout>
        </Screen>
      )}
    </RoutedWorkoutLoader>
  );
}
