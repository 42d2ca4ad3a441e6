import type { Coordinate, IsoDateTime, MediaType, Workout } from '../types';
import { isSameLocation, isWithinRounding } from './locations';
import { getNewLocation, getOldLocation } from './proposals';
import type { SelectableItem } from './review';

const COVER_ITEM_COUNT = 3;

/** An item's location at one moment. */
export interface StoredLocation {
  location: Coordinate | null;
  /** The platform's whole value, with altitude and direction. Opaque. */
  snapshot: string;
}

/** `applying` and `undoing` are stored before the write and last until a read shows its result. */
export type EntryState = 'applying' | 'applied' | 'undoing' | 'undone';

export interface JournalEntry {
  assetId: string;
  type: MediaType;
  /** With the clock offset that was applied. */
  captureTimeMs: number;
  state: EntryState;
  previous: StoredLocation;
  /** The requested location while `applying`, then the value read back. */
  newLocation: Coordinate;
  /** Set while `undoing`. It shows whether the restore happened when both locations are close. */
  snapshotBeforeUndo?: string;
}

/** The changes of one confirmation. */
export interface CorrectionBatch {
  id: string;
  /** Orders batches whatever the device's clock says. */
  sequence: number;
  createdAt: IsoDateTime;
  /** Copied, so that history outlasts the workout. */
  workout: Pick<Workout, 'id' | 'activityType' | 'start' | 'utcOffsetMinutes'>;
}

export interface BatchSummary extends CorrectionBatch {
  entryCount: number;
  undoneCount: number;
  coverAssetIds: string[];
}

export type SkipReason = 'changedElsewhere' | 'correctedAgain';

/** Returns the entry to store before the write, or the reason to leave the item alone. */
export function planApply(
  { item, timeMs, proposal }: SelectableItem,
  current: StoredLocation,
): JournalEntry | SkipReason {
  if (!isSameLocation(current.location, getOldLocation(proposal))) {
    return 'changedElsewhere';
  }
  return {
    assetId: item.assetId,
    type: item.type,
    captureTimeMs: timeMs,
    state: 'applying',
    previous: current,
    newLocation: getNewLocation(proposal),
  };
}

/**
 * As `planApply`. `laterEntries` are the item's entries in later batches: the one that wrote the
 * current location must be undone first, even when `entry` wrote the same coordinates.
 */
export function planUndo(
  entry: JournalEntry,
  laterEntries: JournalEntry[],
  current: StoredLocation,
): JournalEntry | SkipReason {
  const isInEffect = ({ state, newLocation }: JournalEntry): boolean =>
    state !== 'undone' && isSameLocation(current.location, newLocation);
  if (laterEntries.some(isInEffect)) {
    return 'correctedAgain';
  }
  return isInEffect(entry)
    ? { ...entry, state: 'undoing', snapshotBeforeUndo: current.snapshot }
    : 'changedElsewhere';
}

export function isInFlight({ state }: JournalEntry): boolean {
  return state === 'applying' || state === 'undoing';
}

/** True when `current` is the location that an in-flight entry's write asks for. */
export function hasRequestedLocation(entry: JournalEntry, current: StoredLocation): boolean {
  const requested = entry.state === 'applying' ? entry.newLocation : entry.previous.location;
  return isWithinRounding(current.location, requested);
}

/**
 * Settles an in-flight entry from the item's current location, after a write or after a crash.
 * Returns null for an apply that changed nothing.
 */
export function resolveEntry(entry: JournalEntry, current: StoredLocation): JournalEntry | null {
  const hasPreviousSnapshot = current.snapshot === entry.previous.snapshot;
  const isAsRequested = hasRequestedLocation(entry, current);
  if (entry.state === 'undoing') {
    const { snapshotBeforeUndo, ...settledFields } = entry;
    const isRestored =
      hasPreviousSnapshot || (isAsRequested && current.snapshot !== snapshotBeforeUndo);
    return { ...settledFields, state: isRestored ? 'undone' : 'applied' };
  }
  if (current.location && isAsRequested && !hasPreviousSnapshot) {
    return { ...entry, state: 'applied', newLocation: current.location };
  }
  // After an outside edit the write may or may not have happened, so the snapshot is kept.
  const isUnchanged = isSameLocation(current.location, entry.previous.location);
  return isUnchanged ? null : { ...entry, state: 'applied' };
}

export function summarizeBatch(batch: CorrectionBatch, entries: JournalEntry[]): BatchSummary {
  return {
    ...batch,
    entryCount: entries.length,
    undoneCount: entries.filter(entry => entry.state === 'undone').length,
    coverAssetIds: entries.slice(0, COVER_ITEM_COUNT).map(entry => entry.assetId),
  };
}
