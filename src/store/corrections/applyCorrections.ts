import { nanoid } from '@reduxjs/toolkit';
import { splitIntoChunks } from '../../domain/collections';
import { planApply, type CorrectionBatch } from '../../domain/corrections/journal';
import type { SelectableItem } from '../../domain/corrections/review';
import type { Workout } from '../../domain/types';
import type { AppThunk } from '../types';
import { PAGE_ENTRY_COUNT, batchSummaryFormat, loadValues } from './journalRecords';
import { runWriteJob } from './writeJob';
import type { WriteReport, WriteTask } from './writeTypes';

/** Writes the confirmed proposals as one batch. */
export function applyCorrections(
  workout: Workout,
  confirmedItems: SelectableItem[],
): AppThunk<Promise<WriteReport>> {
  const tasks = confirmedItems.map(
    (confirmedItem): WriteTask => ({
      assetId: confirmedItem.item.assetId,
      planEntry: current => planApply(confirmedItem, current),
    }),
  );
  return runWriteJob(async (dispatch, _getState, { services: { mediaLibrary } }) => ({
    kind: 'apply',
    batch: await dispatch(createBatch(workout)),
    pages: splitIntoChunks(tasks, PAGE_ENTRY_COUNT).map((pageTasks, pageIndex) => ({
      pageIndex,
      tasks: pageTasks,
    })),
    writeEntries: entries =>
      mediaLibrary.writeLocation(
        entries.map(({ assetId, newLocation }) => ({ assetId, ...newLocation })),
      ),
  }));
}

function createBatch(workout: Workout): AppThunk<Promise<CorrectionBatch>> {
  return async dispatch => {
    const { id, activityType, start, utcOffsetMinutes } = workout;
    const summaries = await dispatch(loadValues(batchSummaryFormat));
    return {
      id: nanoid(),
      sequence: summaries.reduce((max, { sequence }) => Math.max(max, sequence), 0) + 1,
      createdAt: new Date().toISOString(),
      workout: { id, activityType, start, utcOffsetMinutes },
    };
  };
}
