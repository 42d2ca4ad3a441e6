import type { AssetSummaryPayload } from '../../native/specs/NativeMediaLibrary';
import { MS_PER_HOUR, MS_PER_MINUTE, parseLocalTimeMs } from '../time';
import type { MediaSummary } from '../types';

export type CaptureTime = Pick<MediaSummary, 'captureTime' | 'localCaptureTime'>;

const EXIF_DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d):(\d\d):(\d\d)/;
const EXIF_OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):?([0-5]\d)$/;
/** For example `VID_20250601_103000.mp4` or `PXL_20250601_083000123.mp4`. */
const FILE_NAME_TIME_PATTERN = /(20\d\d)-?(\d\d)-?(\d\d)[_ -]?(\d\d)[_.-]?(\d\d)[_.-]?(\d\d)/;

const UTC_OFFSET_STEP_MS = 15 * MS_PER_MINUTE;
const MAX_UTC_OFFSET_MS = 14 * MS_PER_HOUR;
/** A camera names the file before its first frame and stamps it after its last. */
const FILE_NAME_TOLERANCE_MS = 10 * 1000;

/** Reads a clock time as if it were UTC. Null for an unset time such as `0000:00:00 00:00:00`. */
function parseClockTimeMs(text: string | null, pattern: RegExp): number | null {
  const match = text?.match(pattern);
  if (!match) {
    return null;
  }
  const [, year, month, day, hour, minute, second] = match;
  const timeMs = parseLocalTimeMs(`${year}-${month}-${day}T${hour}:${minute}:${second}`);
  return timeMs > 0 ? timeMs : null;
}

function parseOffsetMs(text: string | null): number | null {
  const match = text?.trim().match(EXIF_OFFSET_PATTERN);
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MS_PER_MINUTE;
}

export function createCaptureTime(timeMs: number): CaptureTime {
  return { captureTime: new Date(timeMs).toISOString(), localCaptureTime: null };
}

/** The distance from `instantMs` to the nearest reading of a file name's time in any UTC offset. */
function getMismatchMs(nameTimeMs: number, instantMs: number, isUtc: boolean): number {
  const differenceMs = nameTimeMs - instantMs;
  const offsetMs = isUtc ? 0 : Math.round(differenceMs / UTC_OFFSET_STEP_MS) * UTC_OFFSET_STEP_MS;
  return Math.abs(offsetMs) > MAX_UTC_OFFSET_MS ? Infinity : Math.abs(differenceMs - offsetMs);
}

/**
 * Most Android cameras stamp a video with its end, and name it after its start: in UTC for `PXL_`,
 * else in local time. The stamp is the start only when the name fits that reading better.
 */
function getVideoStartMs(stampMs: number, payload: AssetSummaryPayload): number {
  const startIfEndStampedMs = stampMs - (payload.durationS ?? 0) * 1000;
  const nameTimeMs = parseClockTimeMs(payload.fileName, FILE_NAME_TIME_PATTERN);
  if (nameTimeMs === null) {
    return startIfEndStampedMs;
  }
  const isUtc = payload.fileName?.startsWith('PXL_') ?? false;
  const startMismatchMs = getMismatchMs(nameTimeMs, stampMs, isUtc);
  const endMismatchMs = getMismatchMs(nameTimeMs, startIfEndStampedMs, isUtc);
  const isStartStamped =
    startMismatchMs <= FILE_NAME_TOLERANCE_MS && startMismatchMs < endMismatchMs;
  return isStartStamped ? stampMs : startIfEndStampedMs;
}

/** Null when neither the file nor MediaStore has a capture time. */
export function getAndroidCaptureTime(payload: AssetSummaryPayload): CaptureTime | null {
  const exifTimeMs = parseClockTimeMs(payload.exifDateTime, EXIF_DATE_TIME_PATTERN);
  if (exifTimeMs !== null) {
    const offsetMs = parseOffsetMs(payload.exifOffset);
    if (offsetMs !== null) {
      return createCaptureTime(exifTimeMs - offsetMs);
    }
    const { captureTime } = createCaptureTime(exifTimeMs);
    return { captureTime, localCaptureTime: captureTime.slice(0, 19) };
  }
  // An MP4 with no date holds 1904, which is negative here.
  if (payload.takenMs === null || payload.takenMs <= 0) {
    return null;
  }
  return createCaptureTime(
    payload.isVideo ? getVideoStartMs(payload.takenMs, payload) : payload.takenMs,
  );
}
