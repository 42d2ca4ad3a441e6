import {
  GPX_MIME_TYPE,
  getGpxFileName,
  serializeGpx,
  type GpxOptions,
} from '../../domain/gpx/serializeGpx';
import type { RouteTrack } from '../../domain/route/track';
import type { Workout } from '../../domain/types';
import type { Cancelled } from '../../services/types';
import { recordExport } from '../exportHistory/exportHistory';
import { releaseFiles } from '../releaseFiles';
import type { AppThunk } from '../types';

export type GpxShareResult = { status: 'shared'; isRecorded: boolean } | Cancelled;

/** Opens the share sheet with `track` as a GPX file. The caller has passed the export gate. */
export function shareGpx(
  workout: Workout,
  track: RouteTrack,
  options: GpxOptions,
): AppThunk<Promise<GpxShareResult>> {
  return async (dispatch, _getState, { services }) => {
    const { fileStorage, shareService } = services;
    const fileName = getGpxFileName(workout);
    const { uri, bytes } = await fileStorage.writeTextFile(fileName, serializeGpx(track, options));
    let result;
    try {
      result = await shareService.shareFile({ uri, fileName, mimeType: GPX_MIME_TYPE });
    } finally {
      // A file that stays is removed at the next launch.
      if (!result || !shareService.readsFileAfterClosing) {
        await releaseFiles(services, [uri]);
      }
    }
    if (result.status === 'cancelled') {
      return result;
    }
    return dispatch(recordExport(workout, { kind: 'gpx', outputAssetId: null, bytes })).then(
      () => ({ status: 'shared', isRecorded: true }),
      () => ({ status: 'shared', isRecorded: false }),
    );
  };
}
