import type { AssetSummaryPayload } from '../../native/specs/NativeMediaLibrary';

export const EXPORT_FILE_NAME_PREFIX = 'Pacepin-';
const SCREEN_CAPTURE_PATTERN = /(^|\/)screen[ _-]?(shot|record|capture)/i;

/** Screenshots, screen recordings and the app's own exports never match a workout. */
export function isExcludedAsset(payload: AssetSummaryPayload): boolean {
  const fileName = payload.fileName ?? '';
  return (
    payload.isScreenshot ||
    fileName.startsWith(EXPORT_FILE_NAME_PREFIX) ||
    SCREEN_CAPTURE_PATTERN.test(`${payload.relativePath ?? ''}/${fileName}`)
  );
}
