import type { RenderPlan } from '../domain/renderPlan';
import type { IsoDateTime, MediaType, Size } from '../domain/types';
import type { Cancelled, TaskOptions } from './types';

export interface ExporterCapabilities {
  /** Larger photos must be planned at a reduced `outputSize`. */
  maxPhotoPixelCount: number;
  /** False where HDR video is tone-mapped to SDR. Photos are always SDR. */
  keepsVideoHdr: boolean;
  /** False where every photo is written as JPEG. */
  keepsHeic: boolean;
}

export interface ExportRequest {
  sourceUri: string;
  mediaType: MediaType;
  plan: RenderPlan;
  /** The exporter appends the extension of the format that it writes. */
  outputBaseName: string;
  /** Written to the output. GPS metadata never is. */
  captureTime: IsoDateTime;
  utcOffsetMinutes: number;
}

export interface ExportedFile {
  status: 'completed';
  /** A temporary file. The caller passes it to `FileStorage.releaseFile`. */
  uri: string;
  bytes: number;
  size: Size;
  /** True when the encoder changed the codec or resolution. */
  usedEncoderFallback: boolean;
}

/** Composites a plan over a photo or video. It leaves no file after a failure or a cancellation. */
export interface OverlayExporter {
  readonly capabilities: ExporterCapabilities;
  exportOverlay(request: ExportRequest, options: TaskOptions): Promise<ExportedFile | Cancelled>;
}
