import type { ReactElement } from 'react';
import type { OverlayClip } from '../../domain/overlay/clip';
import { buildRenderPlan, layoutExport, type SpriteSheet } from '../../domain/overlay/exportLayout';
import type { OverlayLayer } from '../../domain/overlay/layers';
import { getOutputBaseName, getOutputSize } from '../../domain/overlay/output';
import { layoutPanel } from '../../domain/overlay/panelLayout';
import { isBrandDrawn, type OverlayPrefs } from '../../domain/overlay/prefs';
import type { MetricSeries } from '../../domain/overlay/readings';
import { getUtcOffsetMinutes } from '../../domain/time';
import type { MediaItem, NetworkType } from '../../domain/types';
import type { ExportedFile } from '../../services/OverlayExporter';
import { getErrorCode, type ServiceErrorCode } from '../../services/ServiceError';
import type { Cancelled, TaskOptions } from '../../services/types';
import { selectAlbumLink } from '../albums/albumLinks';
import { refreshEntitlement, selectIsPro } from '../billing/entitlement';
import { recordExport } from '../exportHistory/exportHistory';
import { releaseFiles } from '../releaseFiles';
import type { AppThunk } from '../types';
import { selectIsExportAllowed } from '../unlocks/unlocks';
import { obtainOriginal, type DownloadBlocked } from './obtainOriginal';

/** The share of the render stage that rasterizing takes. */
const RASTERIZING_FRACTIONS = { photo: 0.4, video: 0.1 };

export interface ExportJob {
  item: MediaItem;
  clip: OverlayClip;
  prefs: OverlayPrefs;
  mapLayers: OverlayLayer[];
  series: MetricSeries[];
  consentedNetworkType: NetworkType | null;
  drawSheet: (sheet: SpriteSheet) => ReactElement;
}

export type ExportStage = 'prepare' | 'download' | 'render' | 'save';

export interface ExportProgress {
  stage: ExportStage;
  /** Of this stage, in [0, 1]. */
  fraction: number;
}

export interface SavedExport {
  status: 'saved';
  usedEncoderFallback: boolean;
  /** True when the linked album refused the output, which is then in the library only. */
  isMissingFromAlbum: boolean;
  isMissingFromHistory: boolean;
}

export interface FailedExport {
  status: 'failed';
  stage: ExportStage;
  errorCode: ServiceErrorCode;
}

export type ExportOutcome =
  | SavedExport
  | FailedExport
  | Cancelled
  | DownloadBlocked
  /** The user has neither Pro nor a free unlock of the workout. */
  | { status: 'locked' };

/** Never rejects, and leaves no temporary file. Only `saved` leaves an asset or a history record. */
export function exportOverlay(
  job: ExportJob,
  signal: AbortSignal,
  onProgress: (progress: ExportProgress) => void,
): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, getState, { services }) => {
    const temporaryUris: string[] = [];
    let currentStage: ExportStage = 'prepare';
    const reportProgress = (stage: ExportStage, fraction: number): void => {
      currentStage = stage;
      onProgress({ stage, fraction });
    };
    try {
      reportProgress('prepare', 0);
      await Promise.race([dispatch(refreshEntitlement()), waitForAbort(signal)]);
      if (!selectIsExportAllowed(getState(), job.clip.workout)) {
        return { status: 'locked' };
      }
      const original = await dispatch(
        obtainOriginal(job.item.assetId, job.consentedNetworkType, {
          signal,
          onProgress: fraction => reportProgress('download', fraction),
        }),
      );
      if (original.status !== 'ready') {
        return original;
      }
      temporaryUris.push(original.uri);

      const output = await dispatch(
        renderOutput(job, original.uri, temporaryUris, {
          signal,
          onProgress: fraction => reportProgress('render', fraction),
        }),
      );
      if (output.status === 'cancelled' || signal.aborted) {
        return { status: 'cancelled' };
      }
      reportProgress('save', 1);
      return await dispatch(saveExport(job, output, signal));
    } catch (error) {
      return signal.aborted
        ? { status: 'cancelled' }
        : { status: 'failed', stage: currentStage, errorCode: getErrorCode(error) };
    } finally {
      await releaseFiles(services, temporaryUris);
    }
  };
}

function waitForAbort(signal: AbortSignal): Promise<unknown> {
  return new Promise(resolve => signal.addEventListener('abort', resolve));
}

/** Appends each file that it creates to `temporaryUris`. */
function renderOutput(
  { item, clip, prefs, mapLayers, series, drawSheet }: ExportJob,
  sourceUri: string,
  temporaryUris: string[],
  { signal, onProgress }: TaskOptions,
): AppThunk<Promise<ExportedFile | Cancelled>> {
  return async (_dispatch, getState, { services: { overlayExporter, svgRasterizer } }) => {
    onProgress(0);
    const panel = layoutPanel(series, isBrandDrawn(prefs, selectIsPro(getState())), prefs.shape);
    const outputSize = getOutputSize(item, overlayExporter.capabilities);
    const layout = layoutExport(mapLayers, panel, prefs, outputSize);
    const rasterizingFraction = RASTERIZING_FRACTIONS[item.type];
    const sheetUris: string[] = [];
    for (const sheet of layout.sheets) {
      if (signal.aborted) {
        return { status: 'cancelled' };
      }
      const uri = await svgRasterizer.rasterize(drawSheet(sheet), sheet.size);
      sheetUris.push(uri);
      temporaryUris.push(uri);
      onProgress((rasterizingFraction * sheetUris.length) / layout.sheets.length);
    }
    const output = await overlayExporter.exportOverlay(
      {
        sourceUri,
        mediaType: item.type,
        plan: buildRenderPlan(layout, sheetUris),
        outputBaseName: getOutputBaseName(clip),
        captureTime: new Date(clip.startMs).toISOString(),
        utcOffsetMinutes: getUtcOffsetMinutes(clip.workout),
      },
      {
        signal,
        onProgress: fraction =>
          onProgress(rasterizingFraction + (1 - rasterizingFraction) * fraction),
      },
    );
    if (output.status === 'completed') {
      temporaryUris.push(output.uri);
    }
    return output;
  };
}

function saveExport(
  { item, clip }: ExportJob,
  output: ExportedFile,
  signal: AbortSignal,
): AppThunk<Promise<SavedExport | Cancelled>> {
  return async (dispatch, getState, { services: { mediaLibrary } }) => {
    const metadata = { type: item.type, captureTime: new Date(clip.startMs).toISOString() };
    const albumId = selectAlbumLink(getState(), clip.workout.id)?.albumId ?? null;
    let isMissingFromAlbum = false;
    const result = await mediaLibrary
      .saveOutput(output.uri, { ...metadata, albumId }, signal)
      .catch(error => {
        if (albumId === null) {
          throw error;
        }
        isMissingFromAlbum = true;
        return mediaLibrary.saveOutput(output.uri, { ...metadata, albumId: null }, signal);
      });
    if (result.status === 'cancelled') {
      return result;
    }
    const isMissingFromHistory = await dispatch(
      recordExport(clip.workout, {
        kind: item.type,
        outputAssetId: result.assetId,
        bytes: output.bytes,
      }),
    ).then(
      () => false,
      () => true,
    );
    const { usedEncoderFallback } = output;
    return { status: 'saved', usedEncoderFallback, isMissingFromAlbum, isMissingFromHistory };
  };
}
