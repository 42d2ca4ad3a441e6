import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GpxOptions } from '../domain/gpx/serializeGpx';

export type AppStackParams = {
  Onboarding: undefined;
  MainTabs: undefined;
  WorkoutDetail: { workoutId: string };
  RouteMap: { workoutId: string };
  MediaViewer: { workoutId: string };
  MissingLocations: undefined;
  /** `reviewQueue` lists the workouts of a library review in order, this one included. */
  Corrections: { workoutId: string; reviewQueue?: string[] };
  CameraClock: { workoutId: string };
  CorrectionHistory: { workoutId?: string } | undefined;
  OverlayEditor: { workoutId: string; assetId: string };
  OverlayDefaults: undefined;
  GpxExport: { workoutId: string };
  GpxReview: { workoutId: string; options: GpxOptions };
  LinkAlbum: { workoutId: string };
  Paywall: undefined;
  ExportHistory: undefined;
  Privacy: undefined;
  Terms: undefined;
  Licenses: undefined;
};

export type ScreenPropsOf<Name extends keyof AppStackParams> = NativeStackScreenProps<
  AppStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppStackParams {}
  }
}
