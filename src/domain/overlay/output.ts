import type { OriginalInfo } from '../../services/MediaLibrary';
import type { ExporterCapabilities } from '../../services/OverlayExporter';
import { toWorkoutTime } from '../format/dates';
import { EXPORT_FILE_NAME_PREFIX } from '../platform/assetExclusion';
import type { MediaSummary, Size } from '../types';
import type { OverlayClip } from './clip';

/** Typical of phone cameras. */
const JPEG_BYTES_PER_PIXEL = 0.35;
const HEIC_BYTES_PER_PIXEL = 0.2;
const VIDEO_BYTES_PER_PIXEL_SECOND = 0.7;

export type OutputDifference =
  | 'downscaled'
  | 'convertedToJpeg'
  | 'convertedCodec'
  | 'convertedToSdr'
  | 'stillImage'
  | 'realSpeed';

export interface OutputSummary {
  size: Size;
  estimatedBytes: number;
  differences: OutputDifference[];
}

/** The source's upright size, reduced for a photo that the exporter cannot hold in memory. */
export function getOutputSize(item: MediaSummary, capabilities: ExporterCapabilities): Size {
  const pixelRatio = capabilities.maxPhotoPixelCount / (item.width * item.height);
  const scale = item.type === 'photo' ? Math.min(Math.sqrt(pixelRatio), 1) : 1;
  return { width: Math.floor(item.width * scale), height: Math.floor(item.height * scale) };
}

/** The exact size when the platform reveals it, else an estimate. */
export function getOriginalBytes(item: MediaSummary, original: OriginalInfo): number {
  return original.bytes ?? estimateBytes(item, original.codec === 'heic');
}

export function summarizeOutput(
  item: MediaSummary,
  original: OriginalInfo,
  capabilities: ExporterCapabilities,
): OutputSummary {
  const size = getOutputSize(item, capabilities);
  const isPhoto = item.type === 'photo';
  const isHeicOutput = original.codec === 'heic' && capabilities.keepsHeic;
  const conditions: Record<OutputDifference, boolean> = {
    downscaled: size.width < item.width,
    convertedToJpeg: isPhoto && !isHeicOutput && !['jpeg', null].includes(original.codec),
    convertedCodec: !isPhoto && original.codec === 'other',
    convertedToSdr: original.isHdr && (isPhoto || !capabilities.keepsVideoHdr),
    stillImage: original.isLivePhoto,
    realSpeed: original.isSlowMotion,
  };
  const isSizeComparable = !conditions.downscaled && !conditions.convertedToJpeg;
  return {
    size,
    estimatedBytes: isSizeComparable
      ? getOriginalBytes(item, original)
      : estimateBytes({ ...item, ...size }, isHeicOutput),
    differences: (Object.keys(conditions) as OutputDifference[]).filter(key => conditions[key]),
  };
}

/** The prefix keeps a saved overlay from matching its own workout. */
export function getOutputBaseName({ workout, startMs }: OverlayClip): string {
  return `${EXPORT_FILE_NAME_PREFIX}${toWorkoutTime(workout, startMs).format('YYYY-MM-DD-HHmmss')}`;
}

function estimateBytes({ type, width, height, durationS }: MediaSummary, isHeic: boolean): number {
  const photoBytesPerPixel = isHeic ? HEIC_BYTES_PER_PIXEL : JPEG_BYTES_PER_PIXEL;
  const bytesPerPixel =
    type === 'video' ? VIDEO_BYTES_PER_PIXEL_SECOND * (durationS ?? 0) : photoBytesPerPixel;
  return Math.round(width * height * bytesPerPixel);
}
