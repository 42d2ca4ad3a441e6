import {
  resolveEntry,
  type JournalEntry,
  type StoredLocation,
} from '../../domain/corrections/journal';
import { getUsableLocation } from '../../domain/corrections/proposals';
import type { AssetFailure, LocationReading, MediaLibrary } from '../../services/MediaLibrary';
import { getErrorCode } from '../../services/ServiceError';

export type ReadResult = LocationReading | AssetFailure;

export function toFailures(assetIds: string[], error: unknown): AssetFailure[] {
  return assetIds.map(assetId => ({ status: 'failed', assetId, errorCode: getErrorCode(error) }));
}

export function toStoredLocation({ location, snapshot }: LocationReading): StoredLocation {
  return { location: getUsableLocation(location), snapshot };
}

/** One result per entry, in order. A rejected call is a failure of each. */
export function readEntryLocations(
  mediaLibrary: MediaLibrary,
  entries: JournalEntry[],
): Promise<ReadResult[]> {
  const assetIds = entries.map(entry => entry.assetId);
  return mediaLibrary.readLocations(assetIds).catch(error => toFailures(assetIds, error));
}

/** The page changes for in-flight `entries`. One that could not be read stays in flight. */
export function resolveEntries(
  entries: JournalEntry[],
  readings: ReadResult[],
): Map<string, JournalEntry | null> {
  const changes = new Map<string, JournalEntry | null>();
  readings.forEach((reading, index) => {
    if (reading.status === 'read') {
      changes.set(reading.assetId, resolveEntry(entries[index], toStoredLocation(reading)));
    }
  });
  return changes;
}
