import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { ACTIVITIES } from '../../domain/activities';
import type { BatchSummary, CorrectionBatch, JournalEntry } from '../../domain/corrections/journal';
import type { ActivityType } from '../../domain/types';
import type { RecordFormat } from '../persistence/recordFormat';
import { loadRecords, selectRecords, updateRecord, type Records } from '../persistence/records';
import type { AppThunk, RootState } from '../types';

/** The most entries in one stored value. */
export const PAGE_ENTRY_COUNT = 200;

export interface JournalPage {
  pageIndex: number;
  entries: JournalEntry[];
}

const coordinateSchema = v.object({ lat: v.number(), lon: v.number() });

const batchSchema = v.object({
  id: v.string(),
  sequence: v.number(),
  createdAt: v.string(),
  workout: v.object({
    id: v.string(),
    activityType: v.picklist(Object.keys(ACTIVITIES) as ActivityType[]),
    start: v.string(),
    utcOffsetMinutes: v.nullable(v.number()),
  }),
});

const pageSchema = v.array(
  v.object({
    assetId: v.string(),
    type: v.picklist(['photo', 'video']),
    captureTimeMs: v.number(),
    state: v.picklist(['applying', 'applied', 'undoing', 'undone']),
    previous: v.object({ location: v.nullable(coordinateSchema), snapshot: v.string() }),
    newLocation: coordinateSchema,
    snapshotBeforeUndo: v.optional(v.string()),
  }),
);

/**
 * By batch ID: the batches whose entries or summary can be out of date. Only these records are
 * read at launch.
 */
export const pendingBatchFormat: RecordFormat<CorrectionBatch> = {
  name: 'pendingCorrections',
  schema: batchSchema,
  migrations: [],
};

/** By batch ID. Derived from the batch's pages. */
export const batchSummaryFormat: RecordFormat<BatchSummary> = {
  name: 'correctionBatches',
  schema: v.object({
    ...batchSchema.entries,
    entryCount: v.number(),
    undoneCount: v.number(),
    coverAssetIds: v.array(v.string()),
  }),
  migrations: [],
};

/** By page index. Each batch has its own format name, so that its pages load without the others. */
export function createPageFormat(batchId: string): RecordFormat<JournalEntry[]> {
  return { name: `correctionEntries/${batchId}`, schema: pageSchema, migrations: [] };
}

/** Newest first. */
export const selectBatchSummaries = createSelector(
  [(state: RootState) => selectRecords(state, batchSummaryFormat)],
  records => listValues(records).sort((a, b) => b.sequence - a.sequence),
);

/** Integer keys enumerate in ascending order, so pages keep theirs. */
export function listValues<Data>(records: Records<Data>): Data[] {
  return Object.values(records) as Data[];
}

export function loadValues<Data>(format: RecordFormat<Data>): AppThunk<Promise<Data[]>> {
  return async (dispatch, getState) => {
    await dispatch(loadRecords(format));
    return listValues(selectRecords(getState(), format));
  };
}

export function loadPages(batchId: string): AppThunk<Promise<JournalPage[]>> {
  return async (dispatch, getState) => {
    const format = createPageFormat(batchId);
    await dispatch(loadRecords(format));
    return Object.entries(selectRecords(getState(), format)).map(([id, entries = []]) => ({
      pageIndex: Number(id),
      entries,
    }));
  };
}

export function loadEntries(batchId: string): AppThunk<Promise<JournalEntry[]>> {
  return async dispatch => (await dispatch(loadValues(createPageFormat(batchId)))).flat();
}

/** Adds or replaces entries by asset ID, in one storage write. A null value removes the entry. */
export function updatePage(
  batchId: string,
  pageIndex: number,
  changes: Map<string, JournalEntry | null>,
): AppThunk {
  return updateRecord(createPageFormat(batchId), String(pageIndex), current => {
    if (changes.size === 0) {
      return current;
    }
    const byAssetId = new Map<string, JournalEntry | null>(
      current?.map(entry => [entry.assetId, entry]),
    );
    changes.forEach((entry, assetId) => byAssetId.set(assetId, entry));
    const entries = Array.from(byAssetId.values()).filter(entry => entry !== null);
    return entries.length > 0 ? entries : undefined;
  });
}
