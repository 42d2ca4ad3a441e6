import { formatBytes } from '../../../domain/format/text';
import type { OutputDifference } from '../../../domain/overlay/output';
import type { MediaType, NetworkType } from '../../../domain/types';
import type { OriginalInfo } from '../../../services/MediaLibrary';
import type { ExportStage, FailedExport, SavedExport } from '../../../store/overlay/exportOverlay';
import { describeError } from '../../common/errorMessages';
import type { ToastMessage } from '../../common/Toast';

export const OFFLINE_MESSAGE = 'Original needs download; connect to continue';

export const NETWORK_LABELS: Record<NetworkType, string> = {
  wifi: 'Wi-Fi',
  cellular: 'Cellular',
  offline: 'Offline',
};

export const STAGE_LABELS: Record<ExportStage, string> = {
  prepare: 'Getting ready',
  download: 'Downloading the original',
  render: 'Adding your overlay',
  save: 'Saving to your library',
};

export const DIFFERENCE_MESSAGES: Record<OutputDifference, string> = {
  downscaled: 'It’s saved smaller than the original, to fit this device’s memory.',
  convertedToJpeg: 'It’s saved as a JPEG.',
  convertedCodec: 'It’s converted to a standard video format.',
  convertedToSdr: 'It’s saved without HDR brightness.',
  stillImage: 'This Live Photo is saved as a still.',
  realSpeed: 'Slow motion is saved at normal speed, without your edits.',
};

const FAILURE_TITLES: Record<ExportStage, string> = {
  prepare: 'The original couldn’t be opened',
  download: 'The original couldn’t be downloaded',
  render: 'The overlay couldn’t be added',
  save: 'It couldn’t be saved to your library',
};

/** "84 MB", or "about 84 MB" when `bytes` is an estimate. */
export function formatOriginalSize(original: OriginalInfo, bytes: number): string {
  return `${original.bytes === null ? 'about ' : ''}${formatBytes(bytes)}`;
}

export function describeConsent(isPolicyOff: boolean, isCellular: boolean, size: string): string {
  const setting = isPolicyOff
    ? 'Automatic downloads are off.'
    : 'Your downloads are set to Wi-Fi only.';
  const cost = isCellular ? `use ${size} of mobile data` : `download ${size}`;
  return `${setting} This one would ${cost}.`;
}

export function describeFailure({ stage, errorCode }: Omit<FailedExport, 'status'>): {
  title: string;
  message: string;
} {
  return { title: FAILURE_TITLES[stage], message: describeError(errorCode) };
}

export function describeSavedExport(saved: SavedExport, mediaType: MediaType): ToastMessage {
  const remarks = [
    saved.usedEncoderFallback && 'This device had to change its format or resolution.',
    saved.isMissingFromAlbum && 'It couldn’t be added to the linked album.',
    saved.isMissingFromHistory && 'It couldn’t be added to your export history.',
  ].filter(Boolean);
  const message = `${mediaType === 'video' ? 'Video' : 'Photo'} saved to your library`;
  return remarks.length === 0
    ? { tone: 'success', message }
    : { tone: 'info', message: `${message}. ${remarks.join(' ')}` };
}
