import type { WorkoutPayload } from '../../native/specs/NativeHealthSource';
import { MS_PER_MINUTE } from '../time';

export interface DeduplicatedPage {
  records: WorkoutPayload[];
  /** Pass these in again, before the next page's records. */
  deferredRecords: WorkoutPayload[];
}

/** Two records of one workout start at most this far apart. */
const MAX_START_DIFFERENCE_MS = 15 * MS_PER_MINUTE;
/** The least time that they share, as a fraction of the longer record. */
const MIN_OVERLAP_FRACTION = 0.8;

function areDuplicates(first: WorkoutPayload, second: WorkoutPayload): boolean {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  const longerMs = Math.max(first.endMs - first.startMs, second.endMs - second.startMs);
  return overlapMs >= longerMs * MIN_OVERLAP_FRACTION;
}

/** The ID breaks ties, so that every read keeps the same record, and with it its unlock. */
function comparePreference(first: WorkoutPayload, second: WorkoutPayload): number {
  return Number(second.hasRoute) - Number(first.hasRoute) || (first.id < second.id ? -1 : 1);
}

/** Splits wherever consecutive start times are too far apart for duplicates. */
function groupByStartTime(records: WorkoutPayload[]): WorkoutPayload[][] {
  const groups: WorkoutPayload[][] = [];
  records.forEach((record, index) => {
    if (index === 0 || records[index - 1].startMs - record.startMs > MAX_START_DIFFERENCE_MS) {
      groups.push([]);
    }
    groups[groups.length - 1].push(record);
  });
  return groups;
}

function deduplicateGroup(group: WorkoutPayload[]): WorkoutPayload[] {
  const keptRecords: WorkoutPayload[] = [];
  for (const record of [...group].sort(comparePreference)) {
    if (!keptRecords.some(keptRecord => areDuplicates(keptRecord, record))) {
      keptRecords.push(record);
    }
  }
  return group.filter(record => keptRecords.includes(record));
}

/**
 * Keeps one record of each workout that several apps stored, preferring one with a route. `records`
 * is newest first. The oldest are deferred, because the next page can hold their duplicates.
 */
export function deduplicatePage(records: WorkoutPayload[], isLastPage: boolean): DeduplicatedPage {
  const groups = groupByStartTime(records);
  const deferredRecords = isLastPage ? [] : groups.pop() ?? [];
  return { records: groups.flatMap(deduplicateGroup), deferredRecords };
}
