import { createSelector } from '@reduxjs/toolkit';
import { getReviewStatus, isChecked, type SelectableItem } from '../../domain/corrections/review';
import { useAppSelector } from '../hooks';
import type { RootState } from '../types';
import { selectReviewedProposals } from './correctionsSlice';

export interface Selection {
  checkedItems: SelectableItem[];
  failedItems: SelectableItem[];
  skippedItems: SelectableItem[];
}

const selectSelection = createSelector(
  [selectReviewedProposals, (_state: RootState, items: SelectableItem[]) => items],
  (reviewed, items) => {
    const selection: Selection = { checkedItems: [], failedItems: [], skippedItems: [] };
    for (const item of items) {
      const status = getReviewStatus(item.proposal, reviewed[item.proposal.assetId]);
      if (isChecked(status)) {
        selection.checkedItems.push(item);
      }
      if (status === 'failed') {
        selection.failedItems.push(item);
      } else if (status === 'skipped') {
        selection.skippedItems.push(item);
      }
    }
    return selection;
  },
);

/** Renders its caller on every toggle, so the list itself must not use it. */
export function useSelection(items: SelectableItem[]): Selection {
  return useAppSelector(state => selectSelection(state, items));
}
