import type { ExportRecord } from './exportRecord';

export interface HistoryMonth {
  /** Local midnight on the first day of the month. */
  monthStartMs: number;
  exportCount: number;
}

export type HistoryItem = HistoryMonth | ExportRecord;

/** Newest first, each local month's records after its header. */
export function buildHistoryItems(records: ExportRecord[]): HistoryItem[] {
  const timedRecords = records
    .map(record => ({ record, timeMs: Date.parse(record.createdAt) }))
    .reverse()
    .sort((a, b) => b.timeMs - a.timeMs);
  const items: HistoryItem[] = [];
  let month: HistoryMonth | undefined;
  for (const { record, timeMs } of timedRecords) {
    if (!month || timeMs < month.monthStartMs) {
      const date = new Date(timeMs);
      month = {
        monthStartMs: new Date(date.getFullYear(), date.getMonth()).getTime(),
        exportCount: 0,
      };
      items.push(month);
    }
    month.exportCount += 1;
    items.push(record);
  }
  return items;
}

export function isHistoryMonth(item: HistoryItem): item is HistoryMonth {
  return 'monthStartMs' in item;
}
