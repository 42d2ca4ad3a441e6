import { useCallback } from 'react';
import type { TimelineEntry } from '../../domain/timeline';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { TimelineState } from '../../store/mediaQueries';
import { assetSelected, selectOpenAssetId } from '../../store/selectionSlice';

const NO_ENTRIES: TimelineEntry[] = [];

export interface TimelineSelection {
  entries: TimelineEntry[];
  /** The first entry until the user picks one. */
  selectedIndex: number;
  selectedEntry: TimelineEntry | undefined;
  selectAsset: (assetId: string) => void;
}

export function useTimelineSelection(timeline: TimelineState): TimelineSelection {
  const dispatch = useAppDispatch();
  const openAssetId = useAppSelector(selectOpenAssetId);
  const entries = timeline.status === 'ready' ? timeline.entries : NO_ENTRIES;
  const selectedIndex = Math.max(
    entries.findIndex(entry => entry.item.assetId === openAssetId),
    0,
  );
  const selectAsset = useCallback(
    (assetId: string) => {
      dispatch(assetSelected(assetId));
    },
    [dispatch],
  );
  return { entries, selectedIndex, selectedEntry: entries[selectedIndex], selectAsset };
}
