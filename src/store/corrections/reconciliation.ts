import { isInFlight, summarizeBatch, type CorrectionBatch } from '../../domain/corrections/journal';
import { updateRecord } from '../persistence/records';
import type { AppThunk } from '../types';
import { locationsChanged } from './events';
import {
  batchSummaryFormat,
  loadEntries,
  loadPages,
  loadValues,
  pendingBatchFormat,
  updatePage,
} from './journalRecords';
import { readEntryLocations, resolveEntries } from './locationReadings';

/** Waits for any running write, then settles each batch that a crash or an error left pending. */
export function reconcileJournal(): AppThunk {
  return (dispatch, _getState, { locationWriteQueue }) =>
    locationWriteQueue(() => dispatch(settlePendingBatches()));
}

/** The caller holds `locationWriteQueue`. Never writes to the library. */
export function settlePendingBatches(): AppThunk {
  return async dispatch => {
    for (const batch of await dispatch(loadValues(pendingBatchFormat))) {
      await dispatch(resolveInFlightEntries(batch));
      await dispatch(closeBatch(batch));
    }
  };
}

/** The items whose last write is still unconfirmed after `settlePendingBatches`. */
export function listUnsettledAssetIds(): AppThunk<Promise<Set<string>>> {
  return async dispatch => {
    const batches = await dispatch(loadValues(pendingBatchFormat));
    const entries = await Promise.all(batches.map(batch => dispatch(loadEntries(batch.id))));
    return new Set(
      entries
        .flat()
        .filter(isInFlight)
        .map(entry => entry.assetId),
    );
  };
}

function resolveInFlightEntries(batch: CorrectionBatch): AppThunk {
  return async (dispatch, _getState, { services }) => {
    for (const page of await dispatch(loadPages(batch.id))) {
      const entries = page.entries.filter(isInFlight);
      if (entries.length === 0) {
        continue;
      }
      const readings = await readEntryLocations(services.mediaLibrary, entries);
      const changes = resolveEntries(entries, readings);
      await dispatch(updatePage(batch.id, page.pageIndex, changes));
      if (changes.size > 0) {
        dispatch(locationsChanged({ workoutId: batch.workout.id }));
      }
    }
  };
}

/** Stores the summary. The batch stays pending while one of its items cannot be read. */
function closeBatch(batch: CorrectionBatch): AppThunk {
  return async dispatch => {
    const entries = await dispatch(loadEntries(batch.id));
    const summary = entries.length > 0 ? summarizeBatch(batch, entries) : undefined;
    await dispatch(updateRecord(batchSummaryFormat, batch.id, () => summary));
    if (!entries.some(isInFlight)) {
      await dispatch(updateRecord(pendingBatchFormat, batch.id, () => undefined));
    }
  };
}
