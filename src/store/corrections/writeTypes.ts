import type {
  CorrectionBatch,
  JournalEntry,
  SkipReason,
  StoredLocation,
} from '../../domain/corrections/journal';
import type { AssetFailure, WriteResult } from '../../services/MediaLibrary';

export type WriteKind = 'apply' | 'undo';

export type ItemOutcome =
  | { status: 'written'; assetId: string }
  | { status: 'skipped'; assetId: string; reason: SkipReason }
  | AssetFailure;

export interface WriteReport {
  kind: WriteKind;
  batch: CorrectionBatch;
  /** After a cancellation, the items that were not reached have no outcome. */
  outcomes: ItemOutcome[];
  isCancelled: boolean;
}

export interface WriteTask {
  assetId: string;
  /** Returns the in-flight entry for the item's current location, or the reason to skip it. */
  planEntry: (current: StoredLocation) => JournalEntry | SkipReason;
}

/** Tasks whose entries are stored in one journal page. */
export interface PageTasks {
  pageIndex: number;
  tasks: WriteTask[];
}

/** What differs between an apply and an undo. */
export interface WriteJob {
  kind: WriteKind;
  batch: CorrectionBatch;
  pages: PageTasks[];
  writeEntries: (entries: JournalEntry[]) => Promise<WriteResult>;
}
