import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type ExportedFilePayload = {
  uri: string;
  bytes: number;
  width: number;
  height: number;
  usedEncoderFallback: boolean;
};

export type ExportProgressPayload = { exportId: string; fraction: number };

export interface Spec extends TurboModule {
  getMaxPhotoPixelCount(): number;
  /**
   * `requestJson` is an `ExportRequest`, with `captureTimeMs` in place of `captureTime`. Resolves
   * with null after `cancelExport`.
   */
  exportOverlay(exportId: string, requestJson: string): Promise<ExportedFilePayload | null>;
  cancelExport(exportId: string): void;
  readonly onProgress: CodegenTypes.EventEmitter<ExportProgressPayload>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PacepinOverlayExporter');
