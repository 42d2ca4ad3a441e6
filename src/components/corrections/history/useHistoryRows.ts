import { useMemo, useState } from 'react';
import type { BatchSummary, JournalEntry } from '../../../domain/corrections/journal';
import {
  createPageFormat,
  listValues,
  loadEntries,
} from '../../../store/corrections/journalRecords';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/persistence/records';
import { useFailureToast } from '../../common/ToastProvider';

/** A batch's card, or with `entry` one of its items. */
export interface HistoryRow {
  batch: BatchSummary;
  entry?: JournalEntry;
}

export interface HistoryRows {
  rows: HistoryRow[];
  expandedBatchId: string | null;
  toggleBatch: (batchId: string) => void;
}

/** One batch is expanded at a time, and its entries load only then. */
export function useHistoryRows(batches: BatchSummary[]): HistoryRows {
  const dispatch = useAppDispatch();
  const reportFailure = useFailureToast();
  const [expandedBatchId, setExpandedBatchId] = useState<string | null>(null);
  const pages = useAppSelector(state =>
    expandedBatchId === null ? null : selectRecords(state, createPageFormat(expandedBatchId)),
  );
  const rows = useMemo(
    () =>
      batches.flatMap((batch): HistoryRow[] => {
        const entries = pages && batch.id === expandedBatchId ? listValues(pages).flat() : [];
        return [{ batch }, ...entries.map(entry => ({ batch, entry }))];
      }),
    [batches, expandedBatchId, pages],
  );
  const expandBatch = async (batchId: string): Promise<void> => {
    await dispatch(loadEntries(batchId));
    setExpandedBatchId(batchId);
  };
  const toggleBatch = (batchId: string): void =>
    batchId === expandedBatchId
      ? setExpandedBatchId(null)
      : reportFailure(expandBatch(batchId), 'Couldn’t open these corrections. Try again.');
  return { rows, expandedBatchId, toggleBatch };
}
