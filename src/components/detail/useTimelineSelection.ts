import { useCallback } from 'react';
import type { TimelineEntry } from '../../domain/timeline';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { TimelineState } from '../../store/mediaQueries';
import { assetSelected, selectOpenAssetId } from '../../store/selectionSlice';

const NO_ENTRIES: TimelineEntry[] = [];

export interface TimelineSelection {
  entries: TimelineEntry[];
  /** Until the user picks an entry, the first one taken during the workout. */
  selectedIndex: number;
  selectedEntry: TimelineEntry | undefined;
  selectAsset: (assetId: string) => void;
}

export function getEntries(timeline: TimelineState): TimelineEntry[] {
  return timeline.status === 'ready' ? timeline.entries : NO_ENTRIES;
}

/** Renders its caller on every change of the selection. */
export function useTimelineSelection(timeline: TimelineState): TimelineSelection {
  const dispatch = useAppDispatch();
  const openAssetId = useAppSelector(selectOpenAssetId);
  const entries = getEntries(timeline);
  const openIndex = entries.findIndex(entry => entry.item.assetId === openAssetId);
  const defaultIndex = Math.max(
    entries.findIndex(entry => entry.phase === 'during'),
    0,
  );
  const selectedIndex = openIndex === -1 ? defaultIndex : openIndex;
  const selectAsset = useCallback(
    (assetId: string) => {
      dispatch(assetSelected(assetId));
    },
    [dispatch],
  );
  return { entries, selectedIndex, selectedEntry: entries[selectedIndex], selectAsset };
}
