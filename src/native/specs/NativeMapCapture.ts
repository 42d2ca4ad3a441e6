import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type CapturePayload = {
  /** A PNG in the temporary directory. */
  uri: string;
  width: number;
  height: number;
  /** True when the top three quarters of the image are one colour. */
  isBlank: boolean;
};

export interface Spec extends TurboModule {
  hasMapsKey(): boolean;
  /** Captures the mounted Google map inside the view whose `nativeID` prop is `nativeId`. */
  captureMapView(nativeId: string): Promise<CapturePayload>;
  /** Null on Android, where Google Play services shows the notices. */
  getLegalNotices(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PacepinMapCapture');
