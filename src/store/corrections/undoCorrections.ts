import { appendToGroup } from '../../domain/collections';
import {
  planUndo,
  type CorrectionBatch,
  type JournalEntry,
} from '../../domain/corrections/journal';
import type { AppThunk } from '../types';
import { batchSummaryFormat, loadEntries, loadPages, loadValues } from './journalRecords';
import { runWriteJob } from './writeJob';
import type { WriteReport, WriteTask } from './writeTypes';

/** Restores the previous location of `assetId`, or of each of the batch's items without it. */
export function undoCorrections(
  batch: CorrectionBatch,
  assetId?: string,
): AppThunk<Promise<WriteReport>> {
  const isRequested = (entry: JournalEntry): boolean =>
    entry.state !== 'undone' && (assetId === undefined || entry.assetId === assetId);
  return runWriteJob(async (dispatch, _getState, { services: { mediaLibrary } }) => {
    const pages = await dispatch(loadPages(batch.id));
    const laterEntries = await dispatch(loadLaterEntries(batch));
    const createTask = (entry: JournalEntry): WriteTask => ({
      assetId: entry.assetId,
      planEntry: current => planUndo(entry, laterEntries.get(entry.assetId) ?? [], current),
    });
    return {
      kind: 'undo',
      batch,
      pages: pages.map(({ pageIndex, entries }) => ({
        pageIndex,
        tasks: entries.filter(isRequested).map(createTask),
      })),
      writeEntries: entries =>
        mediaLibrary.restoreLocations(
          entries.map(entry => ({ assetId: entry.assetId, snapshot: entry.previous.snapshot })),
        ),
    };
  });
}

/** The entries of the workout's later batches, by asset ID. */
function loadLaterEntries(batch: CorrectionBatch): AppThunk<Promise<Map<string, JournalEntry[]>>> {
  return async dispatch => {
    const laterBatches = (await dispatch(loadValues(batchSummaryFormat))).filter(
      ({ workout, sequence }) => workout.id === batch.workout.id && sequence > batch.sequence,
    );
    const entriesByAssetId = new Map<string, JournalEntry[]>();
    for (const laterBatch of laterBatches) {
      for (const entry of await dispatch(loadEntries(laterBatch.id))) {
        appendToGroup(entriesByAssetId, entry.assetId, entry);
      }
    }
    return entriesByAssetId;
  };
}
