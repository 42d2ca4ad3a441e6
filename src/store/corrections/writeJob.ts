import { splitIntoChunks } from '../../domain/collections';
import { hasRequestedLocation, type JournalEntry } from '../../domain/corrections/journal';
import type { AssetFailure, WriteResult } from '../../services/MediaLibrary';
import { mediaLibraryChanged } from '../events';
import { updateRecord } from '../persistence/records';
import type { AppThunk } from '../types';
import { selectWriteProgress, writeEnded, writeProgressed, writeStarted } from './correctionsSlice';
import { locationsChanged } from './events';
import { pendingBatchFormat, updatePage } from './journalRecords';
import {
  readEntryLocations,
  resolveEntries,
  toFailures,
  toStoredLocation,
  type ReadResult,
} from './locationReadings';
import { listUnsettledAssetIds, settlePendingBatches } from './reconciliation';
import type { ItemOutcome, PageTasks, WriteJob, WriteReport, WriteTask } from './writeTypes';

/**
 * Runs one apply or undo, after any earlier one. It rejects only before its first write, when the
 * journal cannot be read or settled. Later errors are failed outcomes in the report.
 */
export function runWriteJob(
  prepareJob: AppThunk<Promise<WriteJob>>,
): AppThunk<Promise<WriteReport>> {
  return (dispatch, getState, { services, locationWriteQueue }) =>
    locationWriteQueue(async () => {
      await dispatch(settlePendingBatches());
      const job = await dispatch(prepareJob);
      const { kind, batch } = job;
      const assetIds = job.pages.flatMap(page => page.tasks.map(task => task.assetId));
      const report: WriteReport = { kind, batch, outcomes: [], isCancelled: false };
      dispatch(writeStarted({ kind, totalCount: assetIds.length }));
      try {
        await dispatch(writeChunks(job, assetIds, report));
      } catch (error) {
        const reportedIds = new Set(report.outcomes.map(outcome => outcome.assetId));
        const remainingIds = assetIds.filter(assetId => !reportedIds.has(assetId));
        report.outcomes = report.outcomes.concat(toFailures(remainingIds, error));
      }
      // On failure the batch stays pending, and the next reconciliation settles it.
      await dispatch(settlePendingBatches()).catch(error =>
        services.crashReporter.reportError(error),
      );
      const hasLibraryChanged = selectWriteProgress(getState())?.hasDeferredLibraryChange;
      dispatch(writeEnded(report));
      if (hasLibraryChanged) {
        dispatch(mediaLibraryChanged());
      }
      if (report.outcomes.length > 0) {
        // A skipped or failed item can also differ from what the screens show.
        dispatch(locationsChanged({ workoutId: batch.workout.id }));
      }
      return report;
    });
}

/** Fills `report` as it goes, so that an error loses no outcome. */
function writeChunks(job: WriteJob, assetIds: string[], report: WriteReport): AppThunk {
  return async (dispatch, getState, { services: { mediaLibrary } }) => {
    const access = await mediaLibrary.requestWriteAccess(assetIds);
    if (access.status === 'cancelled') {
      report.isCancelled = true;
      return;
    }
    const unsettledIds = await dispatch(listUnsettledAssetIds());
    await dispatch(updateRecord(pendingBatchFormat, job.batch.id, () => job.batch));
    for (const { pageIndex, tasks } of job.pages) {
      for (const chunk of splitIntoChunks(tasks, mediaLibrary.capabilities.writeChunkSize)) {
        if (report.isCancelled || selectWriteProgress(getState())?.isCancelRequested) {
          report.isCancelled = true;
          return;
        }
        await dispatch(writeChunk(job, { pageIndex, tasks: chunk }, unsettledIds, report));
        dispatch(writeProgressed(report.outcomes.length));
      }
    }
  };
}

/** Reads, journals, writes, reads back and journals again, in that order. */
function writeChunk(
  job: WriteJob,
  { pageIndex, tasks }: PageTasks,
  unsettledIds: Set<string>,
  report: WriteReport,
): AppThunk {
  return async (dispatch, _getState, { services: { mediaLibrary } }) => {
    const readings = await mediaLibrary.readLocations(tasks.map(task => task.assetId));
    const { entries, outcomes } = planChunk(tasks, readings, unsettledIds);
    report.outcomes.push(...outcomes);
    if (entries.length === 0) {
      return;
    }
    const inFlightEntries = new Map(entries.map(entry => [entry.assetId, entry]));
    await dispatch(updatePage(job.batch.id, pageIndex, inFlightEntries));
    const result = await job.writeEntries(entries).catch(
      (error): WriteResult => ({
        status: 'completed',
        failures: toFailures(Array.from(inFlightEntries.keys()), error),
      }),
    );
    const readingsAfterWrite = await readEntryLocations(mediaLibrary, entries);
    if (result.status === 'cancelled') {
      report.isCancelled = true;
    } else {
      report.outcomes.push(...verifyWrites(entries, result.failures, readingsAfterWrite));
    }
    const changes = resolveEntries(entries, readingsAfterWrite);
    await dispatch(updatePage(job.batch.id, pageIndex, changes));
  };
}

/** Splits a chunk into the entries to write and the outcomes of the other items. */
function planChunk(
  tasks: WriteTask[],
  readings: ReadResult[],
  unsettledIds: Set<string>,
): { entries: JournalEntry[]; outcomes: ItemOutcome[] } {
  const entries: JournalEntry[] = [];
  const outcomes: ItemOutcome[] = [];
  readings.forEach((reading, index) => {
    if (reading.status === 'failed') {
      outcomes.push(reading);
      return;
    }
    if (unsettledIds.has(reading.assetId)) {
      // A new write would hide whether the earlier one happened.
      outcomes.push({ status: 'failed', assetId: reading.assetId, errorCode: 'interrupted' });
      return;
    }
    const plan = tasks[index].planEntry(toStoredLocation(reading));
    if (typeof plan === 'string') {
      outcomes.push({ status: 'skipped', assetId: reading.assetId, reason: plan });
    } else {
      entries.push(plan);
    }
  });
  return { entries, outcomes };
}

/** A write that the library accepted still fails when another location is read back. */
function verifyWrites(
  entries: JournalEntry[],
  failures: AssetFailure[],
  readings: ReadResult[],
): ItemOutcome[] {
  const failuresByAssetId = new Map(failures.map(failure => [failure.assetId, failure]));
  return entries.map((entry, index) => {
    const { assetId } = entry;
    const reading = readings[index];
    const isContradicted =
      reading.status === 'read' && !hasRequestedLocation(entry, toStoredLocation(reading));
    const outcome: ItemOutcome = isContradicted
      ? { status: 'failed', assetId, errorCode: 'unknown' }
      : { status: 'written', assetId };
    return failuresByAssetId.get(assetId) ?? outcome;
  });
}
