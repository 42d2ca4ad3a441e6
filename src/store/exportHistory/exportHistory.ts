import * as v from 'valibot';
import { ACTIVITIES } from '../../domain/activities';
import {
  createExportRecord,
  type ExportOutput,
  type ExportRecord,
} from '../../domain/exportHistory/exportRecord';
import type { ActivityType, Workout } from '../../domain/types';
import type { RecordFormat } from '../persistence/recordFormat';
import { loadRecords, selectRecords, updateRecord, type Records } from '../persistence/records';
import type { AppThunk } from '../types';
import { recordProUnlock } from '../unlocks/unlocks';

/** A full chunk is about 150 kB. */
export const EXPORT_CHUNK_SIZE = 500;

/** Chunks, oldest export first, under the IDs 0, 1, 2 and so on. Loaded on first use. */
export const exportHistoryFormat: RecordFormat<ExportRecord[]> = {
  name: 'exportHistory',
  schema: v.array(
    v.object({
      id: v.string(),
      workoutId: v.string(),
      kind: v.picklist(['photo', 'video', 'gpx']),
      createdAt: v.string(),
      outputAssetId: v.nullable(v.string()),
      bytes: v.number(),
      workout: v.object({
        activityType: v.picklist(Object.keys(ACTIVITIES) as ActivityType[]),
        start: v.string(),
        utcOffsetMinutes: v.nullable(v.number()),
      }),
    }),
  ),
  migrations: [],
};

/** Oldest first. */
export function listExportRecords(chunks: Records<ExportRecord[]>): ExportRecord[] {
  return Object.values(chunks).flatMap(chunk => chunk ?? []);
}

/** Call after the output was saved or shared: a rejection means that only the history lacks it. */
export function recordExport(workout: Workout, output: ExportOutput): AppThunk {
  return async (dispatch, getState) => {
    const record = createExportRecord(workout, output, new Date());
    await dispatch(loadRecords(exportHistoryFormat));
    const chunkId = findOpenChunkId(selectRecords(getState(), exportHistoryFormat));
    await dispatch(updateRecord(exportHistoryFormat, chunkId, (chunk = []) => [...chunk, record]));
    await dispatch(recordProUnlock(workout));
  };
}

function findOpenChunkId(chunks: Records<ExportRecord[]>): string {
  const lastIndex = Math.max(0, ...Object.keys(chunks).map(Number));
  const isFull = (chunks[lastIndex]?.length ?? 0) >= EXPORT_CHUNK_SIZE;
  return String(isFull ? lastIndex + 1 : lastIndex);
}
