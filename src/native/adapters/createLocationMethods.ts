import { convertLocation } from '../../domain/platform/mediaRecords';
import type {
  AssetFailure,
  LocationReading,
  MediaLibrary,
  WriteResult,
} from '../../services/MediaLibrary';
import { getErrorCode } from '../../services/ServiceError';
import type { LocationPayload, Spec, WritePayload } from '../specs/NativeMediaLibrary';

type LocationMethods = Pick<
  MediaLibrary,
  | 'readLocations'
  | 'requestWriteAccess'
  | 'writeLocation'
  | 'restoreLocations'
  | 'listInterruptedWrites'
  | 'recoverInterruptedWrites'
>;

function convertFailure(payload: { assetId: string; errorCode: string | null }): AssetFailure {
  const errorCode = getErrorCode({ code: payload.errorCode });
  return { status: 'failed', assetId: payload.assetId, errorCode };
}

function convertReading(payload: LocationPayload): LocationReading | AssetFailure {
  const { assetId, snapshot } = payload;
  return typeof snapshot === 'string'
    ? { status: 'read', assetId, location: convertLocation(payload), snapshot }
    : convertFailure(payload);
}

function convertWriteResult({ isCancelled, failures }: WritePayload): WriteResult {
  return isCancelled
    ? { status: 'cancelled' }
    : { status: 'completed', failures: failures.map(convertFailure) };
}

/** The part of `MediaLibrary` that reads and changes stored locations. */
export function createLocationMethods(module: Spec): LocationMethods {
  return {
    readLocations: async assetIds => (await module.readLocations(assetIds)).map(convertReading),
    requestWriteAccess: async assetIds =>
      (await module.requestWriteAccess(assetIds)) ? { status: 'granted' } : { status: 'cancelled' },
    writeLocation: writes =>
      module
        .writeLocations(
          writes.map(({ assetId }) => assetId),
          writes.map(({ lat }) => lat),
          writes.map(({ lon }) => lon),
        )
        .then(convertWriteResult),
    restoreLocations: restores =>
      module
        .restoreLocations(
          restores.map(({ assetId }) => assetId),
          restores.map(({ snapshot }) => snapshot),
        )
        .then(convertWriteResult),
    listInterruptedWrites: () => module.listInterruptedWrites(),
    recoverInterruptedWrites: () => module.recoverInterruptedWrites().then(convertWriteResult),
  };
}
